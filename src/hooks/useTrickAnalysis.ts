import { useMemo } from 'react';
import { analyzeTrick, type TrickAnalysis } from '../engine/analyzeTrick';
import type { TrickPattern } from '../types/trick';

/** The result keeps its identity until the siteswap or the movement changes. */
export function useTrickAnalysis({
  siteswap,
  handPreset,
  customHands,
}: TrickPattern): TrickAnalysis {
  return useMemo(
    () => analyzeTrick({ siteswap, handPreset, customHands }),
    [siteswap, handPreset, customHands],
  );
}
