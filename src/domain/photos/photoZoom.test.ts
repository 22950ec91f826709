import { clampZoomOffset, INITIAL_ZOOM, scaleAroundPoint } from './photoZoom';

const VIEWPORT = { width: 400, height: 600 };
const LANDSCAPE_PHOTO = { width: 2048, height: 1536 };
const FOCUS = { x: 300, y: 250 };

it('keeps the focused detail in place while scaling', () => {
  expect(scaleAroundPoint(INITIAL_ZOOM, 2, FOCUS, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it('does not scale below the whole photo', () => {
  expect(scaleAroundPoint(INITIAL_ZOOM, 0.5, FOCUS, VIEWPORT)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

it('does not scale above 6', () => {
  expect(scaleAroundPoint(INITIAL_ZOOM, 10, FOCUS, VIEWPORT).scale).toBe(6);
});

it('stops a pan at the edges of the photo', () => {
  const zoom = { scale: 3, x: 900, y: -900 };

  expect(clampZoomOffset(zoom, LANDSCAPE_PHOTO, VIEWPORT)).toEqual({
    scale: 3,
    x: 400,
    y: -150,
  });
});

it('centres the photo on an axis where it fits', () => {
  const zoom = { scale: 1.5, x: 40, y: 40 };

  expect(clampZoomOffset(zoom, LANDSCAPE_PHOTO, VIEWPORT)).toEqual({
    scale: 1.5,
    x: 40,
    y: 0,
  });
});
