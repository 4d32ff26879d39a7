// Forearms slope down from the elbows, so where two of them cross, the one whose hand is further
// forward is on top. Each interval of crossed arms therefore moves the upper hand forward and the
// lower hand back, and limits how far each overshoots toward the other. The written x and z are
// kept.

import { getSmoothstep } from '../../math/scalar';
import { addScaledVector, subtractVectors, type Vector3 } from '../../math/vector';
import { OPPOSITE_HAND } from '../../notation/hands';
import type { Hand } from '../../notation/types';
import { findSpan, wrapTime } from '../sampleSpline';
import { REST_DEPTH } from './presetPositions';
import type { Waypoint } from './waypoints';

/** The right hand's x minus the left's, at which separation starts and at which it is complete. */
const CROSSING_START_GAP = 0.06;
const CROSSING_FULL_GAP = -0.06;
const UPPER_HAND_DEPTH_SHIFT = 0.06;
const LOWER_HAND_DEPTH_SHIFT = -0.03;
/**
 * Hands at equal heights have only depth to separate their forearms, so each moves this much more.
 */
const LEVEL_HANDS_EXTRA_SHIFT = 0.05;
/** The mean height difference from which there is no extra shift. */
const UNLEVEL_HEIGHT_DIFFERENCE = 0.08;
/**
 * A mean height difference below this leaves the choice of the upper arm to the order of throws.
 */
const MIN_DECISIVE_HEIGHT_DIFFERENCE = 0.02;
/** Hands that are written this far apart in depth, or in height, need no separation. */
const SEPARATED_DEPTH_DIFFERENCE = UPPER_HAND_DEPTH_SHIFT - LOWER_HAND_DEPTH_SHIFT;
const SEPARATED_HEIGHT_DIFFERENCE = 0.4;
/** The height difference that an overshoot must leave between crossed hands. */
const FOREARM_CLEARANCE = 0.16;
const MIN_VERTICAL_CLEARANCE = 0.04;

/** A waypoint of one hand, compared with the other hand on the same beat. */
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

function listCrossingSamples(
  hand: Hand,
  waypoints: Record<Hand, Waypoint[]>,
  loopBeatCount: number,
): CrossingSample[] {
  const interpolateOtherHand = createInterpolator(waypoints[OPPOSITE_HAND[hand]], loopBeatCount);
  return waypoints[hand].map(waypoint => {
    const { beat, position } = waypoint;
    const otherPosition = interpolateOtherHand(beat);
    const gap =
      hand === 'R'
        ? subtractVectors(position, otherPosition)
        : subtractVectors(otherPosition, position);
    return { hand, waypoint, loopBeat: beat % loopBeatCount, gap };
  });
}

/** Groups the samples into maximal cyclic runs in which the arms are crossed. */
function findCrossings(samples: CrossingSample[]): CrossingSample[][] {
  const uncrossedIndex = samples.findIndex(({ gap }) => gap.x >= CROSSING_START_GAP);
  const crossings: CrossingSample[][] = [];
  let crossing: CrossingSample[] = [];
  for (let offset = 1; offset <= samples.length; offset++) {
    const sample = samples[(uncrossedIndex + offset) % samples.length];
    if (sample.gap.x < CROSSING_START_GAP) {
      crossing.push(sample);
    } else if (crossing.length > 0) {
      crossings.push(crossing);
      crossing = [];
    }
  }
  return crossing.length > 0 ? [...crossings, crossing] : crossings;
}

/**
 * The higher hand is on top. At equal heights, the first throw is made from under the other arm.
 */
function chooseUpperHand(crossing: CrossingSample[], heightDifference: number): Hand {
  if (Math.abs(heightDifference) >= MIN_DECISIVE_HEIGHT_DIFFERENCE) {
    return heightDifference > 0 ? 'R' : 'L';
  }
  const firstThrow = crossing.find(({ waypoint }) => waypoint.event?.kind === 'throw');
  return firstThrow?.hand === 'L' ? 'R' : 'L';
}

/** From 0 to 1. It is 0 for hands that are uncrossed, written far apart, or behind the back. */
function getSeparationWeight({ gap, waypoint }: CrossingSample): number {
  return (
    getSmoothstep(gap.x, CROSSING_START_GAP, CROSSING_FULL_GAP) *
    getSmoothstep(Math.abs(gap.y), 2 * SEPARATED_DEPTH_DIFFERENCE, SEPARATED_DEPTH_DIFFERENCE) *
    getSmoothstep(Math.abs(gap.z), SEPARATED_HEIGHT_DIFFERENCE, SEPARATED_HEIGHT_DIFFERENCE / 2) *
    getSmoothstep(waypoint.position.y, 0, REST_DEPTH / 2)
  );
}

function separateSample(sample: CrossingSample, isUpper: boolean, extraShift: number): void {
  const { waypoint, gap } = sample;
  const weight = getSeparationWeight(sample);
  const { x, y, z } = waypoint.position;
  const shift = isUpper ? UPPER_HAND_DEPTH_SHIFT + extraShift : LOWER_HAND_DEPTH_SHIFT - extraShift;
  waypoint.position = { x, y: y + shift * weight, z };
  const clearance = Math.max(MIN_VERTICAL_CLEARANCE, Math.abs(gap.z) - FOREARM_CLEARANCE) / weight;
  waypoint[isUpper ? 'maxDip' : 'maxRise'] = clearance;
}

function separateCrossing(crossing: CrossingSample[]): void {
  const heightDifference = crossing.reduce((sum, { gap }) => sum + gap.z, 0) / crossing.length;
  const upperHand = chooseUpperHand(crossing, heightDifference);
  const extraShift =
    LEVEL_HANDS_EXTRA_SHIFT *
    getSmoothstep(
      Math.abs(heightDifference),
      UNLEVEL_HEIGHT_DIFFERENCE,
      MIN_DECISIVE_HEIGHT_DIFFERENCE,
    );
  for (const sample of crossing) {
    separateSample(sample, sample.hand === upperHand, extraShift);
  }
}

/** Changes `waypoints` in place, so that crossed arms pass one over the other. */
export function separateCrossedArms(
  waypoints: Record<Hand, Waypoint[]>,
  loopBeatCount: number,
): void {
  const samples = [
    ...listCrossingSamples('R', waypoints, loopBeatCount),
    ...listCrossingSamples('L', waypoints, loopBeatCount),
  ].sort((first, second) => first.loopBeat - second.loopBeat);
  findCrossings(samples).forEach(separateCrossing);
}
