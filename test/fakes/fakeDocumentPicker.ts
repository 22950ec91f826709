import type { DocumentPicker } from '../../src/types/files.type';
import { TEMPORARY_DIRECTORY, type MemoryFileSystem } from './memoryFileSystem';

export type FakeDocumentPicker = DocumentPicker & {
  /** The file that the user picks, or null to cancel. An entry of `savedFiles` fits. */
  selectedFile: { fileName: string; bytes: Uint8Array } | null;
};

export function createFakeDocumentPicker(
  fileSystem: MemoryFileSystem,
): FakeDocumentPicker {
  const fake: FakeDocumentPicker = {
    selectedFile: null,
    async pickDocument() {
      if (!fake.selectedFile) {
        return null;
      }
      const path = `${TEMPORARY_DIRECTORY}/${fake.selectedFile.fileName}`;
      await fileSystem.writeBytes(path, fake.selectedFile.bytes);
      return path;
    },
  };
  return fake;
}
