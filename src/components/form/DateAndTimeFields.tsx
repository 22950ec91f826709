import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

export type DateAndTimeBinding<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  dateName: FieldPath<Input>;
  timeName: FieldPath<Input>;
};

type Props<Input extends FieldValues, Output> = DateAndTimeBinding<
  Input,
  Output
> & { timeHint?: string };

/** The date picker offers no day after today. */
export function DateAndTimeFields<Input extends FieldValues, Output>({
  control,
  dateName,
  timeName,
  timeHint,
}: Props<Input, Output>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  return (
    <>
      <DateField
        control={control}
        name={dateName}
        label={t('common.date')}
        maximumDate={today}
      />
      <TimeField
        control={control}
        name={timeName}
        label={t('common.time')}
        hint={timeHint}
      />
    </>
  );
}
