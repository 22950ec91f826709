// Writes drizzle-kit's SQL files as statement arrays, because the phone's driver runs one statement a call.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

function readStatements(fileName: string): string[] {
  return readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8')
    .split('--> statement-breakpoint')
    .map(statement => statement.trim());
}

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter(fileName => fileName.endsWith('.sql'))
  .sort()
  .map(readStatements);

writeFileSync(
  join(MIGRATIONS_DIRECTORY, 'statements.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
