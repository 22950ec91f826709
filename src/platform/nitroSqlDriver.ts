import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../types/sql.type';
import { DATA_DIRECTORY_NAME, nativeFileSystem } from './nativeFileSystem';

const DATABASE_NAME = 'steadyline.sqlite';

// Opening a name twice throws, so a retried start reuses the connection.
let sharedConnection: NitroSQLiteConnection | undefined;

function openConnection(): NitroSQLiteConnection {
  try {
    // A native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open. The library has no way to ask beforehand.
  }
  return NitroSQLite.open({
    name: DATABASE_NAME,
    location: DATA_DIRECTORY_NAME,
  });
}

export async function openNitroSqlDriver(): Promise<SqlDriver> {
  // The library would create the directory without excluding it from backups.
  await nativeFileSystem.createDirectory(nativeFileSystem.dataDirectory);
  sharedConnection ??= openConnection();
  const connection = sharedConnection;
  // SQLite may find no writable temporary directory on Android, which fails VACUUM and large sorts.
  await connection.executeAsync('PRAGMA temp_store = MEMORY');

  return {
    async executeSql(sql, parameters) {
      const { metadata = {}, rows } = await connection.executeAsync<
        Record<string, SqlValue>
      >(sql, parameters);
      // Rows and metadata come from unordered C++ maps.
      const columns = Object.values(metadata).sort(
        (first, second) => first.index - second.index,
      );
      return rows._array.map(row =>
        columns.map(column => row[column.name] ?? null),
      );
    },
  };
}
