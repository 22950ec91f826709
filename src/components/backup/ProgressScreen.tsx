import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { StackScreen } from '../StackScreen';

const TASK_ICONS = {
  saving: 'archive-arrow-down-outline',
  checking: 'file-search-outline',
  restoring: 'backup-restore',
} as const;

type Props = {
  title: string;
  task: keyof typeof TASK_ICONS;
  percentage: number;
};

export function ProgressScreen({
  title,
  task,
  percentage,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { colors } = useTheme();
  const taskName = t(`backup.tasks.${task}`);
  return (
    <StackScreen title={title}>
      <EmptyState
        icon={TASK_ICONS[task]}
        title={taskName}
        message={t('backup.keepOpen')}
      >
        <ProgressBar
          fraction={percentage / 100}
          accessibilityLabel={taskName}
        />
        <View aria-hidden style={styles.status}>
          {/* Android reports little progress while it zips, so the bar alone can look stuck. */}
          <ActivityIndicator color={colors.primary} />
          <AppText variant="value" isTabular>
            {format.percent(percentage)}
          </AppText>
        </View>
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
