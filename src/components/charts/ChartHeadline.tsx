import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../constants/layout';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { IconButton } from '../IconButton';

type Props = {
  title: string;
  /** Null when no day counts towards an average. */
  average: {
    value: string;
    unit: string;
    dayCount: number;
    perKg?: string | null;
  } | null;
  /** Explains which days the average counts. */
  note?: string;
  /** Explains why `average` is null. */
  noAverageReason?: string;
  onGuidePress(): void;
};

export function ChartHeadline({
  title,
  average,
  note,
  noAverageReason,
  onGuidePress,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="caption" tone="muted">
          {title}
        </AppText>
        {average ? (
          <>
            <Figure value={average.value} unit={average.unit} />
            <AppText variant="caption" tone="muted">
              {joinDetails([
                t('charts.overDays', { count: average.dayCount }),
                average.perKg,
                note,
              ])}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="heading">{t('charts.noAverage')}</AppText>
            {noAverageReason !== undefined && (
              <AppText variant="caption" tone="muted">
                {noAverageReason}
              </AppText>
            )}
          </>
        )}
      </View>
      <View style={styles.guideButton}>
        <IconButton
          icon="information-outline"
          variant="plain"
          accessibilityLabel={t('charts.guide')}
          onPress={onGuidePress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
  guideButton: { marginTop: -CARD_PADDING, marginRight: -CARD_PADDING },
});
