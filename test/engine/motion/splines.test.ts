import { getLength } from '../../../src/engine/math/vector';
import {
  createClampedSegment,
  createHermiteSegment,
  createPeriodicSpline,
} from '../../../src/engine/motion/planner/createSpline';
import {
  sampleHermiteVelocity,
  sampleSegment,
  sampleSpline,
  sampleSplineEvenly,
} from '../../../src/engine/motion/sampleSpline';
import { expectVectorCloseTo, measureVelocity } from '../../support/motionHelpers';

const START = { time: 1, position: { x: 0, y: 0, z: 1 }, velocity: { x: 1, y: 0, z: 6 } };
const END = { time: 3, position: { x: 0.4, y: 0.2, z: 1 }, velocity: { x: -1, y: 0, z: -6 } };

function createLineSpline(values: number[]) {
  const points = values.map((x, time) => ({ time, position: { x, y: 0, z: 0 } }));
  return createPeriodicSpline(points, values.length);
}

const CIRCLE = createPeriodicSpline(
  [0, 1, 2, 3].map(time => {
    const angle = (time * Math.PI) / 2;
    return { time, position: { x: Math.cos(angle), y: Math.sin(angle), z: 0 } };
  }),
  4,
);

test('a Hermite segment passes through the midpoint (p0 + p1)/2 + D·(v0 − v1)/8', () => {
  expectVectorCloseTo(sampleSegment(createHermiteSegment(START, END), 2), { x: 0.7, y: 0.1, z: 4 });
});

test.each([
  ['start', START, 'after'],
  ['end', END, 'before'],
] as const)('a clamped segment has the position and velocity of its %s knot', (_, knot, side) => {
  const segment = { ...createClampedSegment(START, END, 0.08, 0.08), archHeight: 0.04 };
  const sample = (time: number) => sampleSegment(segment, time);
  expectVectorCloseTo(sample(knot.time), knot.position);
  expectVectorCloseTo(measureVelocity(sample, knot.time, side), knot.velocity);
});

test('a clamped segment rises no further than its handle limit', () => {
  const segment = createClampedSegment(START, END, 0.08, 0.08);
  const heights = Array.from(
    { length: 201 },
    (_, index) => sampleSegment(segment, 1 + index / 100).z,
  );
  expect(Math.max(...heights)).toBeLessThanOrEqual(1.08);
});

test('a periodic spline is constant between repeated points', () => {
  expect(sampleSpline(createLineSpline([0, 1, 1, 3]), 1.4).x).toBeCloseTo(1, 9);
});

test('a periodic spline does not overshoot at a reversal', () => {
  const spline = createLineSpline([0, 5, 4.9, 1]);
  const values = Array.from({ length: 400 }, (_, index) => sampleSpline(spline, index / 100).x);
  expect([Math.min(...values), Math.max(...values)]).toEqual([0, 5]);
});

test('a periodic spline through four points of a circle stays within 3% of it', () => {
  expect(getLength(sampleSpline(CIRCLE, 0.5))).toBeGreaterThan(0.97);
});

test('sampleHermiteVelocity is the derivative of sampleSpline', () => {
  const expectedVelocity = measureVelocity(time => sampleSpline(CIRCLE, time), -2.7);
  expectVectorCloseTo(sampleHermiteVelocity(CIRCLE, -2.7), expectedVelocity);
});

test.each([-0.5, 0, 2.25])(
  'sampleSplineEvenly starts at time 0 for a first knot at time %f',
  startTime => {
    const points = [3, 1, 4, 2].map((x, index) => ({
      time: startTime + index,
      position: { x, y: 0, z: 0 },
    }));
    const spline = createPeriodicSpline(points, 4);
    const expectedValues = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5].map(time =>
      expect.closeTo(sampleSpline(spline, time).x, 9),
    );
    expect(sampleSplineEvenly(spline, 8).map(({ x }) => x)).toEqual(expectedValues);
  },
);
