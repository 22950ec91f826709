import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { CollapsibleRow } from '../CollapsibleRow';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  dateName: FieldPath<Input>;
  timeName: FieldPath<Input>;
  isInitiallyExpanded?: boolean;
};

/** A row of a `ListCard` for the time of an observation: "Today, 19:12", which expands to its two fields. */
export function DateTimeRow<Input extends FieldValues, Output>({
  control,
  dateName,
  timeName,
  isInitiallyExpanded,
}: Props<Input, Output>): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const date = useController({ control, name: dateName });
  const time = useController({ control, name: timeName });

  return (
    <CollapsibleRow
      icon="clock-outline"
      title={`${format.relativeDay(date.field.value, today)}, ${format.time(time.field.value)}`}
      isInitiallyExpanded={isInitiallyExpanded}
      hasError={date.fieldState.invalid || time.fieldState.invalid}
    >
      <DateField
        control={control}
        name={dateName}
        label={t('common.date')}
        maximumDate={today}
      />
      <TimeField control={control} name={timeName} label={t('common.time')} />
    </CollapsibleRow>
  );
}
