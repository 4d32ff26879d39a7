// Forearms slope down from the elbows, so where two of them cross, the one whose hand is further
// forward is on top. Each interval of crossed arms therefore moves the upper hand forward and the
// lower hand back, and limits how far each swings toward the other. The written x and z are kept.

import type { Hand } from '../notation/types';
import type { Vector3 } from './poseTypes';
import { getSmoothstep } from './scalar';
import { HANDS } from './schedule';
import { findSpan, wrapTime } from './spline';
import { addScaledVector, subtractVectors } from './vector';
import { REST_DEPTH, type Waypoint } from './waypoints';

/** The right hand's x minus the left's, at which separation starts and at which it is complete. */
const CROSSING_START_GAP = 0.06;
const CROSSING_FULL_GAP = -0.06;
const UPPER_HAND_DEPTH_SHIFT = 0.06;
const LOWER_HAND_DEPTH_SHIFT = -0.03;
/** A mean height difference below this leaves the choice of the upper arm to the order of throws. */
const MIN_DECISIVE_HEIGHT_DIFFERENCE = 0.02;
/** Hands that are written this far apart in depth, or in height, need no separation. */
const SEPARATED_DEPTH_DIFFERENCE = UPPER_HAND_DEPTH_SHIFT - LOWER_HAND_DEPTH_SHIFT;
const SEPARATED_HEIGHT_DIFFERENCE = 0.4;
/** The height difference that a scoop or a follow-through must leave between crossed hands. */
const FOREARM_CLEARANCE = 0.16;
const MIN_VERTICAL_CLEARANCE = 0.04;

interface CrossingSample {
  hand: Hand;
  waypoint: Waypoint;
  loopBeat: number;
  /** The right hand's position minus the left's. */
  gap: Vector3;
}

/** Returns a function that interpolates linearly between `waypoints`. */
function createInterpolator(
  waypoints: Waypoint[],
  loopBeatCount: number,
): (beat: number) => Vector3 {
  const spans = waypoints.map(({ beat, position }, index) => {
    const next = waypoints[(index + 1) % waypoints.length];
    const duration = next.beat - beat + (index === waypoints.length - 1 ? loopBeatCount : 0);
    return { startTime: beat, duration, position, chord: subtractVectors(next.position, position) };
  });
  return beat => {
    const wrappedBeat = wrapTime(beat, spans[0].startTime, loopBeatCount);
    const { startTime, duration, position, chord } = findSpan(spans, wrappedBeat);
    return addScaledVector(position, chord, (wrappedBeat - startTime) / duration);
  };
}

/** Groups the samples into maximal cyclic runs in which the arms are crossed. */
function findCrossings(samples: CrossingSample[]): CrossingSample[][] {
  const uncrossedIndex = samples.findIndex(({ gap }) => gap.x >= CROSSING_START_GAP);
  const crossings: CrossingSample[][] = [[]];
  for (let offset = 1; offset <= samples.length; offset++) {
    const sample = samples[(uncrossedIndex + offset) % samples.length];
    if (sample.gap.x < CROSSING_START_GAP) {
      crossings[crossings.length - 1].push(sample);
    } else {
      crossings.push([]);
    }
  }
  return crossings.filter(crossing => crossing.length > 0);
}

/** The higher hand is on top. At equal heights, the first throw is made from under the other arm. */
function chooseUpperHand(crossing: CrossingSample[]): Hand {
  const heightDifference = crossing.reduce((sum, { gap }) => sum + gap.z, 0) / crossing.length;
  if (Math.abs(heightDifference) >= MIN_DECISIVE_HEIGHT_DIFFERENCE) {
    return heightDifference > 0 ? 'R' : 'L';
  }
  const firstThrow = crossing.find(({ waypoint }) => waypoint.event?.kind === 'throw');
  return firstThrow?.hand === 'L' ? 'R' : 'L';
}

function getSeparationWeight({ gap, waypoint }: CrossingSample): number {
  return (
    getSmoothstep(gap.x, CROSSING_START_GAP, CROSSING_FULL_GAP) *
    getSmoothstep(Math.abs(gap.y), 2 * SEPARATED_DEPTH_DIFFERENCE, SEPARATED_DEPTH_DIFFERENCE) *
    getSmoothstep(Math.abs(gap.z), SEPARATED_HEIGHT_DIFFERENCE, SEPARATED_HEIGHT_DIFFERENCE / 2) *
    getSmoothstep(waypoint.position.y, 0, REST_DEPTH / 2)
  );
}

function separateSample(sample: CrossingSample, isUpper: boolean): void {
  const { waypoint, gap } = sample;
  const weight = getSeparationWeight(sample);
  const { x, y, z } = waypoint.position;
  const shift = isUpper ? UPPER_HAND_DEPTH_SHIFT : LOWER_HAND_DEPTH_SHIFT;
  waypoint.position = { x, y: y + shift * weight, z };
  const clearance = Math.max(MIN_VERTICAL_CLEARANCE, Math.abs(gap.z) - FOREARM_CLEARANCE) / weight;
  waypoint[isUpper ? 'maxDip' : 'maxRise'] = clearance;
}

/** Changes `waypoints` in place, so that crossed arms pass one over the other. */
export function separateCrossedArms(
  waypoints: Record<Hand, Waypoint[]>,
  loopBeatCount: number,
): void {
  const interpolateRight = createInterpolator(waypoints.R, loopBeatCount);
  const interpolateLeft = createInterpolator(waypoints.L, loopBeatCount);
  const samples = HANDS.flatMap(hand =>
    waypoints[hand].map(waypoint => ({
      hand,
      waypoint,
      loopBeat: waypoint.beat % loopBeatCount,
      gap: subtractVectors(interpolateRight(waypoint.beat), interpolateLeft(waypoint.beat)),
    })),
  ).sort((first, second) => first.loopBeat - second.loopBeat);

  for (const crossing of findCrossings(samples)) {
    const upperHand = chooseUpperHand(crossing);
    for (const sample of crossing) {
      separateSample(sample, sample.hand === upperHand);
    }
  }
}
