import type {
  Photo,
  PhotoDetails,
  PhotoWithAdjacentIds,
} from '../domain/entities/photo';
import {
  deletePhoto,
  findPhoto,
  findPhotoWithAdjacentIds,
  insertPhoto,
  listLatestPhotos,
  listPhotosByIds,
  updatePhoto,
} from '../storage/repositories/photo.repository';
import type { ImageEncodingOptions } from '../types/photos.type';
import { discardPath, ignoreCleanupError } from './cleanup';
import type { ServiceContext } from './serviceContext';
import type { StoredFilesService } from './storedFiles.service';

const STORED_PHOTO_ENCODING: ImageEncodingOptions = {
  maxDimensionPx: 2048,
  quality: 0.85,
};

export type PhotosService = {
  findPhoto(id: string): Promise<Photo | null>;
  findPhotoWithAdjacentIds(id: string): Promise<PhotoWithAdjacentIds | null>;
  listPhotosByIds(ids: string[]): Promise<Photo[]>;
  listLatestPhotos(limit: number): Promise<Photo[]>;
  /**
   * Stores a re-encoded copy of the camera's or the picker's temporary file, then
   * deletes that file. A failure keeps `sourcePath`, so that the user can retry.
   */
  addPhoto(sourcePath: string, details: PhotoDetails): Promise<void>;
  updatePhoto(details: PhotoDetails): Promise<void>;
  deletePhoto(photo: Pick<Photo, 'id' | 'fileUri'>): Promise<void>;
  /** Never rejects. The next launch deletes a file that remains. */
  deleteTemporaryFile(path: string): Promise<void>;
};

export function createPhotosService(
  { database, dependencies }: ServiceContext,
  storedFiles: StoredFilesService,
): PhotosService {
  const { fileSystem, imageProcessor, photoRenderer } = dependencies;

  function deleteTemporaryFile(path: string): Promise<void> {
    return discardPath(fileSystem, path);
  }

  return {
    findPhoto: database.bindQuery(findPhoto),
    findPhotoWithAdjacentIds: database.bindQuery(findPhotoWithAdjacentIds),
    listPhotosByIds: database.bindQuery(listPhotosByIds),
    listLatestPhotos: database.bindQuery(listLatestPhotos),
    updatePhoto: database.bindTransaction(updatePhoto),
    deleteTemporaryFile,

    async addPhoto(sourcePath, details) {
      const { path: encodedPath, ...size } =
        await imageProcessor.encodeJpegFile(sourcePath, STORED_PHOTO_ENCODING);
      try {
        await storedFiles.storeFile(
          encodedPath,
          'photos',
          (connection, fileUri) =>
            insertPhoto(connection, { ...details, ...size, fileUri }),
        );
      } catch (error) {
        await deleteTemporaryFile(encodedPath);
        throw error;
      }
      await deleteTemporaryFile(sourcePath);
    },

    async deletePhoto({ id, fileUri }) {
      await storedFiles.deleteFile(fileUri, connection =>
        deletePhoto(connection, id),
      );
      await photoRenderer.clearCache().catch(ignoreCleanupError);
    },
  };
}
