import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii, spacing } from '../constants/layout';
import type { ToneName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { label: string; tone?: ToneName; icon?: IconName };

export function Badge({ label, tone = 'primary', icon }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="captionBold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sheet,
  },
});
