import { buildPhoto } from '../builders';
import { writeFakeImage } from '../fakes/fakeImage';

/** Builds a photo taken at 10:00 on `date`, with `date` as its id and file name. */
export function buildPhotoOn(date, overrides = {}) {
  return buildPhoto({
    id: date,
    fileUri: `photos/${date}.jpg`,
    takenAt: `${date}T10:00:00+01:00`,
    ...overrides,
  });
}

export async function writePhotoFiles(fileSystem, photos) {
  for (const { fileUri } of photos) {
    await writeFakeImage(fileSystem, `${fileSystem.dataDirectory}/${fileUri}`);
  }
}
