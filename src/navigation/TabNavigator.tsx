import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { ChartsScreen } from '../screens/charts/ChartsScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { AddEntrySheet } from '../screens/today/AddEntrySheet';
import { TodayScreen } from '../screens/today/TodayScreen';
import { setSelectedDate } from '../store/selectedDate.slice';
import type { TabParamList } from '../types/navigation.type';
import { TabBar } from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const dispatch = useDispatch();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  useReminderNavigation();

  // The tabs unmount when the diary is erased, and the next diary starts on the current day.
  useEffect(() => () => void dispatch(setSelectedDate(null)), [dispatch]);

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => (
          <TabBar {...props} onAddPress={() => setIsAddSheetVisible(true)} />
        )}
      >
        <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
        <Tabs.Screen name="Agenda" getComponent={() => AgendaScreen} />
        <Tabs.Screen name="Charts" getComponent={() => ChartsScreen} />
        <Tabs.Screen name="Photos" getComponent={() => PhotosScreen} />
      </Tabs.Navigator>
      <AddEntrySheet
        isVisible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </>
  );
}
