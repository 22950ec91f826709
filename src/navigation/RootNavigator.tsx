import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useOptionalProfile } from '../hooks/useProfile';
import { RootStack } from './RootStack';
import { aboutRoutes } from './routes/aboutRoutes';
import { agendaRoutes } from './routes/agendaRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { careRoutes } from './routes/careRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { guideRoutes } from './routes/guideRoutes';
import { nutritionRoutes } from './routes/nutritionRoutes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { parametersRoutes } from './routes/parametersRoutes';
import { photosRoutes } from './routes/photosRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

/** Routes use `getComponent`, so Metro's inline requires load each screen when it first opens. */
export function RootNavigator(): ReactElement {
  const hasProfile = useOptionalProfile() !== null;
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasProfile ? (
          <RootStack.Screen name="Tabs" getComponent={() => TabNavigator} />
        ) : (
          onboardingRoutes
        )}
        {/* A new key closes these screens when setup, restore or erase adds or removes the profile. */}
        <RootStack.Group navigationKey={hasProfile ? 'diary' : 'onboarding'}>
          {aboutRoutes}
          {agendaRoutes}
          {backupRoutes}
          {careRoutes}
          {diaryRoutes}
          {guideRoutes}
          {nutritionRoutes}
          {parametersRoutes}
          {photosRoutes}
          {reportRoutes}
          {settingsRoutes}
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
