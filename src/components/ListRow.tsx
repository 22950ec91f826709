import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForegroundTone } from '../hooks/useForegroundColor';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowLabelProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowLabelProps & {
  value?: string;
  valueTone?: ForegroundTone;
  /** Static content after `value`, such as a badge. */
  trailing?: ReactNode;
  /** A second control. It sits beside the row's own touch target, not inside it. */
  accessory?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row with nothing else on its right. */
  hasChevron?: boolean;
  /** Defaults to all of the row's text. */
  accessibilityLabel?: string;
};

export function ListRow({
  value,
  valueTone,
  trailing,
  accessory,
  onPress,
  hasChevron = !!onPress && !value && !trailing && !accessory,
  accessibilityLabel,
  ...labelProps
}: Props): ReactElement {
  const content = (
    <RowContent
      {...labelProps}
      indicator={hasChevron && <Icon name="chevron-right" tone="muted" />}
    >
      {!!value && (
        <AppText variant="bodyStrong" tone={valueTone} isTabular>
          {value}
        </AppText>
      )}
      {trailing}
    </RowContent>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={accessibilityLabel}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
