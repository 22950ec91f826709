export type PhotosParamList = {
  Camera: undefined;
};
