import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii } from '../constants/layout';
import type { ToneName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

type Props = { icon: IconName; tone?: ToneName; size?: number };

export function IconBadge({
  icon,
  tone = 'primary',
  size = 38,
}: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.58)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
