import initSqlJs from 'sql.js';
import { launchServices } from '../createTestServices';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { createSqlJsDriver } from '../fakes/sqlJsDriver';

/** Starts the services over a database file, which is empty without `bytes`. */
export async function openDatabaseFile(bytes) {
  const { Database } = await initSqlJs();
  const sqlJsDatabase = new Database(bytes);
  const database = createSqlJsDriver(sqlJsDatabase);
  const fakes = createFakeDependencies();
  return {
    ...fakes,
    database,
    services: await launchServices({
      ...fakes.dependencies,
      openSqlDriver: async () => database,
    }),
    readDatabaseFile: () => Buffer.from(sqlJsDatabase.export()),
  };
}
