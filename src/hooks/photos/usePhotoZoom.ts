import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../../constants/layout';
import {
  clampZoomOffset,
  INITIAL_ZOOM,
  scaleAroundPoint,
  type Point,
  type Size,
  type Zoom,
} from '../../domain/photos/photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export type SwipeListener = (direction: 'left' | 'right') => void;

type PhotoZoom = {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  measureViewport(event: LayoutChangeEvent): void;
};

/** Pinch, pan and double tap. `onSwipe` receives a horizontal drag that involved no zoom. */
export function usePhotoZoom(
  { width, height }: Size,
  onSwipe?: SwipeListener,
): PhotoZoom {
  const photoSize = { width, height };
  const viewport = useSharedValue(photoSize);
  const zoom = useSharedValue(INITIAL_ZOOM);
  const canSwipe = useSharedValue(false);

  function computeScaledZoom(scaleFactor: number, focus: Point): Zoom {
    'worklet';
    return clampZoomOffset(
      scaleAroundPoint(zoom.get(), scaleFactor, focus, viewport.get()),
      photoSize,
      viewport.get(),
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    canSwipe.set(false);
    zoom.set(computeScaledZoom(scaleChange, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => canSwipe.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const movedZoom = { scale, x: x + changeX, y: y + changeY };
      zoom.set(clampZoomOffset(movedZoom, photoSize, viewport.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe =
        isCompleted && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (onSwipe && isSwipe && canSwipe.get()) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextZoom =
        zoom.get().scale > 1
          ? INITIAL_ZOOM
          : computeScaledZoom(DOUBLE_TAP_SCALE, { x, y });
      zoom.set(withTiming(nextZoom, { duration: TRANSITION_DURATION_MS }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [zoom]);

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
}
