import { createFakeDatabase } from '../../test/fakes/fakeDatabase';
import { applyMigrations } from './applyMigrations';

const FIRST_MIGRATION = [
  'CREATE TABLE samples (id)',
  'INSERT INTO samples VALUES (1)',
];
const SECOND_MIGRATION = ['ALTER TABLE samples ADD volume DEFAULT 250'];

async function openVersionOneDatabase() {
  const driver = await createFakeDatabase().openSqlDriver();
  await applyMigrations(driver, [FIRST_MIGRATION]);
  return driver;
}

it('applies only the migrations after the stored version', async () => {
  const driver = await openVersionOneDatabase();

  await applyMigrations(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await driver.executeSql('SELECT * FROM samples', [])).toEqual([
    [1, 250],
  ]);
});

it('rolls back a migration that fails part-way', async () => {
  const driver = await openVersionOneDatabase();

  await expect(
    applyMigrations(driver, [
      FIRST_MIGRATION,
      ['DELETE FROM samples', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await driver.executeSql('SELECT * FROM samples', [])).toEqual([[1]]);
});

it('refuses a database from a newer release', async () => {
  const driver = await openVersionOneDatabase();

  await expect(applyMigrations(driver, [])).rejects.toThrow(
    'user_version 1 is newer',
  );
});
