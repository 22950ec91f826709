export type PhotosParamList = {
  Camera: undefined;
  /** The screen owns the temporary file at `sourcePath` and deletes it when it closes. */
  NewPhoto: { sourcePath: string; source: 'camera' | 'gallery' };
  EditPhoto: { photoId: string };
  PhotoViewer: { photoId: string };
  PhotoSelection: { selectedIds: string[] };
  PhotoComparison: { photoIds: string[] };
};
