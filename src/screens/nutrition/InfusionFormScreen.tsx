import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FieldCard } from '../../components/FieldCard';
import { DateAndTimeFields } from '../../components/form/DateAndTimeFields';
import { FormScreen } from '../../components/form/FormScreen';
import { OtherZoneNote } from '../../components/form/OtherZoneNote';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RecordScreen } from '../../components/RecordScreen';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import { toDateTimeFields } from '../../domain/form/dateTimeFields';
import { getExpectedEnd } from '../../domain/nutrition/infusion';
import {
  changeInfusionStart,
  createInfusionFormSchema,
} from '../../domain/nutrition/infusionForm';
import { getWeekday } from '../../domain/time/localDate';
import { toClockTime } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { useAppForm } from '../../hooks/useAppForm';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = { infusion: ActiveInfusion };

function InfusionForm({ infusion }: Props): ReactElement {
  const { t, format } = useLocalization();
  const { infusions } = useServices();
  const { getCurrentTime } = useDependencies();
  const form = useAppForm({
    schema: createInfusionFormSchema(infusion, getCurrentTime),
    defaultValues: toDateTimeFields(infusion.startAt),
    async onSave(correctedInfusion) {
      await infusions.saveInfusion(correctedInfusion);
      return { message: t('nutrition.timer.startSaved') };
    },
  });
  const discardInfusion = useUndoableDelete(infusion, {
    deleteRecord: infusions.discardInfusion,
    restoreRecord: infusions.saveInfusion,
    message: t('nutrition.timer.discarded'),
    onDeleted: form.leaveForm,
  });

  const start = form.watch();
  const draftInfusion = changeInfusionStart(infusion, start);
  const expectedEnd = getExpectedEnd(draftInfusion);
  const weekday = format.weekday(getWeekday(start.date), 'long');
  const endHint = expectedEnd
    ? t('nutrition.timer.running.end', {
        time: format.time(toClockTime(expectedEnd)),
      })
    : undefined;

  return (
    <FormScreen title={t('nutrition.timer.title')} form={form}>
      <ListCard>
        <ListRow
          {...CATEGORY_APPEARANCE[infusion.type]}
          title={infusion.product}
          subtitle={joinDetails([
            format.volume(infusion.prescribedMl),
            t('nutrition.form.countsOn', { weekday }),
          ])}
        />
      </ListCard>
      <FieldCard icon="clock-outline" title={t('nutrition.timer.startTitle')}>
        <DateAndTimeFields
          control={form.control}
          dateName="date"
          timeName="time"
          timeHint={endHint}
        />
        <OtherZoneNote timestamp={draftInfusion.startAt} />
      </FieldCard>
      {expectedEnd && <ReminderBanner />}
      <ListCard>
        <ListRow
          icon="timer-off-outline"
          tone="danger"
          title={t('nutrition.timer.discard')}
          titleTone="danger"
          subtitle={t('nutrition.timer.discardHint')}
          hasChevron={false}
          onPress={discardInfusion}
        />
      </ListCard>
    </FormScreen>
  );
}

export function InfusionFormScreen({
  route,
}: RootScreenProps<'InfusionForm'>): ReactElement {
  const { t } = useLocalization();
  const { infusionId } = route.params;
  const title = t('nutrition.timer.title');
  const infusionQuery = useServiceQuery(
    ['infusionFormSource', infusionId],
    services => services.infusions.findInfusion(infusionId),
    { isSnapshot: true },
  );
  return (
    <RecordScreen
      title={title}
      query={infusionQuery}
      notFoundState={
        <EmptyState
          icon="timer-off-outline"
          title={t('nutrition.timer.notRunning')}
        />
      }
    >
      {infusion => <InfusionForm infusion={infusion} />}
    </RecordScreen>
  );
}
