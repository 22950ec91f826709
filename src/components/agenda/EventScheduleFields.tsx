import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { REPEAT_CHOICES } from '../../domain/agenda/eventForm';
import { getWeekday, type LocalDate } from '../../domain/time/localDate';
import type { EventForm } from '../../hooks/agenda/useEventForm';
import { useLocalization } from '../../hooks/useLocalization';
import { FieldCard } from '../FieldCard';
import { ChipField } from '../form/ChipField';
import { DateField } from '../form/DateField';
import { NumberField } from '../form/NumberField';
import { TimeField } from '../form/TimeField';
import { WeekdayPicker } from '../form/WeekdayPicker';

type Props = { form: EventForm };

export function EventScheduleFields({ form }: Props): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  const [date, repeat, weekdays] = useWatch({
    control,
    name: ['date', 'repeat', 'repeatWeekdays'],
  });

  /** The weekday follows the date until the user chooses other days. */
  function handleDateChange(newDate: LocalDate): void {
    if (weekdays.length === 1 && weekdays[0] === getWeekday(date)) {
      form.changeValue('repeatWeekdays', [getWeekday(newDate)]);
    }
  }

  return (
    <FieldCard icon="calendar-clock-outline" title={t('agenda.form.when')}>
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        onValueChange={handleDateChange}
      />
      <TimeField control={control} name="time" label={t('common.time')} />
      <ChipField
        control={control}
        name="repeat"
        label={t('agenda.form.repeat')}
        options={REPEAT_CHOICES.map(value => ({
          value,
          label: t(`agenda.form.repeatChoices.${value}`),
        }))}
      />
      {repeat === 'weekly' && (
        <WeekdayPicker
          control={control}
          name="repeatWeekdays"
          label={t('agenda.form.weekdays')}
        />
      )}
      {repeat === 'interval' && (
        <NumberField
          control={control}
          name="intervalDays"
          label={t('agenda.form.intervalDays')}
          unit={t('agenda.form.daysUnit')}
        />
      )}
      {repeat !== 'none' && (
        <DateField
          control={control}
          name="endDate"
          label={t('agenda.form.endDate')}
          placeholder={t('agenda.form.noEndDate')}
          minimumDate={date}
          isClearable
        />
      )}
    </FieldCard>
  );
}
