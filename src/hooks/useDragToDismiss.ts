import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type GestureResponderHandlers,
} from 'react-native';

const DISMISS_DISTANCE = 60;

type DragToDismiss = {
  /** How far the user has dragged down. */
  dragOffset: Animated.Value;
  /** Spread these on the view that can be dragged. */
  dragHandlers: GestureResponderHandlers;
};

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startYRef.current);
  }

  return {
    dragOffset,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: event => {
        startYRef.current = event.nativeEvent.pageY;
      },
      onResponderMove: event => dragOffset.setValue(getDragDistance(event)),
      onResponderRelease: event =>
        getDragDistance(event) > DISMISS_DISTANCE
          ? onDismiss()
          : dragOffset.setValue(0),
      onResponderTerminate: () => dragOffset.setValue(0),
    },
  };
}
