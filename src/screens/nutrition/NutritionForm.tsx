import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { BagCard } from '../../components/nutrition/BagCard';
import { EntryDetailsRow } from '../../components/nutrition/EntryDetailsRow';
import { EntryTimesCard } from '../../components/nutrition/EntryTimesCard';
import { GivenVolumeCard } from '../../components/nutrition/GivenVolumeCard';
import { RecordedEntriesCard } from '../../components/nutrition/RecordedEntriesCard';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import {
  computeDoseProgress,
  filterByPrescription,
  hasSeveralDoses,
  sumGivenMl,
} from '../../domain/nutrition/doses';
import { omitLateStarts } from '../../domain/nutrition/lateStart';
import { findPossibleDuplicate } from '../../domain/nutrition/possibleDuplicate';
import {
  type NutritionFormSource,
  useEntryDrafts,
} from '../../hooks/nutrition/useEntryDrafts';
import { useNutritionForm } from '../../hooks/nutrition/useNutritionForm';
import { useStartInfusion } from '../../hooks/nutrition/useStartInfusion';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { NutritionParamList } from '../../types/routes/nutrition.type';
import { getFinishParams } from './getFinishParams';

type Props = {
  source: NutritionFormSource;
  onOpenOtherEntry(params: NutritionParamList['NutritionForm']): void;
};

export function NutritionForm({
  source,
  onOpenOtherEntry,
}: Props): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { nutrition } = useServices();
  const today = useToday();
  const { entry, initialDay } = source;
  const {
    day,
    dayQuery,
    drafts,
    selectedDraft: draft,
    selectDate,
    selectDraft,
  } = useEntryDrafts(source);
  const isFinishing = initialDay.runningInfusions.some(
    ({ id }) => id === draft.id,
  );
  const isNewEntry = !entry && !isFinishing;
  const possibleDuplicate = entry ? null : findPossibleDuplicate(draft, day);
  const form = useNutritionForm({
    draft,
    storedDate: isNewEntry ? null : draft.date,
    possibleDuplicate,
  });
  const startInfusion = useStartInfusion(form.leaveForm);
  const deleteEntry = useUndoableDelete(entry, {
    deleteRecord: nutrition.deleteEntry,
    restoreRecord: nutrition.saveEntry,
    message: t('nutrition.deleted'),
    onDeleted: form.leaveForm,
  });

  const { type } = day;
  const prescription = day.prescriptions.find(
    ({ id }) => id === draft.prescriptionId,
  );
  const isBolus = !!prescription && hasSeveralDoses(prescription);
  const nextDose = isBolus
    ? computeDoseProgress(prescription, day.entries).nextDose
    : null;
  const canStartTimer =
    isNewEntry && !!prescription && !isBolus && day.date === today;

  return (
    <FormScreen
      title={t(
        isFinishing
          ? `nutrition.timer.finish.${type}`
          : `common.categories.${type}`,
      )}
      form={form}
      onDelete={isFinishing ? undefined : deleteEntry}
      secondaryAction={
        canStartTimer && (
          <Button
            variant="secondary"
            label={t('nutrition.timer.start')}
            onPress={() => startInfusion(prescription)}
          />
        )
      }
    >
      {dayQuery.isError && (
        <Banner
          variant="danger"
          title={t('nutrition.form.dayLoadFailed')}
          action={{ label: t('common.retry'), onPress: dayQuery.refetch }}
        />
      )}
      {possibleDuplicate && (
        <Banner
          icon="timer-outline"
          title={t('nutrition.timer.stillRunning', {
            product: possibleDuplicate.product,
          })}
          message={t('nutrition.timer.finishInstead')}
          action={{
            label: t(`nutrition.timer.finish.${type}`),
            onPress: () => onOpenOtherEntry(getFinishParams(possibleDuplicate)),
          }}
        />
      )}
      {(isNewEntry || isFinishing) && (
        <RecordedEntriesCard
          entries={day.entries}
          onEntryPress={({ id, date }) =>
            onOpenOtherEntry({ type, date, entryId: id })
          }
        />
      )}
      <BagCard
        form={form}
        drafts={drafts}
        selectedDraft={draft}
        onSelect={selectDraft}
      />
      <GivenVolumeCard
        form={form}
        type={type}
        doseMl={nextDose?.givenMl ?? null}
        otherEntriesMl={sumGivenMl(
          filterByPrescription(
            omitLateStarts(day.entries, day.prescriptions),
            draft.prescriptionId,
          ),
        )}
      />
      <EntryTimesCard
        form={form}
        draft={draft}
        isNewEntry={!entry}
        isBolus={isBolus}
        isFinishing={isFinishing}
        onDateChange={selectDate}
      />
      <ListCard>
        <EntryDetailsRow form={form} tone={CATEGORY_APPEARANCE[type].tone} />
        <ListRow
          icon="clipboard-text-outline"
          tone={CATEGORY_APPEARANCE[type].tone}
          title={t('prescriptions.title')}
          subtitle={
            day.prescriptions.length === 0
              ? t('nutrition.form.addPrescriptionHint')
              : null
          }
          onPress={() => navigation.navigate('Prescriptions')}
        />
      </ListCard>
    </FormScreen>
  );
}
