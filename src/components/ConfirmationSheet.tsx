import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { spacing } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocalization } from '../hooks/useLocalization';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
};

type Props = Confirmation & {
  isVisible: boolean;
  onAnswer(isConfirmed: boolean): void;
  onHidden(): void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = 'alert-outline',
  isVisible,
  onAnswer,
  onHidden,
}: Props): ReactElement {
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onAnswer(false)}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isTitleHidden
      onClose={() => onAnswer(false)}
      onHidden={onHidden}
      footer={buttons}
    >
      <View style={styles.question}>
        {!isCompact && (
          <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'amber'} />
        )}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText tone="muted" align="center">
            {message}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
