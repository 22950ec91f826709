import escapeHtml from 'escape-html';
import { type Html, type HtmlContent, serializeContent } from './html';

type SvgTag = 'svg' | 'line' | 'path' | 'rect' | 'circle' | 'text';

/** Rounds a number to two decimals, which keeps a 366-day chart small. */
function serializeValue(value: string | number): string | number {
  return typeof value === 'number'
    ? Math.round(value * 100) / 100
    : escapeHtml(value);
}

/** The keys of `attributes` are not escaped. */
export function renderSvgElement(
  tag: SvgTag,
  attributes: Record<string, string | number>,
  children: HtmlContent = null,
): Html {
  const attributeList = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${serializeValue(value)}"`)
    .join('');
  return {
    markup: `<${tag}${attributeList}>${serializeContent(children)}</${tag}>`,
  };
}
