import type { ReactElement } from 'react';
import {
  matchesCurrentZone,
  type Timestamp,
} from '../../domain/time/timestamp';
import { getTimePart, toClockTime } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';

type Props = { timestamp: Timestamp | null };

/** Explains a time field whose value is in the zone where it was recorded. Otherwise renders nothing. */
export function OtherZoneNote({ timestamp }: Props): ReactElement | null {
  const { t, format } = useLocalization();
  if (timestamp === null || matchesCurrentZone(timestamp)) {
    return null;
  }
  return (
    <AppText variant="caption" tone="muted">
      {t('common.form.otherZone', {
        recordedTime: format.time(getTimePart(timestamp)),
        localTime: format.time(toClockTime(new Date(timestamp))),
      })}
    </AppText>
  );
}
