import { Dimensions } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from React's component tree. */
function getMaxFontScale(element: HTMLElement): number | undefined {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
  let owner: Fiber | null = fiber.return;
  while (owner && typeof owner.type !== 'string' && !owner.memoizedProps?.maxFontSizeMultiplier) {
    owner = owner.return;
  }
  return owner?.memoizedProps?.maxFontSizeMultiplier;
}

/** Enlarges text as a phone's text size setting does. Requires Chromium's mobile emulation. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const scale = Math.min(fontScale, getMaxFontScale(element) ?? Infinity);
      element.style.setProperty('text-size-adjust', `${100 * scale}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
