import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconBadge } from '../components/IconBadge';
import { Touchable } from '../components/Touchable';
import type { IconName } from '../constants/appearance';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';

// iOS has no accessibility trait for the `tab` role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** `icon` is a badge on the tab's own icon, and screen readers speak `message`. */
export type TabWarning = { icon: IconName; message: string };

type Props = {
  label: string;
  icon: IconName;
  isSelected: boolean;
  warning?: TabWarning;
  onPress(): void;
};

export function TabButton({
  label,
  icon,
  isSelected,
  warning,
  onPress,
}: Props): ReactElement {
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      accessibilityLabel={label}
      accessibilityHint={warning?.message}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} size={26} tone={tone} />
        {warning && (
          <View style={styles.badge}>
            <IconBadge icon={warning.icon} tone="amber" size={20} />
          </View>
        )}
      </View>
      <AppText
        variant="small"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    paddingTop: 9,
    paddingBottom: 5,
  },
  badge: { position: 'absolute', top: -6, right: -12 },
});
