import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Parameter } from '../../domain/entities/parameter';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import { useLocalization } from '../../hooks/useLocalization';
import { formatParameterValue } from '../../i18n/text/parameterText';
import { AppText } from '../AppText';
import { RangeFlagBadge } from '../RangeFlagBadge';

type Props = { value: number; parameter: Parameter };

/** A value with its unit. Out of range, it is red and says Low or High. */
export function FlaggedValue({ value, parameter }: Props): ReactElement {
  const localization = useLocalization();
  const flag = getRangeFlag(value, parameter);
  return (
    <View style={styles.row}>
      {flag && <RangeFlagBadge flag={flag} />}
      <AppText
        variant="bodyStrong"
        tone={flag ? 'danger' : 'default'}
        isTabular
      >
        {formatParameterValue(value, parameter, localization)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 8,
  },
});
