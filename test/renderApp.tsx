import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import {
  loadServices,
  registerReminderHandler,
} from '../src/services/loadServices';
import { createPreferencesService } from '../src/services/preferences.service';
import { seedRecords } from './createTestServices';
import { createFakeDependencies } from './fakes/createFakeDependencies';
import { resetAppState, waitForIdle } from './userActions';

/** Renders the app over `fakeDependencies` as a new process does, and returns its dependencies. */
export async function launchApp(fakeDependencies) {
  const dependencies = { ...fakeDependencies };
  resetAppState();
  registerReminderHandler(dependencies);
  render(<App dependencies={dependencies} />);
  await waitForIdle();
  return dependencies;
}

/**
 * Renders the real app over fakes and real SQLite, and returns the fakes with `services`.
 * `prepareFakes` runs before the launch. Options not named here are records to seed;
 * there is a default profile, and `profile: null` gives a first launch.
 */
export async function renderApp({
  now,
  preferences,
  dependencies: overrides,
  prepareFakes,
  ...records
} = {}) {
  const fakes = createFakeDependencies({ now });
  Object.assign(fakes.dependencies, overrides);
  await seedRecords(fakes.dependencies, records);
  if (preferences) {
    const preferencesService = await createPreferencesService(
      fakes.dependencies,
    );
    await preferencesService.updatePreferences(preferences);
  }
  await prepareFakes?.(fakes);

  const app = {
    ...fakes,
    services: await loadServices(await launchApp(fakes.dependencies)),
    async restartApp() {
      screen.unmount();
      app.services = await loadServices(await launchApp(fakes.dependencies));
    },
  };
  return app;
}
