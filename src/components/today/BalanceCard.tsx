import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing } from '../../constants/layout';
import { darkTheme } from '../../constants/theme';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { FluidBalance } from '../../domain/summary/fluidBalance';
import { listBalanceSegments } from '../../domain/today/balanceSegments';
import { useLocalization } from '../../hooks/useLocalization';
import { formatPartialBalance } from '../../i18n/text/balanceText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { SummaryCard } from '../SummaryCard';
import { Touchable } from '../Touchable';
import { BalanceBar } from './BalanceBar';

type Props = {
  summary: DailySummary;
  balance: FluidBalance;
  /** Null hides the per-kg line. */
  perKgWeight: number | null;
  usesNappies: boolean;
  onFigurePress(): void;
  onTrendPress(): void;
};

export function BalanceCard({
  summary,
  balance: { balanceMl, inMl, outMl, partialReasons },
  perKgWeight,
  usesNappies,
  onFigurePress,
  onTrendPress,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const isPartial = partialReasons.length > 0;
  const title = t(`today.balance.${isPartial ? 'partialTitle' : 'title'}`);
  const scaleMl = Math.max(inMl ?? 0, outMl ?? 0);

  function formatPerKgLine(weightKg: number): string {
    const formatPerKg = (volumeMl: number | null): string =>
      volumeMl === null
        ? '—'
        : format.quantity(volumeMl / weightKg, 'mL/kg', 1);
    return t('today.balance.perKg', {
      intake: formatPerKg(inMl),
      output: formatPerKg(outMl),
      weight: format.quantity(weightKg, 'kg'),
    });
  }

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.header}>
        <Touchable
          accessibilityLabel={t('today.balance.explain', {
            title,
            volume: format.signedVolume(balanceMl),
          })}
          onPress={onFigurePress}
          style={styles.figure}
        >
          <View style={styles.title}>
            <AppText variant="caption" tone="neutral">
              {title}
            </AppText>
            <Icon name="information-outline" size={15} tone="muted" />
          </View>
          <Figure value={format.signedNumber(balanceMl)} unit="mL" />
        </Touchable>
        <Button
          variant="outline"
          label={t('today.balance.trend')}
          onPress={onTrendPress}
        />
      </View>
      {/* React Native cannot dash one side of a border on both platforms. */}
      <Svg aria-hidden width="100%" height={spacing.xs}>
        <Line
          x2="100%"
          y1={0.5}
          y2={0.5}
          stroke={darkTheme.colors.handle}
          strokeDasharray="3 3"
        />
      </Svg>
      <BalanceBar
        label={t('today.balance.in')}
        totalMl={inMl}
        segments={listBalanceSegments(summary, 'in')}
        scaleMl={scaleMl}
      />
      <BalanceBar
        label={t('today.balance.out')}
        totalMl={outMl}
        segments={listBalanceSegments(summary, 'out')}
        scaleMl={scaleMl}
      />
      {perKgWeight !== null && (
        <AppText variant="captionStrong">
          {formatPerKgLine(perKgWeight)}
        </AppText>
      )}
      {isPartial && (
        <AppText variant="caption" tone="neutral">
          {formatPartialBalance(summary, usesNappies, t)}
        </AppText>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
