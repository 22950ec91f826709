import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { resolveTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { joinDateAndTime } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { CollapsibleRow } from '../CollapsibleRow';
import {
  DateAndTimeFields,
  type DateAndTimeBinding,
} from './DateAndTimeFields';
import { OtherZoneNote } from './OtherZoneNote';

type Props<Input extends FieldValues, Output> = DateAndTimeBinding<
  Input,
  Output
> & {
  /** The timestamp of the record being edited. */
  storedAt: Timestamp | null;
  isInitiallyExpanded?: boolean;
};

/** A row of a `ListCard` for the time of an observation: "Today, 19:12", which expands to its two fields. */
export function DateTimeRow<Input extends FieldValues, Output>({
  control,
  dateName,
  timeName,
  storedAt,
  isInitiallyExpanded,
}: Props<Input, Output>): ReactElement {
  const { format } = useLocalization();
  const today = useToday();
  const date = useController({ control, name: dateName });
  const time = useController({ control, name: timeName });
  const dateTime = joinDateAndTime(date.field.value, time.field.value);

  return (
    <CollapsibleRow
      icon="clock-outline"
      title={`${format.relativeDay(date.field.value, today)}, ${format.time(time.field.value)}`}
      isInitiallyExpanded={isInitiallyExpanded}
      hasError={date.fieldState.invalid || time.fieldState.invalid}
    >
      <DateAndTimeFields
        control={control}
        dateName={dateName}
        timeName={timeName}
      />
      <OtherZoneNote timestamp={resolveTimestamp(dateTime, storedAt)} />
    </CollapsibleRow>
  );
}
