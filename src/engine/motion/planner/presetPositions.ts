// Where the presets throw, catch and rest, in body space. The points keep flights apart by giving
// each class of throw its own vertical plane.

import type { HandPreset } from '../../../types/trick';
import { clampNumber } from '../../math/scalar';
import type { Vector3 } from '../../math/vector';
import { isPass } from '../../notation/throwKinds';
import type { Hand } from '../../notation/types';
import { getSideSign } from '../bodySpace';
import { DWELL_BEATS, HAND_REST_HEIGHT } from '../dimensions';
import type { Toss } from './createSchedule';
import { OPPOSITE_EVENT_KIND, type EventKind } from './waypoints';

export type BuiltInPreset = Exclude<HandPreset, 'custom'>;

/** Distances from the centre line, from the spine and from the hands' rest height. */
interface PresetPoint {
  outward: number;
  depth: number;
  lift: number;
}

type PointPair = Record<EventKind, PresetPoint>;

function createPointPair(throwOutward: number, catchOutward: number, depth: number): PointPair {
  return {
    throw: { outward: throwOutward, depth, lift: 0 },
    catch: { outward: catchOutward, depth, lift: 0 },
  };
}

const CROSSING = createPointPair(0.07, 0.36, 0.27);
const SAME_HAND = createPointPair(0.07, 0.36, 0.195);
/** A crossing 1 or 2 is too low to clear the other hand's carry, so it goes straight across. */
const HAND_ACROSS = createPointPair(0.18, 0.18, 0.27);
// A bounce falls back past the hands, so it is thrown clear of the forearms: between them when it
// crosses, and in front of them when it does not.
const CROSSING_BOUNCE = createPointPair(0.28, 0.2, 0.27);
const SAME_HAND_BOUNCE = createPointPair(0.14, 0.36, 0.34);
const PASS: PointPair = {
  throw: { outward: 0.08, depth: 0.33, lift: 0.04 },
  catch: { outward: 0.38, depth: 0.33, lift: 0.16 },
};
const ONCOMING_PASS: PointPair = {
  throw: { ...PASS.throw, outward: 0.23 },
  catch: { ...PASS.catch, outward: 0.23 },
};
const MULTIPLEX_OUTWARD_SHIFT = 0.04;

const MIN_HIGH_THROW_HEIGHT = 9;
/** A high crossing rises through the arcs of lower ones, so it starts in front of their plane. */
const HIGH_CROSSING_THROW_DEPTH = 0.345;
/** The horizontal distance to keep between a hand's successive throws, which meet at the apex. */
const MIN_APEX_SPACING = 0.075;
const BEATS_BETWEEN_THROWS = 2;
const MAX_CATCH_OUTWARD = 0.52;

// The right hand throws under the left arm, and the left hand reaches over the right to catch.
const WINDMILL: Record<Hand, PointPair> = {
  R: {
    throw: { outward: -0.23, depth: 0.31, lift: 0.09 },
    catch: { outward: 0.28, depth: 0.2, lift: 0.05 },
  },
  L: {
    throw: { outward: 0.22, depth: 0.23, lift: 0.09 },
    catch: { outward: -0.2, depth: 0.35, lift: 0.2 },
  },
};

const REST_OUTWARD = 0.22;
export const REST_DEPTH = 0.25;
/** How far two mirror-image flights each move from their common plane, so that they do not meet. */
const MIRROR_OFFSET = 0.04;

export function getRestPosition(hand: Hand): Vector3 {
  return { x: getSideSign(hand) * REST_OUTWARD, y: REST_DEPTH, z: HAND_REST_HEIGHT };
}

/** Synchronous crossings and crossing bounces fly further out from the right hand than the left. */
export function getMirrorDepthOffset(toss: Toss): number {
  const isCrossing = !isPass(toss) && toss.fromHand !== toss.toHand;
  return isCrossing && (toss.isSynchronous || toss.bounces > 0)
    ? getSideSign(toss.fromHand) * MIRROR_OFFSET
    : 0;
}

/** A longer flight moves less sideways in each beat, so it has to be caught further out. */
function createHighThrowPoints(height: number, isCrossing: boolean): PointPair {
  const points = isCrossing ? CROSSING : SAME_HAND;
  const minWidth = (MIN_APEX_SPACING * (height - DWELL_BEATS)) / BEATS_BETWEEN_THROWS;
  const minOutward = minWidth + (isCrossing ? -points.throw.outward : points.throw.outward);
  return {
    throw: isCrossing ? { ...points.throw, depth: HIGH_CROSSING_THROW_DEPTH } : points.throw,
    catch: {
      ...points.catch,
      outward: clampNumber(minOutward, points.catch.outward, MAX_CATCH_OUTWARD),
    },
  };
}

function getNormalPoints(toss: Toss): PointPair {
  if (isPass(toss)) {
    return toss.hasOncomingPass ? ONCOMING_PASS : PASS;
  }
  const isCrossing = toss.fromHand !== toss.toHand;
  if (toss.bounces > 0) {
    return isCrossing ? CROSSING_BOUNCE : SAME_HAND_BOUNCE;
  }
  if (toss.height >= MIN_HIGH_THROW_HEIGHT) {
    return createHighThrowPoints(toss.height, isCrossing);
  }
  if (!isCrossing) {
    return SAME_HAND;
  }
  return toss.height <= 2 ? HAND_ACROSS : CROSSING;
}

/** Returns the position in body space at which `toss` is thrown or caught. */
export function getPresetPosition(
  preset: BuiltInPreset,
  toss: Toss,
  kind: EventKind,
  isMultiplex: boolean,
): Vector3 {
  const hand = kind === 'throw' ? toss.fromHand : toss.toHand;
  if (preset === 'windmill' && !isPass(toss)) {
    const { outward, depth, lift } = WINDMILL[hand][kind];
    return { x: getSideSign(hand) * outward, y: depth, z: HAND_REST_HEIGHT + lift };
  }

  const points = getNormalPoints(toss);
  const { lift } = points[kind];
  const { outward, depth } = points[preset === 'reverse' ? OPPOSITE_EVENT_KIND[kind] : kind];
  // Two passes that would meet head-on fly in parallel lanes, each on its thrower's right.
  const laneShift = toss.hasOncomingPass ? (kind === 'throw' ? MIRROR_OFFSET : -MIRROR_OFFSET) : 0;
  return {
    x: getSideSign(hand) * (outward + (isMultiplex ? MULTIPLEX_OUTWARD_SHIFT : 0)) + laneShift,
    y: depth + getMirrorDepthOffset(toss),
    z: HAND_REST_HEIGHT + lift,
  };
}
