import type { TrickContent } from '../../types/trick';

function joinLines(text: string): string {
  return text.replace(/[\r\n\u2028\u2029]+/g, ' ');
}

/** Returns the message that `parseSharedText` reads back. Each field occupies one line. */
export function formatSharedText({
  name,
  siteswap,
  handPreset,
  customHands,
}: TrickContent): string {
  const lines = [`Trick: ${name}`, `Siteswap: ${siteswap}`, `Hands: ${handPreset}`];
  if (handPreset === 'custom' && customHands) {
    lines.push(`Custom: ${customHands}`);
  }
  return lines.map(joinLines).join('\n');
}
