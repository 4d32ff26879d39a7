import {
  getDistance,
  getMeanVector,
  interpolatePoint,
  type Vector3,
} from '../../../src/engine/math/vector';
import { toBodySpace } from '../../../src/engine/motion/bodySpace';
import { TORSO_HALF_DEPTH, TORSO_HALF_WIDTH } from '../../../src/engine/motion/dimensions';
import type { JugglerPose } from '../../../src/engine/motion/poseTypes';
import { samplePose } from '../../../src/engine/motion/samplePose';
import type { Timeline } from '../../../src/engine/motion/timelineTypes';
import {
  BUILT_IN_PRESETS,
  MILLS_MESS,
  buildCustomTimeline,
  buildPresetTimeline,
  listLoopTimes,
} from '../../support/motionHelpers';
import { CUSTOM_TRICKS } from './namedTricks';

const PRESET_TIMELINES = ['3', '4', '441', '(4x,4x)', '[54]24', '5BHF', '<3p 3|3p 3>'].flatMap(
  siteswap =>
    BUILT_IN_PRESETS.map(
      preset =>
        [`${siteswap} with ${preset} hands`, buildPresetTimeline(siteswap, preset)] as const,
    ),
);
const CUSTOM_TIMELINES = CUSTOM_TRICKS.map(
  ([name, siteswap, customHands]) => [name, buildCustomTimeline(siteswap, customHands)] as const,
);

function listPoses(timeline: Timeline, samplesPerBeat: number): JugglerPose[] {
  return listLoopTimes(timeline, samplesPerBeat).map(
    time => samplePose(timeline, time).jugglerPoses[0],
  );
}

function listSegmentPoints(start: Vector3, end: Vector3, intervalCount: number): Vector3[] {
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    interpolatePoint(start, end, index / intervalCount),
  );
}

function getShoulderTwist({ leftShoulder, rightShoulder }: JugglerPose): number {
  return Math.atan2(rightShoulder.y - leftShoulder.y, rightShoulder.x - leftShoulder.x);
}

/** Returns the distance of `point` from the torso's axis in units of its elliptical cross-section. */
function getTorsoRadius(pose: JugglerPose, point: Vector3): number {
  const position = getMeanVector([pose.leftShoulder, pose.rightShoulder]);
  const { x, y } = toBodySpace({ position, angle: getShoulderTwist(pose) }, point);
  return Math.hypot(x / TORSO_HALF_WIDTH, y / TORSO_HALF_DEPTH);
}

test.each([...PRESET_TIMELINES, ...CUSTOM_TIMELINES])(
  'the elbows move continuously in %s',
  (_, timeline) => {
    const poses = listPoses(timeline, 100);
    const excessSteps = poses.slice(1).flatMap((pose, index) =>
      (['left', 'right'] as const).map(side => {
        const elbowStep = getDistance(pose[`${side}Elbow`], poses[index][`${side}Elbow`]);
        return elbowStep - 2 * getDistance(pose[`${side}Hand`], poses[index][`${side}Hand`]);
      }),
    );
    expect(Math.max(...excessSteps)).toBeLessThan(0.005);
  },
);

test.each([...PRESET_TIMELINES, ['Mills Mess', buildCustomTimeline('3', MILLS_MESS)] as const])(
  'the arms stay outside the torso in %s',
  (_, timeline) => {
    const radii = listPoses(timeline, 20).flatMap(pose =>
      (['left', 'right'] as const).flatMap(side => {
        const elbow = pose[`${side}Elbow`];
        return [pose[`${side}Shoulder`], pose[`${side}Hand`]].flatMap(end =>
          listSegmentPoints(elbow, end, 4).map(point => getTorsoRadius(pose, point)),
        );
      }),
    );
    expect(Math.min(...radii)).toBeGreaterThan(1);
  },
);

test.each([MILLS_MESS, '(-30)(2.5).(30)(-2.5).(-30)(0).', '(-20)(-10).', '(-10)(-30).'])(
  'the axes of forearms that cross at equal heights stay 4 cm apart with %s',
  customHands => {
    const distances = listPoses(buildCustomTimeline('3', customHands), 12).flatMap(pose => {
      const rightPoints = listSegmentPoints(pose.rightElbow, pose.rightHand, 10);
      return listSegmentPoints(pose.leftElbow, pose.leftHand, 10).flatMap(leftPoint =>
        rightPoints.map(rightPoint => getDistance(leftPoint, rightPoint)),
      );
    });
    expect(Math.min(...distances)).toBeGreaterThan(0.04);
  },
);

test('at rest the elbows are below and outside the shoulders', () => {
  const [pose] = listPoses(buildPresetTimeline('2'), 1);
  expect(pose.rightElbow.z).toBeLessThan(pose.rightShoulder.z - 0.2);
  expect(pose.rightElbow.x).toBeGreaterThan(pose.rightShoulder.x);
  expect(pose.leftElbow.x).toBeLessThan(pose.leftShoulder.x);
});

test('at rest the shoulders are at (±0.19, 0, 1.40)', () => {
  const [{ leftShoulder, rightShoulder }] = listPoses(buildPresetTimeline('2'), 1);
  expect(getDistance(leftShoulder, { x: -0.19, y: 0, z: 1.4 })).toBeCloseTo(0, 6);
  expect(getDistance(rightShoulder, { x: 0.19, y: 0, z: 1.4 })).toBeCloseTo(0, 6);
});

describe('with both hands to the left', () => {
  const [pose] = listPoses(buildCustomTimeline('2', '(-10,20)(-10,20).(40,20)(40,20).'), 1);

  test('the shoulders turn anticlockwise', () => {
    expect(getShoulderTwist(pose)).toBeGreaterThan(0.2);
  });

  test('the torso leans left', () => {
    expect(getMeanVector([pose.leftShoulder, pose.rightShoulder]).x).toBeLessThan(-0.03);
  });
});

test.each(BUILT_IN_PRESETS)('the shoulders turn during 3 with %s hands', preset => {
  const twists = listPoses(buildPresetTimeline('3', preset), 10).map(getShoulderTwist);
  expect(Math.max(...twists) - Math.min(...twists)).toBeGreaterThan(0.03);
});

test('an arm stretches to a hand beyond reach', () => {
  const [{ rightShoulder, rightElbow, rightHand }] = listPoses(
    buildCustomTimeline('3', '(150)(170).'),
    1,
  );
  const armLength = getDistance(rightShoulder, rightElbow) + getDistance(rightElbow, rightHand);
  expect(armLength / getDistance(rightShoulder, rightHand)).toBeCloseTo(1, 1);
});

test('a hand on its own shoulder still has a finite elbow', () => {
  const [{ rightElbow }] = listPoses(buildCustomTimeline('2', '(19,40,-25)(19,40,-25).'), 1);
  expect(Object.values(rightElbow).every(Number.isFinite)).toBe(true);
});
