const mockNativeSqlite = {
  open: jest.fn(),
  close: jest.fn(),
  executeAsync: jest.fn(),
};
const mockMkdir = jest.fn();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: mockMkdir,
}));

/** After `jest.resetModules`, this loads the adapter as a JavaScript reload would. */
function openDriver() {
  return jest.requireActual('./nitroSqlDriver').openNitroSqlDriver();
}

beforeEach(() => {
  jest.resetModules();
  jest.resetAllMocks();
  const openNames = new Set();
  mockNativeSqlite.open.mockImplementation(name => {
    if (openNames.has(name)) {
      throw new Error(`${name} is already open`);
    }
    openNames.add(name);
  });
  mockNativeSqlite.close.mockImplementation(name => {
    if (!openNames.delete(name)) {
      throw new Error(`${name} is not open`);
    }
  });
  mockNativeSqlite.executeAsync.mockResolvedValue({ results: [] });
});

it('opens the database in the data directory', async () => {
  await openDriver();

  expect(mockNativeSqlite.open).toHaveBeenCalledWith(
    'steadyline.sqlite',
    'data',
  );
});

it('excludes the data directory from iOS backups', async () => {
  await openDriver();

  expect(mockMkdir).toHaveBeenCalledWith('/documents/data', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('keeps temporary tables in memory', async () => {
  await openDriver();

  expect(mockNativeSqlite.executeAsync).toHaveBeenCalledWith(
    'steadyline.sqlite',
    'PRAGMA temp_store = MEMORY',
    undefined,
  );
});

it('reuses the connection when the start is retried', async () => {
  await openDriver();
  await openDriver();

  expect(mockNativeSqlite.open).toHaveBeenCalledTimes(1);
});

it('opens the database after a failed attempt', async () => {
  mockNativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(openDriver()).rejects.toThrow('disk I/O error');

  const driver = await openDriver();

  expect(await driver.executeSql('BEGIN', [])).toEqual([]);
});

it('reopens the database after a JavaScript reload', async () => {
  await openDriver();
  jest.resetModules();

  const driver = await openDriver();

  expect(await driver.executeSql('BEGIN', [])).toEqual([]);
});

it('passes the parameters with the statement', async () => {
  const driver = await openDriver();

  await driver.executeSql('SELECT ?, ?', [250, null]);

  expect(mockNativeSqlite.executeAsync).toHaveBeenLastCalledWith(
    'steadyline.sqlite',
    'SELECT ?, ?',
    [250, null],
  );
});

it('orders the values of a row by column index', async () => {
  const driver = await openDriver();
  mockNativeSqlite.executeAsync.mockResolvedValue({
    results: [{ notes: null, volume: 0, id: 'a' }],
    metadata: {
      volume: { name: 'volume', index: 1 },
      notes: { name: 'notes', index: 2 },
      id: { name: 'id', index: 0 },
    },
  });

  const rows = await driver.executeSql('SELECT id, volume, notes FROM t', []);

  expect(rows).toEqual([['a', 0, null]]);
});

it('rejects when a statement fails', async () => {
  const driver = await openDriver();
  mockNativeSqlite.executeAsync.mockRejectedValue(new Error('disk is full'));

  await expect(driver.executeSql('COMMIT', [])).rejects.toThrow('disk is full');
});
