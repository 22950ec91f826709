import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { CARD_PADDING } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const VARIANTS = {
  warning: { icon: 'alert-outline', tone: 'amber' },
  danger: { icon: 'alert-circle-outline', tone: 'danger' },
  info: { icon: 'information-outline', tone: 'blue' },
} as const;

/** Hexadecimal alpha, appended to a `#rrggbb` colour. */
const BORDER_ALPHA = '66';

type Props = {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; isBusy?: boolean };
  /** Adds a Close button. */
  onDismiss?(): void;
  children?: ReactNode;
};

export function Banner({
  variant = 'warning',
  icon = VARIANTS[variant].icon,
  title,
  message,
  action,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { tone } = VARIANTS[variant];
  const { surface, accent } = useTheme().tones[tone];
  const isCompact = useIsCompactLayout();

  return (
    <Card
      style={{ backgroundColor: surface, borderColor: accent + BORDER_ALPHA }}
    >
      <View style={styles.header}>
        {!isCompact && <Icon name={icon} tone={tone} size={24} />}
        <View
          accessible
          role={variant === 'danger' ? 'alert' : undefined}
          style={styles.text}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          {!!message && (
            <AppText variant="caption" tone="muted">
              {message}
            </AppText>
          )}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            accessibilityLabel={t('common.close')}
            onPress={onDismiss}
          />
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_PADDING,
    paddingLeft: 4,
  },
  text: { flex: 1 },
});
