import type { ReactElement } from 'react';
import { BristolCard } from '../../components/diary/BristolCard';
import { DrinkTypeCard } from '../../components/diary/DrinkTypeCard';
import { NappyCards } from '../../components/diary/NappyCards';
import { VolumeCard } from '../../components/diary/VolumeCard';
import { DateTimeRow } from '../../components/form/DateTimeRow';
import { FormScreen } from '../../components/form/FormScreen';
import { NoteField } from '../../components/form/NoteField';
import { ListCard } from '../../components/ListCard';
import { QueryScreen } from '../../components/QueryScreen';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getVolumeScale } from '../../domain/diary/bodySize';
import {
  INTAKE_OUTPUT_KINDS,
  type IntakeOutputKind,
} from '../../domain/entities/category';
import {
  type IntakeOutputFormOptions,
  useIntakeOutputForm,
} from '../../hooks/diary/useIntakeOutputForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { RootScreenProps } from '../../types/navigation.type';

const MAX_SEGMENT_COUNT = 3;

type Props = IntakeOutputFormOptions & { weightKg: number | null };

function IntakeOutputForm({ weightKg, ...options }: Props): ReactElement {
  const { date, storedEntry } = options;
  const { t } = useLocalization();
  const { diary } = useServices();
  const profile = useProfile();
  const today = useToday();
  const form = useIntakeOutputForm(options);
  const { control } = form;
  const kind = form.watch('kind');

  const deleteEntry = useUndoableDelete(storedEntry, {
    deleteRecord: diary.deleteIntakeOutput,
    restoreRecord: diary.saveIntakeOutput,
    message: t('diary.deleted'),
    onDeleted: form.leaveForm,
  });

  function changeKind(nextKind: IntakeOutputKind): void {
    form.setValue('kind', nextKind, { shouldDirty: storedEntry !== null });
    form.clearErrors();
  }

  const kindOptions = INTAKE_OUTPUT_KINDS.filter(
    value =>
      value === options.kind || profile.enabledCategories.includes(value),
  ).map(value => ({ value, label: t(`common.categoriesShort.${value}`) }));
  const KindSelector =
    kindOptions.length > MAX_SEGMENT_COUNT
      ? ScrollingChipGroup
      : SegmentedControl;

  return (
    <FormScreen title={t('diary.formTitle')} form={form} onDelete={deleteEntry}>
      <KindSelector
        accessibilityLabel={t('diary.kind')}
        options={kindOptions}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'nappy' ? (
        <NappyCards control={control} />
      ) : (
        <VolumeCard
          control={control}
          kind={kind}
          scale={getVolumeScale(profile, { date, weightKg })}
        />
      )}
      {kind === 'drink' && (
        <DrinkTypeCard
          control={control}
          storedType={storedEntry?.drinkType ?? null}
        />
      )}
      {kind === 'stool' && <BristolCard control={control} />}
      <ListCard>
        <DateTimeRow
          control={control}
          dateName="date"
          timeName="time"
          storedAt={storedEntry?.at ?? null}
          // The current time of day is only a guess for an earlier date.
          isInitiallyExpanded={!storedEntry && date !== today}
        />
        <NoteField control={control} name="notes" />
      </ListCard>
    </FormScreen>
  );
}

export function IntakeOutputFormScreen({
  route,
}: RootScreenProps<'IntakeOutputForm'>): ReactElement {
  const { kind, date, entryId } = route.params;
  const { t } = useLocalization();
  const query = useServiceQuery(
    ['intakeOutputForm', route.key],
    async ({ diary, profile }) => ({
      storedEntry: entryId ? await diary.findIntakeOutput(entryId) : null,
      weightKg: await profile.findLatestWeightKg(),
    }),
    { isSnapshot: true },
  );
  return (
    <QueryScreen title={t('diary.formTitle')} query={query}>
      {data => <IntakeOutputForm {...data} kind={kind} date={date} />}
    </QueryScreen>
  );
}
