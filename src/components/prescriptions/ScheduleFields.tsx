import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { ToneName } from '../../constants/theme';
import { endsOnNextDay } from '../../domain/nutrition/entryTimes';
import type { PrescriptionAppForm } from '../../hooks/prescriptions/usePrescriptionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { FieldCard } from '../FieldCard';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { TimeField } from '../form/TimeField';
import { WeekdayPicker } from '../form/WeekdayPicker';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { ReminderOffsetField } from '../reminders/ReminderOffsetField';
import { SwitchRow } from '../SwitchRow';

type Props = { form: PrescriptionAppForm };

type CardProps = Props & { tone: ToneName };

function DaysCard({ form, tone }: CardProps): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  const [type, isAsNeeded] = useWatch({
    control,
    name: ['type', 'isAsNeeded'],
  });

  function changeIsAsNeeded(value: boolean): void {
    form.changeValue('isAsNeeded', value);
    form.changeValue('reminderMin', '');
  }

  return (
    <FieldCard
      icon="calendar-week-outline"
      tone={tone}
      title={t('prescriptions.form.days')}
    >
      {(type === 'IV' || isAsNeeded) && (
        <SwitchRow
          title={t('prescriptions.asNeeded')}
          subtitle={t('prescriptions.form.asNeededHint')}
          value={isAsNeeded}
          onChange={changeIsAsNeeded}
        />
      )}
      {!isAsNeeded && (
        <WeekdayPicker
          control={control}
          name="weekdays"
          label={t('prescriptions.form.days')}
          isLabelHidden
        />
      )}
    </FieldCard>
  );
}

function HoursCard({ form, tone }: CardProps): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  const [isAsNeeded, hoursStart, hoursEnd] = useWatch({
    control,
    name: ['isAsNeeded', 'hoursStart', 'hoursEnd'],
  });

  function handleStartChange(startTime: string): void {
    if (startTime === '') {
      form.changeValue('reminderMin', '');
    }
  }

  return (
    <FieldCard
      icon="clock-outline"
      tone={tone}
      title={t('prescriptions.form.hours')}
    >
      <FieldRow>
        <TimeField
          control={control}
          name="hoursStart"
          label={t('prescriptions.form.startTime')}
          isClearable
          onValueChange={handleStartChange}
        />
        <TimeField
          control={control}
          name="hoursEnd"
          label={t('prescriptions.form.endTime')}
          suffix={
            endsOnNextDay(hoursStart, hoursEnd)
              ? t('nutrition.nextDay')
              : undefined
          }
          isClearable
        />
      </FieldRow>
      {hoursStart !== '' && !isAsNeeded && (
        <ReminderOffsetField
          control={control}
          name="reminderMin"
          label={t('prescriptions.form.remindMe')}
          hint={t('prescriptions.form.remindMeHint')}
        />
      )}
    </FieldCard>
  );
}

export function ScheduleFields({ form }: Props): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  const [type, startDate, reminderMin] = useWatch({
    control,
    name: ['type', 'startDate', 'reminderMin'],
  });
  const { tone } = CATEGORY_APPEARANCE[type];

  return (
    <>
      <DaysCard form={form} tone={tone} />
      <HoursCard form={form} tone={tone} />
      {reminderMin !== '' && <ReminderBanner />}
      <FieldCard
        icon="calendar-range-outline"
        tone={tone}
        title={t('prescriptions.form.dates')}
      >
        <DateField
          control={control}
          name="startDate"
          label={t('prescriptions.form.startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('prescriptions.form.endDate')}
          placeholder={t('prescriptions.form.noEndDate')}
          minimumDate={startDate}
          isClearable
        />
      </FieldCard>
    </>
  );
}
