import { getDistance, type Vector3 } from '../../../src/engine/math/vector';
import { sampleBodyPlacement, samplePose } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import { sampleFoot } from '../../../src/engine/scene/figure/gait';
import { createSkeleton } from '../../../src/engine/scene/figure/skeleton';
import {
  buildCustomTimeline,
  buildPresetTimeline,
  listLoopTimes,
} from '../../support/motionHelpers';

const WALK = buildCustomTimeline('3', 'body=(0,0,-80)..........(0,0,80)..........');
const TURN = buildCustomTimeline('3', 'body=(0)......(120)......(240)......');
const PIROUETTE = buildCustomTimeline('3', 'body=(0).....(0)(120).(240).(0).');

function listFootPositions(timeline: Timeline, side: -1 | 1): Vector3[] {
  return listLoopTimes(timeline, 20).map(time => sampleFoot(timeline, 0, side, time).origin);
}

function getHeadDirection(propPosition: Vector3): Vector3 {
  const timeline = buildPresetTimeline('3');
  const [pose] = samplePose(timeline, 0).jugglerPoses;
  return createSkeleton(timeline, 0, 0, pose, [propPosition]).head.forward;
}

test('keeps the feet of a standing juggler still on the floor', () => {
  for (const position of listFootPositions(buildPresetTimeline('531'), 1)) {
    expect(position).toEqual({ x: 0.125, y: 0, z: 0 });
  }
});

describe.each([
  ['walking', WALK],
  ['turning', TURN],
])('a %s juggler', (_, timeline) => {
  const leftPositions = listFootPositions(timeline, -1);
  const rightPositions = listFootPositions(timeline, 1);

  test('lifts each foot', () => {
    expect(Math.max(...leftPositions.map(({ z }) => z))).toBeGreaterThan(0.03);
    expect(Math.max(...rightPositions.map(({ z }) => z))).toBeGreaterThan(0.03);
  });

  test('always has a foot on the floor', () => {
    leftPositions.forEach((left, index) => {
      expect(Math.min(left.z, rightPositions[index].z)).toBeCloseTo(0, 9);
    });
  });

  test('does not slide a planted foot', () => {
    const slides = leftPositions.slice(1).flatMap((position, index) => {
      const previous = leftPositions[index];
      return Math.max(position.z, previous.z) < 1e-9 ? [getDistance(position, previous)] : [];
    });
    expect(slides.length).toBeGreaterThan(leftPositions.length / 2);
    expect(Math.max(...slides)).toBeLessThan(1e-6);
  });

  test('moves a foot without a jump, across the end of the loop too', () => {
    leftPositions.forEach((position, index) => {
      expect(getDistance(position, leftPositions.at(index - 1)!)).toBeLessThan(0.06);
    });
  });
});

test('keeps the right foot on the right of the body through a pirouette', () => {
  for (const time of listLoopTimes(PIROUETTE, 20)) {
    const { angle } = sampleBodyPlacement(PIROUETTE, 0, time);
    const { x, y } = sampleFoot(PIROUETTE, 0, 1, time).origin;
    expect(x * Math.cos(angle) + y * Math.sin(angle)).toBeGreaterThan(0.05);
  }
});

test('raises the head to a high prop', () => {
  expect(getHeadDirection({ x: 0, y: 0.3, z: 3 }).z).toBeGreaterThan(0.4);
});

test('lowers the head to a low prop', () => {
  expect(getHeadDirection({ x: 0, y: 0.3, z: 0.2 }).z).toBeLessThan(-0.1);
});

test('turns the head toward a prop at one side', () => {
  expect(getHeadDirection({ x: 0.6, y: 0.3, z: 1.6 }).x).toBeGreaterThan(0.2);
  expect(getHeadDirection({ x: -0.6, y: 0.3, z: 1.6 }).x).toBeLessThan(-0.2);
});
