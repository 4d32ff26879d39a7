const HEIGHT_FRACTION = 0.3;
/** One row of suggestions without thumbnails. */
const MIN_HEIGHT = 54;
const MAX_HEIGHT = 260;
/** The siteswap input and its keys, with their margins. */
const CONTROLS_HEIGHT = 124;
/** Two lines of a message at the default text size, so that the keys stay still as it changes. */
export const MESSAGE_HEIGHT = 52;

/**
 * `availableHeight` lies between the header and the buttons, or the keyboard when it is open.
 * Returns 0 when the siteswap field needs all of it.
 */
export function getPreviewHeight(availableHeight: number, fontScale: number): number {
  // Larger text has both taller lines and more of them.
  const spareHeight = availableHeight - CONTROLS_HEIGHT - MESSAGE_HEIGHT * fontScale ** 2;
  const height = Math.min(availableHeight * HEIGHT_FRACTION, spareHeight, MAX_HEIGHT);
  return height < MIN_HEIGHT ? 0 : Math.round(height);
}
