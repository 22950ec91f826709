import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/QueryScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../types/navigation.type';
import { NutritionForm } from './NutritionForm';

export function NutritionFormScreen({
  navigation,
  route,
}: RootScreenProps<'NutritionForm'>): ReactElement {
  const { t } = useLocalization();
  const { type, date, entryId, prescriptionId } = route.params;
  const sourceQuery = useServiceQuery(
    ['nutritionFormSource', route.key, route.params],
    async ({ nutrition }) => {
      const entry = entryId ? await nutrition.findEditableEntry(entryId) : null;
      const initialDay = await nutrition.getDayRecords(
        type,
        entry?.date ?? date,
      );
      return { entry, initialDay, initialPrescriptionId: prescriptionId };
    },
    { isSnapshot: true },
  );

  return (
    <QueryScreen title={t(`common.categories.${type}`)} query={sourceQuery}>
      {source => (
        <NutritionForm
          source={source}
          onOpenOtherEntry={params =>
            navigation.replace('NutritionForm', params)
          }
        />
      )}
    </QueryScreen>
  );
}
