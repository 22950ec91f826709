import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { IconName } from '../constants/appearance';
import { radii } from '../constants/layout';
import { useHasBlockedReminder } from '../hooks/reminders/useHasBlockedReminder';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParamList } from '../types/navigation.type';
import { TabButton, type TabWarning } from './TabButton';

const ADD_BUTTON_SIZE = 60;

type Props = BottomTabBarProps & { onAddPress(): void };

export function TabBar({
  state,
  navigation,
  insets,
  onAddPress,
}: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const agendaWarning: TabWarning | undefined = useHasBlockedReminder()
    ? { icon: 'bell-off', message: t('reminders.banners.offTitle') }
    : undefined;

  function openTab(name: keyof TabParamList): void {
    const target = state.routes.find(route => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  function renderTab(
    name: keyof TabParamList,
    icon: IconName,
    warning?: TabWarning,
  ): ReactElement {
    return (
      <TabButton
        label={t(`common.tabs.${name}`)}
        icon={icon}
        isSelected={state.routes[state.index]?.name === name}
        warning={warning}
        onPress={() => openTab(name)}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderTab('Today', 'view-dashboard-outline')}
        {renderTab('Agenda', 'calendar-month-outline', agendaWarning)}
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
