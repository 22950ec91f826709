import type { ReactElement } from 'react';
import { QolScoreCard } from '../../components/diary/QolScoreCard';
import { RatingField } from '../../components/diary/RatingField';
import { FormScreen } from '../../components/form/FormScreen';
import { NoteField } from '../../components/form/NoteField';
import { ListCard } from '../../components/ListCard';
import { QueryScreen } from '../../components/QueryScreen';
import { QOL_DIMENSIONS } from '../../domain/entities/qolEntry';
import { type QolFormOptions, useQolForm } from '../../hooks/diary/useQolForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { RootScreenProps } from '../../types/navigation.type';

function QolForm({ date, storedEntry }: QolFormOptions): ReactElement {
  const { t } = useLocalization();
  const { diary } = useServices();
  const form = useQolForm({ date, storedEntry });
  const { control } = form;

  const deleteEntry = useUndoableDelete(storedEntry, {
    deleteRecord: diary.deleteQolEntry,
    restoreRecord: diary.saveQolEntry,
    message: t('diary.deleted'),
    onDeleted: form.leaveForm,
  });

  return (
    <FormScreen
      title={t('common.categories.qol')}
      form={form}
      onDelete={deleteEntry}
    >
      <QolScoreCard control={control} />
      <ListCard>
        {QOL_DIMENSIONS.map(dimension => (
          <RatingField
            key={dimension}
            control={control}
            dimension={dimension}
          />
        ))}
      </ListCard>
      <ListCard>
        <NoteField control={control} name="notes" />
      </ListCard>
    </FormScreen>
  );
}

export function QolFormScreen({
  route,
}: RootScreenProps<'QolForm'>): ReactElement {
  const { date } = route.params;
  const { t } = useLocalization();
  const query = useServiceQuery(
    ['qolForm', route.key],
    ({ diary }) => diary.findQolEntry(date),
    { isSnapshot: true },
  );
  return (
    <QueryScreen title={t('common.categories.qol')} query={query}>
      {storedEntry => <QolForm date={date} storedEntry={storedEntry} />}
    </QueryScreen>
  );
}
