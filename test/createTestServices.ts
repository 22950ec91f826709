import {
  loadServices,
  registerReminderHandler,
} from '../src/services/loadServices';
import { openDatabase } from '../src/storage/database';
import { replaceAllRecords } from '../src/storage/repositories/diaryRecords.repository';
import { buildProfile } from './builders';
import { createFakeDependencies } from './fakes/createFakeDependencies';

/** Stores `records` with a default profile. Pass `profile: null` for a first launch. */
export async function seedRecords(dependencies, records = {}) {
  const database = await openDatabase(await dependencies.openSqlDriver());
  await database.runTransaction(connection =>
    replaceAllRecords(connection, { profile: buildProfile(), ...records }),
  );
}

/** Starts new services over the same fakes, as a new process does. */
export async function launchServices(fakeDependencies) {
  const dependencies = { ...fakeDependencies };
  registerReminderHandler(dependencies);
  const services = await loadServices(dependencies);
  // The fakes resolve in microtasks, so one macrotask completes the launch's background tasks.
  await new Promise(setImmediate);
  return services;
}

/** Returns the fakes and the started `services`. Options other than `now` are records to seed. */
export async function createTestServices({ now, ...records } = {}) {
  const fakes = createFakeDependencies({ now });
  await seedRecords(fakes.dependencies, records);
  return {
    ...fakes,
    services: await launchServices(fakes.dependencies),
    restartServices: () => launchServices(fakes.dependencies),
  };
}
