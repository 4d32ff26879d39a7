import { create } from 'zustand';

export const useDoubleTapStore = create(() => ({ blockCount: 0 }));

/**
 * Makes the whole window ignore the second tap of a double tap. Call it when the first tap changes
 * which control is under the finger, or starts something that must not start twice.
 */
export function blockSecondTap(): void {
  useDoubleTapStore.setState(({ blockCount }) => ({ blockCount: blockCount + 1 }));
}
