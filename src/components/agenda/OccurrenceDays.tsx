import { Fragment, type ReactNode } from 'react';
import type { Occurrence } from '../../domain/agenda/occurrences';
import { toLocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import { groupByKey } from '../../helpers/array.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useCurrentMinute } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { SectionTitle } from '../SectionTitle';
import { OccurrenceCard } from './OccurrenceCard';

type Props = {
  occurrences: Occurrence[];
  /** Uses small day titles, for days that are listed under a section title. */
  isNested?: boolean;
};

/** A titled card for each day, in the order of `occurrences`. */
export function OccurrenceDays({
  occurrences,
  isNested = false,
}: Props): ReactNode {
  const { format } = useLocalization();
  const now = useCurrentMinute();
  const days = [...groupByKey(occurrences, ({ at }) => getDatePart(at))];

  return days.map(([date, dayOccurrences]) => {
    const title = format.relativeDay(date, toLocalDate(now));
    return (
      <Fragment key={date}>
        {isNested ? (
          <AppText role="heading" variant="captionStrong" tone="muted">
            {title}
          </AppText>
        ) : (
          <SectionTitle title={title} />
        )}
        <OccurrenceCard occurrences={dayOccurrences} now={now} />
      </Fragment>
    );
  });
}
