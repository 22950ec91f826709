import type { Photo } from '../../domain/entities/photo';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { joinWithCommas } from '../../helpers/text.helper';
import type { Localization } from '../localization';

/** `Photo, 1 Feb 2027, Line site, 10:00`. It contains a tile's visible text, which voice control matches. */
export function formatPhotoLabel(
  { takenAt, caption }: Photo,
  { t, format }: Localization,
): string {
  const date = format.shortDateWithYear(getDatePart(takenAt));
  const time = format.time(getTimePart(takenAt));
  return joinWithCommas([t('photos.photo'), date, caption, time]);
}
