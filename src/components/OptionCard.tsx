import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/layout';
import { Card } from './Card';
import { CheckMark } from './CheckMark';
import { RowContent, type RowLabelProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowLabelProps & {
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
};

export function OptionCard({
  isSelected,
  onPress,
  role = 'checkbox',
  ...labelProps
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={undefined}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected} style={styles.card}>
        <RowContent
          {...labelProps}
          indicator={<CheckMark isChecked={isSelected} />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: 14 },
});
