import type { ComponentType, Ref } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

type ImageFile = { path: string; width: number; height: number };

export type ImageEncodingOptions = {
  /** Upper limit of the longer side. A smaller image is not enlarged. */
  maxDimensionPx: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
};

/** Both operations apply the EXIF orientation and drop all metadata. */
export type ImageProcessor = {
  /** Writes a temporary JPEG that the caller moves or deletes. */
  encodeJpegFile(
    sourcePath: string,
    options: ImageEncodingOptions,
  ): Promise<ImageFile>;
  encodeJpegDataUri(
    sourcePath: string,
    options: ImageEncodingOptions,
  ): Promise<string>;
};

export type GalleryResult =
  /** `path` is a temporary copy that the caller deletes. */
  | { status: 'picked'; path: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type GalleryPicker = { pickImage(): Promise<GalleryResult> };

export type CameraHandle = {
  /** Returns the path of a temporary JPEG that the caller deletes. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  position: 'back' | 'front';
  isActive: boolean;
  style: StyleProp<ViewStyle>;
  /** Called once `capturePhoto` can be used. */
  onStarted(capabilities: { hasFlash: boolean }): void;
  /** Called when the device has no camera at `position`. */
  onUnavailable(): void;
  onError(): void;
};

export type Camera = {
  /** Prompts only while the system still allows it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  CameraView: ComponentType<CameraViewProps>;
};

export type PhotoViewProps = {
  path: string;
  contentFit: 'cover' | 'contain';
  /** Decodes every pixel, for zooming. By default the image is decoded at the size of its view. */
  isFullResolution?: boolean;
  accessibilityLabel: string;
  style: StyleProp<ImageStyle>;
  onError?(): void;
};

export type PhotoRenderer = {
  PhotoView: ComponentType<PhotoViewProps>;
  clearCache(): Promise<void>;
};
