import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Parameter } from '../../domain/entities/parameter';
import { findMeasurementError } from '../../domain/parameters/measurementRules';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import { convertFromOtherScale } from '../../domain/parameters/temperature';
import { useLocalization } from '../../hooks/useLocalization';
import {
  formatBoundsCaption,
  formatParameterValue,
} from '../../i18n/text/parameterText';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { RangeFlagBadge } from '../RangeFlagBadge';

type Props = {
  parameter: Parameter;
  value: number | null;
  onConvert(convertedValue: number): void;
};

/** Below the value field: the range and flag, or a conversion for a temperature in the other unit. */
export function ValueFeedback({
  parameter,
  value,
  onConvert,
}: Props): ReactElement | null {
  const localization = useLocalization();
  const convertedValue =
    parameter.presetKey === 'temperature' && value !== null
      ? convertFromOtherScale(value, parameter.unit)
      : null;

  if (convertedValue !== null) {
    return (
      <ChipRow>
        <Chip
          icon="swap-horizontal"
          label={localization.t('parameters.valueForm.convertTo', {
            value: formatParameterValue(
              convertedValue,
              parameter,
              localization,
            ),
          })}
          onPress={() => onConvert(convertedValue)}
        />
      </ChipRow>
    );
  }

  const boundsCaption = formatBoundsCaption(parameter, localization);
  if (boundsCaption === null) {
    return null;
  }
  const isValid = value !== null && !findMeasurementError(value, parameter);
  const flag = isValid && getRangeFlag(value, parameter);
  return (
    <View style={styles.bounds}>
      <AppText variant="caption" tone="muted">
        {boundsCaption}
      </AppText>
      {flag && <RangeFlagBadge flag={flag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
