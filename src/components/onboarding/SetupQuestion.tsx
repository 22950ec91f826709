import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useDependencies } from '../../hooks/useDependencies';
import { AppText } from '../AppText';

type Props = { title: string; message: string };

export function SetupQuestion({ title, message }: Props): ReactElement {
  const { system } = useDependencies();
  // The steps share one screen, so a screen reader would not notice the change.
  useEffect(() => system.announceMessage(title), [system, title]);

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
