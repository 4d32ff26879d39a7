import { useMemo } from 'react';
import { buildTimeline } from '../../engine/motion/buildTimeline';
import type { Timeline } from '../../engine/motion/timelineTypes';
import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import { parseCoordinates } from '../../engine/notation/parseCoordinates';
import type { SiteswapAnalysis, SiteswapError } from '../../engine/notation/types';
import type { EditorDraft } from '../../types/storedData';
import type { Movement } from '../../types/trick';

interface MovementAnalysis {
  /** Present when both the siteswap and the coordinates are valid. */
  timeline?: Timeline;
  coordinatesError?: SiteswapError;
  /** A valid siteswap whose loop is past a limit even without coordinates. */
  loopError?: SiteswapError;
  warnings: string[];
}

export interface DraftAnalysis extends MovementAnalysis {
  siteswapAnalysis: SiteswapAnalysis;
}

function analyzeMovement(siteswapAnalysis: SiteswapAnalysis, movement: Movement): MovementAnalysis {
  if (siteswapAnalysis.isValid) {
    const result = buildTimeline(siteswapAnalysis.pattern, movement);
    if (result.isValid) {
      return { timeline: result.timeline, warnings: result.warnings };
    }
    return movement.handPreset === 'custom'
      ? { coordinatesError: result.error, warnings: [] }
      : { loopError: result.error, warnings: [] };
  }
  const result =
    movement.handPreset === 'custom' ? parseCoordinates(movement.customHands ?? '') : undefined;
  return { coordinatesError: result?.isValid === false ? result.error : undefined, warnings: [] };
}

/** Validates the pattern of a draft. Typing a name or description rebuilds nothing. */
export function useDraftAnalysis({
  siteswap,
  handPreset,
  customHands,
}: EditorDraft): DraftAnalysis {
  return useMemo(() => {
    const siteswapAnalysis = analyzeSiteswap(siteswap);
    return { siteswapAnalysis, ...analyzeMovement(siteswapAnalysis, { handPreset, customHands }) };
  }, [siteswap, handPreset, customHands]);
}
