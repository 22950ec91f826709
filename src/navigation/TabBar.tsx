import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { IconName } from '../constants/appearance';
import { radii } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParamList } from '../types/navigation.type';

const ADD_BUTTON_SIZE = 60;
// iOS has no accessibility trait for the `tab` role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Props = BottomTabBarProps & { onAddPress(): void };

export function TabBar({
  state,
  navigation,
  insets,
  onAddPress,
}: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();

  function openTab(name: keyof TabParamList): void {
    const target = state.routes.find(route => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  function renderTab(name: keyof TabParamList, icon: IconName): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const tone = isSelected ? 'primary' : 'muted';
    const label = t(`common.tabs.${name}`);
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={isSelected}
        accessibilityLabel={label}
        onPress={() => openTab(name)}
        style={styles.tab}
      >
        <Icon name={icon} size={26} tone={tone} />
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

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderTab('Today', 'view-dashboard-outline')}
        {renderTab('Agenda', 'calendar-month-outline')}
        <View style={styles.addButtonSlot} />
        {renderTab('Charts', 'chart-box-outline')}
        {renderTab('Photos', 'image-multiple-outline')}
      </View>
      <Touchable
        accessibilityLabel={t('common.addEntry')}
        onPress={onAddPress}
        style={styles.addButton}
      >
        <Icon name="plus" size={30} tone="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 3,
    paddingTop: 9,
    paddingBottom: 5,
  },
  addButtonSlot: { flex: 1 },
  addButton: {
    position: 'absolute',
    top: -15,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
