import Share from 'react-native-share';
import type { ExportFile } from '../types/files.type';
import { convertPathToUri } from './fileUri';

export async function shareFile({ path, mimeType }: ExportFile): Promise<void> {
  await Share.open({
    url: convertPathToUri(path),
    type: mimeType,
    failOnCancel: false,
  });
}
