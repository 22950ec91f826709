import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { computeWeeklyTotal } from '../../domain/prescriptions/prescriptionOverview';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { SummaryCard } from '../SummaryCard';

type Props = { prescriptions: Prescription[] };

export function WeeklyTotalsCard({
  prescriptions,
}: Props): ReactElement | null {
  const { t, format } = useLocalization();
  const today = useToday();
  const totals = NUTRITION_TYPES.flatMap(type => {
    const total = computeWeeklyTotal(
      prescriptions.filter(prescription => prescription.type === type),
      today,
    );
    return total ? [{ type, ...total }] : [];
  });
  if (totals.length === 0) {
    return null;
  }
  return (
    <SummaryCard style={styles.card}>
      {totals.map(({ type, volumeMl, dayCount, isOvernight }) => (
        <View key={type}>
          <AppText variant="caption" tone="muted">
            {t('prescriptions.weekly.title', {
              category: t(`common.categories.${type}`),
            })}
          </AppText>
          <Figure
            value={format.number(volumeMl / 1000)}
            unit={t(
              isOvernight
                ? 'prescriptions.weekly.nights'
                : 'prescriptions.weekly.days',
              { count: dayCount },
            )}
          />
        </View>
      ))}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
