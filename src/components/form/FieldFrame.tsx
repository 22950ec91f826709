import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export type FieldLabelProps = {
  label: string;
  /** Keeps `label` for screen readers only, when the card's title already says it. */
  isLabelHidden?: boolean;
  hint?: string;
};

type Props = FieldLabelProps & { error?: string; children: ReactNode };

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {!error && !!hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
});
