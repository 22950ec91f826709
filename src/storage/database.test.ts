import { buildIntakeOutput } from '../../test/builders';
import { createFakeDatabase } from '../../test/fakes/fakeDatabase';
import { openDatabase } from './database';
import { intakeOutputs } from './schema/diary.schema';

async function openTestDatabase() {
  const fakeDatabase = createFakeDatabase();
  const database = await openDatabase(await fakeDatabase.openSqlDriver());
  const listIds = async () =>
    (await fakeDatabase.executeSql('SELECT id FROM intake_outputs')).flat();
  return { database, listIds };
}

async function insertEntry(connection, fields) {
  await connection
    .insert(intakeOutputs)
    .values({ ...buildIntakeOutput(), ...fields });
}

async function insertEntryThenFail(connection) {
  await insertEntry(connection, { id: 'discarded' });
  throw new Error('Simulated failure');
}

it('rolls back a failed transaction', async () => {
  const { database, listIds } = await openTestDatabase();

  await expect(database.runTransaction(insertEntryThenFail)).rejects.toThrow(
    'Simulated failure',
  );

  expect(await listIds()).toEqual([]);
});

it('keeps a write that is concurrent with a rollback', async () => {
  const { database, listIds } = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(insertEntryThenFail),
    database.bindTransaction(insertEntry)({ id: 'kept' }),
  ]);

  expect(await listIds()).toEqual(['kept']);
});

it('notifies subscribers after a commit', async () => {
  const { database } = await openTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.runTransaction(insertEntry);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  { volumeMl: 5001 },
  { volumeMl: -1 },
  { bristol: 8 },
  { kind: 'meal' },
])('rejects %j with a CHECK constraint', async fields => {
  const { database } = await openTestDatabase();

  await expect(database.bindTransaction(insertEntry)(fields)).rejects.toThrow(
    'CHECK constraint failed',
  );
});

it('keeps bound values out of an error message', async () => {
  const { database } = await openTestDatabase();

  const error = await database
    .bindTransaction(insertEntry)({ bristol: 8, notes: 'private note' })
    .catch(reason => reason);

  expect(error.message).not.toContain('private note');
});
