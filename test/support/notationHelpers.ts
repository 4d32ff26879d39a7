import { analyzeSiteswap } from '../../src/engine/notation/analyzeSiteswap';
import { formatPattern } from '../../src/engine/notation/formatPattern';
import type { ParsedPattern, SiteswapError } from '../../src/engine/notation/types';

export function getPattern(text: string): ParsedPattern {
  const analysis = analyzeSiteswap(text);
  if (!analysis.isValid) {
    throw new Error(`Expected text "${text}" to be valid: ${analysis.error.message}`);
  }
  return analysis.pattern;
}

export function getError(text: string): SiteswapError {
  const analysis = analyzeSiteswap(text);
  if (analysis.isValid) {
    throw new Error(`Expected text "${text}" to be invalid`);
  }
  return analysis.error;
}

export function getMarkedParts(text: string, { ranges }: SiteswapError): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

export function hasRangesInside(text: string, { ranges }: SiteswapError): boolean {
  return ranges.every(({ start, end }) => start >= 0 && start < end && end <= text.length);
}

export function expectRoundTrip(text: string): void {
  const pattern = getPattern(text);
  const notation = formatPattern(pattern);
  expect(getPattern(notation)).toEqual({ ...pattern, notation });
}
