import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Parameter } from '../../domain/entities/parameter';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import { useLocalization } from '../../hooks/useLocalization';
import {
  formatBoundsCaption,
  VALUE_FRACTION_DIGITS,
} from '../../i18n/text/parameterText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { RangeFlagBadge } from '../RangeFlagBadge';
import { SummaryCard } from '../SummaryCard';

type Props = { parameter: Parameter; value: number; onTrendPress(): void };

export function LatestValueCard({
  parameter,
  value,
  onTrendPress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const flag = getRangeFlag(value, parameter);

  return (
    <SummaryCard>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="caption" tone="muted">
            {t('parameters.detail.latestValue')}
          </AppText>
          <View style={styles.row}>
            <Figure
              value={format.number(value, VALUE_FRACTION_DIGITS)}
              unit={parameter.unit}
              tone={flag ? 'danger' : 'default'}
            />
            {flag && <RangeFlagBadge flag={flag} />}
          </View>
          <AppText variant="caption" tone="muted">
            {formatBoundsCaption(parameter, localization) ??
              t('parameters.detail.noRange')}
          </AppText>
        </View>
        <Button
          variant="outline"
          label={t('parameters.detail.trend')}
          onPress={onTrendPress}
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
