import { useNavigation } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { FieldCard } from '../../components/FieldCard';
import { DateAndTimeFields } from '../../components/form/DateAndTimeFields';
import { FormScreen } from '../../components/form/FormScreen';
import { OtherZoneNote } from '../../components/form/OtherZoneNote';
import { QueryScreen } from '../../components/QueryScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  applyCollectionFields,
  createCollectionFormSchema,
} from '../../domain/care/collectionForm';
import {
  COLLECTION_DURATIONS_HOURS,
  type CollectionPeriod,
} from '../../domain/entities/collectionPeriod';
import { toDateTimeFields } from '../../domain/form/dateTimeFields';
import { toTimestamp } from '../../domain/time/timestamp';
import { useAppForm } from '../../hooks/useAppForm';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { formatCollectionEnd } from '../../i18n/text/collectionText';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = { storedPeriod: CollectionPeriod | undefined };

function CollectionForm({ storedPeriod }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation =
    useNavigation<RootScreenProps<'CollectionForm'>['navigation']>();
  const { collections, reminders } = useServices();
  const { generateId, getCurrentTime } = useDependencies();
  const today = useToday();
  const [period] = useState<CollectionPeriod>(
    () =>
      storedPeriod ?? {
        id: generateId(),
        startAt: toTimestamp(startOfMinute(getCurrentTime())),
        durationHours: 24,
      },
  );
  const form = useAppForm({
    schema: createCollectionFormSchema(period, getCurrentTime),
    defaultValues: {
      durationHours: period.durationHours,
      ...toDateTimeFields(period.startAt),
    },
    async onSave(changedPeriod) {
      await reminders.requestPermissionIfUndetermined();
      await collections.savePeriod(changedPeriod);
      return {
        message: t(storedPeriod ? 'common.saved' : 'care.collection.started'),
      };
    },
  });
  const deletePeriod = useUndoableDelete(storedPeriod, {
    deleteRecord: collections.deletePeriod,
    restoreRecord: collections.savePeriod,
    message: t('care.collection.deleted'),
    onDeleted: () => form.leaveForm(() => navigation.popTo('Collections')),
  });
  const fields = form.watch();
  const draftPeriod = applyCollectionFields(period, fields);

  return (
    <FormScreen
      title={t(storedPeriod ? 'care.collection.edit' : 'care.collection.start')}
      form={form}
      saveLabel={storedPeriod ? undefined : t('care.collection.startNow')}
      onDelete={deletePeriod}
    >
      <SegmentedControl
        accessibilityLabel={t('care.collection.length')}
        options={COLLECTION_DURATIONS_HOURS.map(hours => ({
          value: hours,
          label: t('care.collection.hours', { hours }),
        }))}
        value={fields.durationHours}
        onChange={hours => form.changeValue('durationHours', hours)}
      />
      <FieldCard icon="clock-outline" title={t('care.collection.startTitle')}>
        <DateAndTimeFields
          control={form.control}
          dateName="date"
          timeName="time"
          timeHint={formatCollectionEnd(draftPeriod, today, localization)}
        />
        <OtherZoneNote timestamp={draftPeriod.startAt} />
      </FieldCard>
      <AppText tone="muted">{t('care.collection.instructions')}</AppText>
    </FormScreen>
  );
}

export function CollectionFormScreen({
  route,
}: RootScreenProps<'CollectionForm'>): ReactElement {
  const { t } = useLocalization();
  const periodsQuery = useServiceQuery(
    ['collectionFormSource'],
    services => services.collections.listPeriods(),
    { isSnapshot: true },
  );
  return (
    <QueryScreen title={t('settings.collection')} query={periodsQuery}>
      {periods => (
        <CollectionForm
          storedPeriod={periods.find(
            ({ id }) => id === route.params.collectionId,
          )}
        />
      )}
    </QueryScreen>
  );
}
