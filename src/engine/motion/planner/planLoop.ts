// The positions of throws and catches depend only on beats. The tempo depends on those positions,
// because a bounce needs time to reach the floor, and every velocity depends on the tempo. Hence:
//
//   createSchedule         which hand throws and catches which toss on which beat
//   createBodyTrack        where each juggler stands or walks
//   planHands              the waypoints of each hand, in body space
//   computeTossEndpoints   where each toss starts and ends, in world space
//   createFlights          the tempo, and the arcs between those endpoints

import type { Movement } from '../../../types/trick';
import type { Coordinates } from '../../notation/coordinateTypes';
import { parseCoordinates } from '../../notation/parseCoordinates';
import type { Hand, ParsedPattern, ParseFailure } from '../../notation/types';
import type { BodyTrack, Flight } from '../timelineTypes';
import { computeTossEndpoints } from './computeTossEndpoints';
import { createBodyTrack } from './createBodyTrack';
import { createFlights } from './createFlights';
import { createSchedule } from './createSchedule';
import { listWarnings } from './listWarnings';
import { getLoopBeatCount, getLoopLimitMessage } from './loopLength';
import { planHands, type HandPlan } from './planHands';
import type { BuiltInPreset } from './presetPositions';

export interface JugglerPlan {
  body: BodyTrack;
  hands: Record<Hand, HandPlan>;
}

/** The tempo and the flights of one loop, with the points that the hands must pass through. */
export interface LoopPlan {
  beatsPerSecond: number;
  loopBeatCount: number;
  loopDuration: number;
  flights: Flight[];
  jugglers: JugglerPlan[];
}

type LoopPlanResult = { isValid: true; loop: LoopPlan; warnings: string[] } | ParseFailure;

/** Written sequences are reused cyclically when there are more jugglers than sequences. */
function getJugglerSequence<Entry>(
  sequences: Entry[][] | undefined,
  jugglerIndex: number,
): Entry[] | undefined {
  return sequences?.[jugglerIndex % sequences.length];
}

function planFromCoordinates(
  pattern: ParsedPattern,
  preset: BuiltInPreset,
  coordinates: Coordinates,
): LoopPlanResult {
  const loopBeatCount = getLoopBeatCount(pattern, coordinates);
  const message = getLoopLimitMessage(pattern, loopBeatCount);
  if (message !== undefined) {
    return { isValid: false, error: { code: 'limit', message, ranges: [] } };
  }

  const { tosses, jugglerSchedules } = createSchedule(pattern, loopBeatCount);
  const jugglers = jugglerSchedules.map((handSchedules, jugglerIndex) => {
    const bodyEntries = getJugglerSequence(coordinates.body, jugglerIndex) ?? [];
    const body = createBodyTrack(bodyEntries, jugglerIndex, pattern.jugglers);
    const handSource = getJugglerSequence(coordinates.hands, jugglerIndex) ?? preset;
    return { body, hands: planHands(handSchedules, handSource, body, loopBeatCount) };
  });
  const endpoints = computeTossEndpoints(jugglers, tosses.length);
  const { beatsPerSecond, flights, replacedHyperforceHeights } = createFlights(tosses, endpoints);
  const loopDuration = loopBeatCount / beatsPerSecond;

  return {
    isValid: true,
    loop: { beatsPerSecond, loopBeatCount, loopDuration, flights, jugglers },
    warnings: listWarnings(pattern.jugglers, coordinates, replacedHyperforceHeights),
  };
}

/** The first stage of `buildTimeline`, and the only one that can reject its input. */
export function planLoop(pattern: ParsedPattern, movement: Movement): LoopPlanResult {
  if (movement.handPreset !== 'custom') {
    return planFromCoordinates(pattern, movement.handPreset, {});
  }
  // Coordinates that have only a body use normal hands.
  const analysis = parseCoordinates(movement.customHands ?? '');
  return analysis.isValid ? planFromCoordinates(pattern, 'normal', analysis.coordinates) : analysis;
}
