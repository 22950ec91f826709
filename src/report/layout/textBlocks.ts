import { splitIntoChunks } from '../../helpers/array.helper';
import { html } from '../document/html';
import type { Block } from './block.type';
import {
  BLOCK_GAP_PX,
  BODY_FONT_SIZE_PX,
  HEADING_HEIGHT_PX,
  LINE_HEIGHT_PX,
  MAX_BLOCK_LINE_COUNT,
  SMALL_FONT_SIZE_PX,
} from './stylesheet';
import { wrapText } from './textMetrics';

export function createHeading(title: string): Block {
  return {
    heightPx: HEADING_HEIGHT_PX,
    content: html`<h2><span>${title}</span></h2>`,
  };
}

export function estimateSmallTextHeight(text: string, widthPx: number): number {
  return (
    wrapText(text, { sizePx: SMALL_FONT_SIZE_PX }, widthPx).length *
    LINE_HEIGHT_PX
  );
}

/** Joins the sentences that are not false. Returns null when there is none. */
export function createFootnote(
  sentences: (string | false)[],
  widthPx: number,
): Block | null {
  const text = sentences.filter(Boolean).join(' ');
  if (text === '') {
    return null;
  }
  return {
    heightPx: BLOCK_GAP_PX + estimateSmallTextHeight(text, widthPx),
    content: html`<p class="small footnote">${text}</p>`,
  };
}

/** Prints `text` as typed, in several blocks if it is longer than a page. */
export function createUserTextBlocks(text: string, widthPx: number): Block[] {
  const allLines = wrapText(text, { sizePx: BODY_FONT_SIZE_PX }, widthPx);
  return splitIntoChunks(allLines, MAX_BLOCK_LINE_COUNT).map(lines => ({
    heightPx: lines.length * LINE_HEIGHT_PX + BLOCK_GAP_PX,
    content: html`<p class="paragraph user-text">${lines}</p>`,
  }));
}
