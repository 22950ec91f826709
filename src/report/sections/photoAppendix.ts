import type { EmbeddedPhoto } from '../../domain/report/reportData';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { splitIntoChunks } from '../../helpers/array.helper';
import { joinDetails } from '../../helpers/text.helper';
import { html, type Html, renderUserText } from '../document/html';
import type { Block, Section } from '../layout/block.type';
import {
  BODY_FONT_SIZE_PX,
  LINE_HEIGHT_PX,
  PHOTO_GAP_PX,
  PHOTO_HEIGHT_PX,
} from '../layout/stylesheet';
import { createFootnote, createUserTextBlocks } from '../layout/textBlocks';
import { wrapText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';

const PHOTOS_PER_ROW = 2;
/** A longer caption is printed across the page, under the photo's row. */
const MAX_CAPTION_LINE_COUNT = 8;

function formatTakenAt(
  { takenAt }: EmbeddedPhoto,
  { format }: ReportContext,
): string {
  return joinDetails([
    format.dateWithYear(getDatePart(takenAt)),
    format.time(getTimePart(takenAt)),
  ]);
}

function renderFigure(
  photo: EmbeddedPhoto,
  caption: string,
  context: ReportContext,
): Html {
  const image =
    photo.dataUri === null
      ? html`<p class="photo muted">
          ${context.t('report.pdf.photos.unavailable')}
        </p>`
      : html`<img class="photo" src="${photo.dataUri}" alt="" />`;
  return html`<figure>
    ${image}
    <p class="strong">${formatTakenAt(photo, context)}</p>
    <p dir="auto">${renderUserText(caption)}</p>
  </figure>`;
}

function createPhotoRow(
  photos: EmbeddedPhoto[],
  context: ReportContext,
): Block[] {
  const figureWidthPx = (context.widthPx - PHOTO_GAP_PX) / PHOTOS_PER_ROW;
  const countCaptionLines = ({ caption }: EmbeddedPhoto): number =>
    wrapText(caption ?? '', { sizePx: BODY_FONT_SIZE_PX }, figureWidthPx)
      .length;
  const hasLongCaption = (photo: EmbeddedPhoto): boolean =>
    countCaptionLines(photo) > MAX_CAPTION_LINE_COUNT;

  const figures = photos.map(photo =>
    renderFigure(
      photo,
      hasLongCaption(photo) ? '' : (photo.caption ?? ''),
      context,
    ),
  );
  const captionLineCount = Math.max(
    ...photos.map(photo =>
      hasLongCaption(photo) ? 0 : countCaptionLines(photo),
    ),
  );
  return [
    {
      heightPx:
        PHOTO_HEIGHT_PX +
        (1 + captionLineCount) * LINE_HEIGHT_PX +
        PHOTO_GAP_PX,
      content: html`<div class="photos">${figures}</div>`,
    },
    ...photos
      .filter(hasLongCaption)
      .flatMap(photo =>
        createUserTextBlocks(
          `${formatTakenAt(photo, context)}\n${photo.caption}`,
          context.widthPx,
        ),
      ),
  ];
}

export function createPhotoAppendix(context: ReportContext): Section {
  const { t, photos, embeddedPhotos, widthPx } = context;
  const limitNotice =
    photos.length > embeddedPhotos.length &&
    t('report.pdf.photos.limit', {
      shown: embeddedPhotos.length,
      total: photos.length,
    });
  return {
    title: t('report.pdf.photos.title'),
    contents: splitIntoChunks(embeddedPhotos, PHOTOS_PER_ROW).flatMap(row =>
      createPhotoRow(row, context),
    ),
    footnote: createFootnote([limitNotice], widthPx),
  };
}
