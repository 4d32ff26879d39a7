import { getRevealOffset } from '../../src/components/ui/FormScrollView/getRevealOffset';

// The viewport shows 100 to 300, and a revealed edge has a margin of 8.
const VIEWPORT = { top: 100, height: 200 };

test.each([
  ['keeps the offset for a field in view', { top: 150, height: 80 }, 100],
  ['aligns the bottom of a field below the viewport', { top: 280, height: 80 }, 168],
  ['aligns the top of a field above the viewport', { top: 60, height: 80 }, 52],
  ['stays within the content for the first field', { top: 0, height: 80 }, 0],
  ['aligns the bottom of a field that does not fit', { top: 0, height: 250 }, 58],
  ['gives no offset for a field of over twice the viewport', { top: 0, height: 500 }, undefined],
])('%s', (_, field, expectedOffset) => {
  expect(getRevealOffset(field, VIEWPORT)).toBe(expectedOffset);
});
