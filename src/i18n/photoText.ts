import type { Photo } from '../domain/entities/photo';
import { getDatePart, getTimePart } from '../domain/time/wallClock';
import type { Localization } from './localization';

/** For screen readers: `Photo, 1 February 2027, 10:00, Line site`. */
export function formatPhotoLabel(
  { takenAt, caption }: Photo,
  { t, format }: Localization,
): string {
  const label = t('photos.photoLabel', {
    date: format.dateWithYear(getDatePart(takenAt)),
    time: format.time(getTimePart(takenAt)),
  });
  return caption ? `${label}, ${caption}` : label;
}
