// Reads a timeline at any finite time. Every function here is pure and runs in the frame worklet.

import { addVectors, type Vector3 } from '../math/vector';
import type { Hand } from '../notation/types';
import { getSideSign, toBodySpace, toWorldSpace } from './bodySpace';
import { HIP_HEIGHT, SHOULDER_HEIGHT } from './dimensions';
import type { BodyPlacement, JugglerPose, Pose } from './poseTypes';
import { sampleBodyTrack } from './sampleBody';
import { sampleFlightPosition } from './sampleFlight';
import { findSpan, sampleSegment, sampleSpline, wrapTime } from './sampleSpline';
import { solveArm } from './solveArm';
import type { PropPhase, Timeline } from './timelineTypes';

const TORSO_LENGTH = SHOULDER_HEIGHT - HIP_HEIGHT;

export function sampleBodyPlacement(
  timeline: Timeline,
  jugglerIndex: number,
  timeSeconds: number,
): BodyPlacement {
  'worklet';
  return sampleBodyTrack(
    timeline.jugglers[jugglerIndex].body,
    timeSeconds * timeline.beatsPerSecond,
  );
}

export function sampleHandPosition(
  timeline: Timeline,
  jugglerIndex: number,
  hand: Hand,
  timeSeconds: number,
): Vector3 {
  'worklet';
  return toWorldSpace(
    sampleBodyPlacement(timeline, jugglerIndex, timeSeconds),
    sampleSpline(timeline.jugglers[jugglerIndex].handPaths[hand], timeSeconds),
  );
}

/** Returns the phase that a prop is in at `timeSeconds`, and that time wrapped into its orbit. */
export function findPropPhase(
  timeline: Timeline,
  propIndex: number,
  timeSeconds: number,
): { phase: PropPhase; orbitTime: number } {
  'worklet';
  const { orbitIndex, timeOffset } = timeline.props[propIndex];
  const { period, phases } = timeline.orbits[orbitIndex];
  const orbitTime = wrapTime(timeSeconds + timeOffset, phases[0].startTime, period);
  return { phase: findSpan(phases, orbitTime), orbitTime };
}

export function samplePropPosition(
  timeline: Timeline,
  propIndex: number,
  timeSeconds: number,
): Vector3 {
  'worklet';
  const { phase, orbitTime } = findPropPhase(timeline, propIndex, timeSeconds);
  if (phase.kind === 'flight') {
    return sampleFlightPosition(timeline.flights[phase.flightIndex], orbitTime - phase.startTime);
  }
  const { jugglerIndex, hand, offset } = phase;
  const handPosition = sampleSpline(timeline.jugglers[jugglerIndex].handPaths[hand], orbitTime);
  return toWorldSpace(
    sampleBodyPlacement(timeline, jugglerIndex, orbitTime),
    offset === null ? handPosition : addVectors(handPosition, sampleSegment(offset, orbitTime)),
  );
}

function sampleJugglerPose(
  timeline: Timeline,
  jugglerIndex: number,
  timeSeconds: number,
): JugglerPose {
  'worklet';
  const { handPaths, posture } = timeline.jugglers[jugglerIndex];
  const body = sampleBodyPlacement(timeline, jugglerIndex, timeSeconds);
  const leftHand = toWorldSpace(body, sampleSpline(handPaths.L, timeSeconds));
  const rightHand = toWorldSpace(body, sampleSpline(handPaths.R, timeSeconds));

  const { x, y, z: twist } = sampleSpline(posture, timeSeconds);
  const z = HIP_HEIGHT + Math.sqrt(TORSO_LENGTH * TORSO_LENGTH - x * x - y * y);
  const chest = { position: toWorldSpace(body, { x, y, z }), angle: body.angle + twist };
  const tilt = x / TORSO_LENGTH;
  const leftArm = solveArm(toBodySpace(chest, leftHand), getSideSign('L'), tilt);
  const rightArm = solveArm(toBodySpace(chest, rightHand), getSideSign('R'), tilt);
  return {
    body,
    leftHand,
    rightHand,
    leftElbow: toWorldSpace(chest, leftArm.elbow),
    rightElbow: toWorldSpace(chest, rightArm.elbow),
    leftShoulder: toWorldSpace(chest, leftArm.shoulder),
    rightShoulder: toWorldSpace(chest, rightArm.shoulder),
  };
}

export function samplePose(timeline: Timeline, timeSeconds: number): Pose {
  'worklet';
  const propPositions: Vector3[] = [];
  for (let propIndex = 0; propIndex < timeline.propCount; propIndex++) {
    propPositions.push(samplePropPosition(timeline, propIndex, timeSeconds));
  }
  const jugglerPoses: JugglerPose[] = [];
  for (let jugglerIndex = 0; jugglerIndex < timeline.jugglerCount; jugglerIndex++) {
    jugglerPoses.push(sampleJugglerPose(timeline, jugglerIndex, timeSeconds));
  }
  return { propPositions, jugglerPoses };
}
