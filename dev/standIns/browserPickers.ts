import type { DocumentPicker } from '../../src/types/files.type';
import type { GalleryPicker } from '../../src/types/photos.type';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { writeTemporaryFile } from './browserFileSystem';
import type { MediaAccess } from './browserSystem';

/** Returns the path of a temporary copy, or null on cancel. */
async function pickFile(
  fileSystem: MemoryFileSystem,
  acceptedTypes: string,
): Promise<string | null> {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', accept: acceptedTypes, hidden: true });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? writeTemporaryFile(fileSystem, file.name, file) : null;
}

export function createBrowserDocumentPicker(
  fileSystem: MemoryFileSystem,
): DocumentPicker {
  return { pickDocument: () => pickFile(fileSystem, '') };
}

export function createBrowserGalleryPicker(
  fileSystem: MemoryFileSystem,
  mediaAccess: MediaAccess,
): GalleryPicker {
  return {
    async pickImage() {
      if (mediaAccess.gallery === 'denied') {
        return { status: 'denied' };
      }
      const path = await pickFile(fileSystem, 'image/*');
      return path ? { status: 'picked', path } : { status: 'cancelled' };
    },
  };
}
