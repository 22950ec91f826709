import {
  getCollectionEnd,
  type MeasureKey,
} from '../../domain/care/collection';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import type { LocalDate } from '../../domain/time/localDate';
import { toWallClockTime } from '../../domain/time/wallClock';
import type { Localization } from '../localization';
import type { Translate } from '../translation.type';
import { formatDayAndTime } from './agendaText';

/** `End: Tomorrow at 08:00` */
export function formatCollectionEnd(
  period: CollectionPeriod,
  today: LocalDate,
  localization: Localization,
): string {
  const end = toWallClockTime(getCollectionEnd(period));
  return localization.t('care.collection.ends', {
    time: formatDayAndTime(end, today, localization),
  });
}

export function formatMeasureName(
  { kind, nappyContent }: MeasureKey,
  t: Translate,
): string {
  return nappyContent
    ? t(`care.collection.nappies.${nappyContent}`)
    : t(`common.categories.${kind}`);
}
