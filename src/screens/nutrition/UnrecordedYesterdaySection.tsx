import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/today/CardButton';
import { CategoryCard } from '../../components/today/CategoryCard';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { createPrescribedEntry } from '../../domain/nutrition/entryFactories';
import { endsOnNextDay } from '../../domain/nutrition/entryTimes';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { LocalDate } from '../../domain/time/localDate';
import { useSaveEntry } from '../../hooks/nutrition/useSaveEntry';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';

type Props = { yesterday: DailySummary; today: DailySummary };

type CardProps = { prescription: Prescription; date: LocalDate };

function UnrecordedCard({ prescription, date }: CardProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { generateId, getCurrentTime } = useDependencies();
  const saveEntry = useSaveEntry();
  // One id for the card's lifetime, so that a double tap stores one entry.
  const [id] = useState(generateId);
  const recordAction = useAction(() =>
    saveEntry(
      createPrescribedEntry(prescription, { id, date, now: getCurrentTime() }),
    ),
  );

  const { type, product, hoursStart, hoursEnd } = prescription;
  const given = t('nutrition.yesterday.given');
  const asPrescribed = t('nutrition.yesterday.asPrescribed');

  function openForm(): void {
    navigation.navigate('NutritionForm', {
      type,
      date,
      prescriptionId: prescription.id,
    });
  }

  return (
    <CategoryCard
      icon={CATEGORY_APPEARANCE[type].icon}
      tone="amber"
      caption={t(
        endsOnNextDay(hoursStart, hoursEnd)
          ? 'nutrition.lastNight'
          : 'common.yesterday',
      )}
      value={t('nutrition.card.notRecorded')}
      detail={
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {product}
        </AppText>
      }
      onPress={openForm}
      buttons={
        <>
          <CardButton
            tone="primary"
            label={given}
            caption={asPrescribed}
            accessibilityLabel={t('nutrition.productAction', {
              action: `${given} ${asPrescribed}`,
              product,
            })}
            onPress={recordAction.run}
          />
          <CardButton
            tone="neutral"
            label={t('common.edit')}
            accessibilityLabel={t('nutrition.productAction', {
              action: t('common.edit'),
              product,
            })}
            onPress={openForm}
          />
        </>
      }
    />
  );
}

export function UnrecordedYesterdaySection({
  yesterday,
  today,
}: Props): ReactNode {
  const { enabledCategories } = useProfile();
  // A late start counts on `today`, so recording `yesterday` would count that bag twice.
  return NUTRITION_TYPES.filter(
    type =>
      enabledCategories.includes(type) && !today.nutrition[type].hasLateStart,
  )
    .flatMap(type => yesterday.nutrition[type].unrecordedPrescriptions)
    .map(prescription => (
      <UnrecordedCard
        key={`${yesterday.date} ${prescription.id}`}
        prescription={prescription}
        date={yesterday.date}
      />
    ));
}
