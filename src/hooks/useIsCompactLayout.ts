import { useWindowDimensions } from 'react-native';

/** The window width divided by the font scale. */
const MIN_REGULAR_WIDTH = 200;

/** True when the text is so large for the window that long words need the width of decorative icons. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
