import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { getBaseName } from '../helpers/path.helper';
import type { ExportFile } from '../types/files.type';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { nativeFileSystem } from './nativeFileSystem';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export async function pickDocument(): Promise<string | null> {
  // No type filter: document providers disagree on the MIME types of zip and JSON files.
  const documents = await pick().catch(ignoreCancellation);
  if (documents === null) {
    return null;
  }

  const [{ uri, name, size }] = documents;
  const fileName = (name ?? 'document').replaceAll('/', '-');
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return convertUriToPath(copy.localUri);
  }
  if (size !== 0) {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  // Android reports the copy of an empty document as an error.
  const emptyFilePath = `${nativeFileSystem.cacheDirectory}/${fileName}`;
  await nativeFileSystem.writeText(emptyFilePath, '');
  return emptyFilePath;
}

export async function saveFile({
  path,
  mimeType,
}: ExportFile): Promise<'saved' | 'cancelled'> {
  const documents = await saveDocuments({
    sourceUris: [convertPathToUri(path)],
    fileName: getBaseName(path),
    mimeType,
    // iOS moves the source file by default.
    copy: true,
  }).catch(ignoreCancellation);
  if (documents === null) {
    return 'cancelled';
  }

  const [{ error }] = documents;
  if (error) {
    throw new Error(`saveDocuments failed: ${error}`);
  }
  return 'saved';
}
