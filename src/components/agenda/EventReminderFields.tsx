import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { eventFormSchema } from '../../domain/agenda/eventForm';
import { previewReminders } from '../../domain/agenda/reminderPreview';
import { toLocalDate } from '../../domain/time/localDate';
import { toWallClockTime } from '../../domain/time/wallClock';
import type { EventForm } from '../../hooks/agenda/useEventForm';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/text/agendaText';
import { Banner } from '../Banner';
import { FieldCard } from '../FieldCard';
import { ReminderOffsetField } from '../reminders/ReminderOffsetField';
import { RemindersOffBanner } from '../reminders/RemindersOffBanner';

type Props = { form: EventForm };

export function EventReminderFields({
  form: { control },
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const now = useNow();
  const isDenied = useReminderStatus().permissions?.notifications === 'denied';
  const label = t('agenda.form.reminder');
  // The preview must not wait for a valid title.
  const values = eventFormSchema.safeParse({
    ...useWatch({ control }),
    title: label,
  }).data;
  const preview =
    values && values.reminderMin !== null
      ? previewReminders(values, values.reminderMin, now)
      : null;
  const nextReminderText = preview?.nextTime
    ? t('agenda.form.nextReminder', {
        when: formatDayAndTime(
          toWallClockTime(preview.nextTime),
          toLocalDate(now),
          localization,
        ),
      })
    : undefined;

  return (
    <FieldCard icon="bell-outline" title={label}>
      <ReminderOffsetField
        control={control}
        name="reminderMin"
        label={t('agenda.form.reminderOffset')}
        hint={
          preview?.hasFirstPassed || isDenied ? undefined : nextReminderText
        }
      />
      {preview?.hasFirstPassed && !isDenied && (
        <Banner
          icon="bell-off-outline"
          title={t('agenda.form.reminderPassed')}
          message={nextReminderText ?? t('agenda.form.noReminderSent')}
        />
      )}
      {preview && isDenied && <RemindersOffBanner />}
    </FieldCard>
  );
}
