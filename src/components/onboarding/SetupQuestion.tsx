import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../AppText';

type Props = { title: string; message: string };

export function SetupQuestion({ title, message }: Props): ReactElement {
  // The steps share one screen, so a screen reader would not notice the change.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.question}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs, marginTop: spacing.md, marginBottom: 14 },
});
