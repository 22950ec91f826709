import { clampNumber } from '../../helpers/number.helper';

export type Size = { width: number; height: number };

export type Point = { x: number; y: number };

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** Keeps the detail under `focus` in place. `focus` is relative to the viewport's top left corner. */
export function scaleAroundPoint(
  zoom: Zoom,
  scaleFactor: number,
  focus: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * scaleFactor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (zoom.x - focusX) * appliedFactor,
    y: focusY + (zoom.y - focusY) * appliedFactor,
  };
}

/** Limits the offset to the part of the photo that overflows the viewport. At scale 1 the whole photo fits. */
export function clampZoomOffset(zoom: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const displayScale =
    zoom.scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, photo.width * displayScale - viewport.width) / 2;
  const maxY = Math.max(0, photo.height * displayScale - viewport.height) / 2;
  return {
    scale: zoom.scale,
    x: clampNumber(zoom.x, -maxX, maxX),
    y: clampNumber(zoom.y, -maxY, maxY),
  };
}
