const HEIGHT_FRACTION = 0.28;
/** One row of suggestions without thumbnails. */
const MIN_HEIGHT = 54;
const MAX_HEIGHT = 260;
/** The siteswap field with its label, message and keys. */
const SITESWAP_SECTION_HEIGHT = 196;

/** `availableHeight` lies between the header and the buttons, or the keyboard when it is open. */
export function getPreviewHeight(availableHeight: number, fontScale: number): number {
  const height = Math.min(
    availableHeight * HEIGHT_FRACTION,
    availableHeight - SITESWAP_SECTION_HEIGHT * fontScale,
    MAX_HEIGHT,
  );
  return Math.round(Math.max(height, MIN_HEIGHT));
}
