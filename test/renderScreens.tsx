import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { DependenciesContext } from '../src/context/appContexts';
import { AppProviders } from '../src/context/AppProviders';
import { ConfirmationProvider } from '../src/context/ConfirmationProvider';
import { createTestServices } from './createTestServices';
import { resetAppState, waitForIdle } from './userActions';

const Stack = createNativeStackNavigator();

/** Renders a test's own screens inside the app's providers, to test a shared hook or component. */
export async function renderScreens(screensByName, dependencyOverrides = {}) {
  const fakes = await createTestServices();
  const navigation = createNavigationContainerRef();
  resetAppState();
  render(
    <DependenciesContext
      value={{ ...fakes.dependencies, ...dependencyOverrides }}
    >
      <AppProviders
        services={fakes.services}
        initialProfile={await fakes.services.profile.findProfile()}
      >
        <ConfirmationProvider>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(screensByName).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ConfirmationProvider>
      </AppProviders>
    </DependenciesContext>,
  );
  await waitForIdle();

  async function openScreen(name) {
    act(() => navigation.navigate(name, undefined, { pop: true }));
    await waitForIdle();
  }
  return { ...fakes, openScreen };
}
