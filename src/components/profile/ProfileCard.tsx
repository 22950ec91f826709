import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { joinDetails } from '../../helpers/text.helper';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { SummaryCard } from '../SummaryCard';

type Props = {
  alias: string;
  diagnosis: string | null;
  weightKg: number | null;
  onEditPress(): void;
};

export function ProfileCard({
  alias,
  diagnosis,
  weightKg,
  onEditPress,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const isCompact = useIsCompactLayout();
  const weight = weightKg === null ? null : format.quantity(weightKg, 'kg');
  const details = joinDetails([diagnosis, weight]);

  return (
    <SummaryCard style={styles.card}>
      {!isCompact && <Avatar name={alias} />}
      <View style={[styles.labels, isCompact && styles.fullWidthLabels]}>
        <AppText variant="heading">{alias}</AppText>
        {details !== '' && (
          <AppText variant="caption" tone="muted" numberOfLines={4}>
            {details}
          </AppText>
        )}
      </View>
      <Button
        variant="outline"
        label={t('common.edit')}
        accessibilityLabel={t('settings.profile.edit')}
        onPress={onEditPress}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  fullWidthLabels: { flexBasis: '100%' },
});
