import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

type Props = {
  isChecked: boolean;
  accessibilityLabel: string;
  onPress(): void;
};

/** A round checkbox for the right edge of a row. */
export function CheckCircle({
  isChecked,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      role="checkbox"
      aria-checked={isChecked}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-end', justifyContent: 'center' },
});
