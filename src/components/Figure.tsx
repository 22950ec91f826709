import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import type { ForegroundTone } from '../hooks/useForegroundColor';
import { AppText } from './AppText';

type Props = { value: string; unit?: string; tone?: ForegroundTone };

/** A headline number. The unit moves to the next line before the digits would. */
export function Figure({ value, unit, tone }: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText
        variant="figure"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {!!unit && (
        <AppText variant="bodyStrong" tone={tone}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
