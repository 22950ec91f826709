import satisfies from 'semver/functions/satisfies';
import valid from 'semver/functions/valid';
import { z } from 'zod';
import { BackupError } from './backupError';
import { SUPPORTED_VERSION_RANGE } from './backupFormat';

export type BackupDocument = Record<string, unknown>;

const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;

/** A decoder's output for bytes that are not UTF-8. Export writes it only as an escape. */
const REPLACEMENT_CHARACTER = '\ufffd';

function parseJson(text: string): unknown {
  if (text.trim() === '') {
    throw new BackupError({ cause: 'emptyFile' });
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError({ cause: 'invalidEncoding' });
  }
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch {
    throw new BackupError({ cause: 'damagedFile' });
  }
}

/** Returns the top-level object of a supported `backup.json`. Its records are not validated yet. */
export function parseDocument(text: string): BackupDocument {
  const document = z.looseObject({}).catch({}).parse(parseJson(text));
  const version = valid(z.string().catch('').parse(document.version));
  // The version comes first, because a later one may have no `profile`.
  if (version !== null && !satisfies(version, SUPPORTED_VERSION_RANGE)) {
    throw new BackupError({ cause: 'unknownVersion', version });
  }
  if (!('profile' in document)) {
    throw new BackupError({ cause: 'foreignFile' });
  }
  if (version === null) {
    throw new BackupError({ cause: 'invalidVersion' });
  }
  return document;
}
