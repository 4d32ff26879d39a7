import type { Movement } from '../../types/trick';
import type { Coordinates, HandPoint } from '../notation/coordinateTypes';
import { formatLimit, MAX_LOOP_BEAT_COUNT, MAX_LOOP_THROW_COUNT } from '../notation/limits';
import { parseCoordinates } from '../notation/parseCoordinates';
import type { Hand, ParsedPattern, SiteswapError } from '../notation/types';
import { createBodyTrack } from './createBodyTrack';
import { createFlights } from './createFlights';
import { planHands, type HandPlan } from './planHands';
import type { BuiltInPreset } from './presetPositions';
import { createSchedule, getLoopBeatCount, type Toss } from './schedule';
import { computeTossEndpoints, type TossEndpoints } from './slots';
import type { Flight } from './timelineTypes';

/** From the hands' rest position. A raised hand is about this far from it. */
const MAX_REACHABLE_CENTIMETRES = 120;

/** The tempo and the flights of one loop, with the points that the hands must pass through. */
export interface LoopPlan {
  beatsPerSecond: number;
  loopBeatCount: number;
  loopDuration: number;
  flights: Flight[];
  /** In the order of `flights`. */
  endpoints: TossEndpoints[];
  jugglers: Record<Hand, HandPlan>[];
}

export type LoopPlanResult =
  { isValid: true; loop: LoopPlan; warnings: string[] } | { isValid: false; error: SiteswapError };

/** Returns the juggler's sequence. Written sequences are reused cyclically. */
function getSequence<Entry>(
  sequences: Entry[][] | undefined,
  jugglerIndex: number,
): Entry[] | undefined {
  return sequences?.[jugglerIndex % sequences.length];
}

function isOutOfReach(point: HandPoint | null): boolean {
  return point !== null && Math.hypot(point.x, point.y, point.z) > MAX_REACHABLE_CENTIMETRES;
}

function getWarnings(
  pattern: ParsedPattern,
  { hands = [], body }: Coordinates,
  forcedTosses: Toss[],
): string[] {
  const warnings = Array.from(
    new Set(forcedTosses.map(({ height }) => height)),
    height =>
      `The hyperforce ${height} is shown as a force bounce, because no tempo suits both it and the other bounces.`,
  );
  if (body !== undefined && body.length < pattern.jugglers) {
    warnings.push(
      'Some jugglers stand in the same place. Give each their own body path, separated by |.',
    );
  }
  if (hands.flat().some(({ points }) => points.some(isOutOfReach))) {
    warnings.push('Some points are out of reach, so the arms stretch. The unit is the centimetre.');
  }
  return warnings;
}

/** The time to build a timeline grows with its throws, so they are limited as well as its beats. */
function getLoopLimitMessage(pattern: ParsedPattern, loopBeatCount: number): string | undefined {
  if (loopBeatCount > MAX_LOOP_BEAT_COUNT) {
    return `The pattern, hands and body must repeat together within ${formatLimit(MAX_LOOP_BEAT_COUNT)} beats.`;
  }
  const periodThrowCount = pattern.beats.reduce((count, throws) => count + throws.length, 0);
  if (periodThrowCount * (loopBeatCount / pattern.period) > MAX_LOOP_THROW_COUNT) {
    return `The animation must repeat within ${formatLimit(MAX_LOOP_THROW_COUNT)} throws and holds.`;
  }
  return undefined;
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

  // Positions depend only on beats, so they come before the tempo, which depends on them.
  const schedule = createSchedule(pattern, loopBeatCount);
  const jugglers = schedule.jugglers.map((handSchedules, jugglerIndex) => {
    const bodyEntries = getSequence(coordinates.body, jugglerIndex) ?? [];
    const body = createBodyTrack(bodyEntries, jugglerIndex, pattern.jugglers);
    const handSource = getSequence(coordinates.hands, jugglerIndex) ?? preset;
    return planHands(handSchedules, handSource, body, loopBeatCount);
  });
  const endpoints = computeTossEndpoints(jugglers.flatMap(({ R, L }) => [R, L]));
  const { beatsPerSecond, flights, forcedTosses } = createFlights(schedule.tosses, endpoints);
  const loopDuration = loopBeatCount / beatsPerSecond;

  return {
    isValid: true,
    loop: { beatsPerSecond, loopBeatCount, loopDuration, flights, endpoints, jugglers },
    warnings: getWarnings(pattern, coordinates, forcedTosses),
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
