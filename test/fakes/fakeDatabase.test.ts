import { createFakeDatabase } from './fakeDatabase';

async function openDatabaseWithTable() {
  const database = createFakeDatabase();
  const driver = await database.openSqlDriver();
  await driver.executeSql('create table drinks (volume integer)', []);
  return { database, driver };
}

it('keeps committed rows when it is opened again', async () => {
  const { database, driver } = await openDatabaseWithTable();
  await driver.executeSql('insert into drinks values (?)', [250]);

  const reopenedDriver = await database.openSqlDriver();

  expect(await reopenedDriver.executeSql('select * from drinks', [])).toEqual([
    [250],
  ]);
});

it('rolls back an open transaction when it is opened again', async () => {
  const { database, driver } = await openDatabaseWithTable();
  await driver.executeSql('begin', []);
  await driver.executeSql('insert into drinks values (?)', [250]);

  const reopenedDriver = await database.openSqlDriver();

  expect(await reopenedDriver.executeSql('select * from drinks', [])).toEqual(
    [],
  );
});

it('rejects duplicate column names', async () => {
  const { driver } = await openDatabaseWithTable();

  await expect(
    driver.executeSql('select volume, volume from drinks', []),
  ).rejects.toThrow('Duplicate column name "volume"');
});

it('rejects an undefined parameter', async () => {
  const { driver } = await openDatabaseWithTable();

  await expect(
    driver.executeSql('insert into drinks values (?)', [undefined]),
  ).rejects.toThrow('parameters[0] has type undefined');
});
