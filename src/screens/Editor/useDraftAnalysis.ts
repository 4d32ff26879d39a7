import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { buildTimeline } from '../../engine/motion/buildTimeline';
import type { Timeline } from '../../engine/motion/timelineTypes';
import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import { parseCoordinates } from '../../engine/notation/parseCoordinates';
import type { ParsedPattern, SiteswapError } from '../../engine/notation/types';
import { useDraftStore } from '../../store/draftStore';
import type { EditorDraft } from '../../types/storedData';

type DraftPattern = Pick<EditorDraft, 'siteswap' | 'handPreset' | 'customHands'>;

interface Validation {
  /** Present unless there is a `siteswapError`. */
  pattern?: ParsedPattern;
  /** Present when there is neither error. */
  timeline?: Timeline;
  siteswapError?: SiteswapError;
  coordinatesError?: SiteswapError;
  warnings: string[];
}

/** The validation of a draft's pattern, with the values that were validated. */
export type DraftAnalysis = DraftPattern & Validation;

function validatePattern({ siteswap, handPreset, customHands }: DraftPattern): Validation {
  const isCustom = handPreset === 'custom';
  const siteswapResult = analyzeSiteswap(siteswap);
  if (!siteswapResult.isValid) {
    const coordinatesResult = isCustom ? parseCoordinates(customHands) : undefined;
    const coordinatesError =
      coordinatesResult?.isValid === false ? coordinatesResult.error : undefined;
    return { siteswapError: siteswapResult.error, coordinatesError, warnings: [] };
  }
  const { pattern } = siteswapResult;
  const result = buildTimeline(pattern, { handPreset, customHands });
  if (result.isValid) {
    return { pattern, timeline: result.timeline, warnings: result.warnings };
  }
  // Without coordinates, the only error is a siteswap whose loop exceeds a limit.
  return isCustom
    ? { pattern, coordinatesError: result.error, warnings: [] }
    : { siteswapError: result.error, warnings: [] };
}

/**
 * Validates the draft's pattern in a background render that the next keystroke interrupts, so the
 * result can be a few frames older than the draft.
 */
export function useDraftAnalysis(): DraftAnalysis {
  const draftPattern = useDeferredValue(
    useDraftStore(
      useShallow(({ draft: { siteswap, handPreset, customHands } }) => ({
        siteswap,
        handPreset,
        customHands,
      })),
    ),
  );
  return useMemo(() => ({ ...draftPattern, ...validatePattern(draftPattern) }), [draftPattern]);
}
