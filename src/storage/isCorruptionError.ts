/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. The driver does not expose result codes. */
const CORRUPTION_PATTERN = /disk image is malformed|file is not a database/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
