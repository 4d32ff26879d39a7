import { useWindowDimensions } from 'react-native';

/** The width of the narrowest line, in unscaled points, that fits the standard layouts. */
const MIN_STANDARD_WIDTH = 290;

/** True when the system's text size is large for the screen's width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_STANDARD_WIDTH;
}
