// Checks the invariants of docs/motion.md by sampling a timeline. Each function returns a
// description of every violation, so a test expects an empty array.

import type { AnimatedTrick } from '../../src/engine/analyzeTrick';
import { getDistance, getLength, getMeanVector, type Vector3 } from '../../src/engine/math/vector';
import { FOREARM_LENGTH, PROP_RADIUS, UPPER_ARM_LENGTH } from '../../src/engine/motion/dimensions';
import { sampleFlightPosition } from '../../src/engine/motion/sampleFlight';
import {
  sampleHandPosition,
  samplePose,
  samplePropPosition,
} from '../../src/engine/motion/samplePose';
import type { Flight, Timeline } from '../../src/engine/motion/timelineTypes';
import { HANDS } from '../../src/engine/notation/hands';
import type { TrickPattern } from '../../src/types/trick';
import { buildTrick, listLoopTimes, measureVelocity, type PositionSampler } from './motionHelpers';

const POSITION_TOLERANCE = 1e-6;
const SAMPLES_PER_BEAT = 12;
const MAX_REPORTED_VIOLATION_COUNT = 5;

function describeTime(timeline: Timeline, timeSeconds: number): string {
  return `beat ${(timeSeconds * timeline.beatsPerSecond).toFixed(3)}`;
}

function areVelocitiesEqual(first: Vector3, second: Vector3): boolean {
  return getDistance(first, second) <= 0.01 * (1 + getLength(first));
}

/** A jump in position shows as a huge velocity on one side, so this covers positions too. */
function isC1At(sample: PositionSampler, timeSeconds: number): boolean {
  return areVelocitiesEqual(
    measureVelocity(sample, timeSeconds, 'before'),
    measureVelocity(sample, timeSeconds, 'after'),
  );
}

function createPropSamplers(timeline: Timeline): PositionSampler[] {
  return timeline.props.map(
    (_, propIndex) => time => samplePropPosition(timeline, propIndex, time),
  );
}

/** Invariants 1 and 5: checked at every half beat, every knot and both ends of the loop. */
function findDiscontinuities(timeline: Timeline): string[] {
  const violations: string[] = [];
  const eventTimes = [...listLoopTimes(timeline, 2), timeline.loopDuration];
  timeline.jugglers.forEach(({ handPaths }, jugglerIndex) => {
    for (const hand of HANDS) {
      const knotTimes = handPaths[hand].segments.map(({ startTime }) => startTime);
      for (const time of new Set([...eventTimes, ...knotTimes])) {
        if (
          !isC1At(sampleTime => sampleHandPosition(timeline, jugglerIndex, hand, sampleTime), time)
        ) {
          violations.push(
            `Hand ${jugglerIndex}${hand} is not C1 at ${describeTime(timeline, time)}`,
          );
        }
      }
    }
  });
  createPropSamplers(timeline).forEach((sample, propIndex) => {
    for (const time of eventTimes) {
      const isBouncing = sample(time).z < PROP_RADIUS + 1e-4;
      if (!isBouncing && !isC1At(sample, time)) {
        violations.push(`Prop ${propIndex} is not C1 at ${describeTime(timeline, time)}`);
      }
    }
  });
  return violations;
}

/** Returns the sampler of the prop that leaves on `flight`, or `undefined` when none does. */
function findFlyingProp(
  propSamplers: PositionSampler[],
  flight: Flight,
): PositionSampler | undefined {
  return propSamplers.find(sample =>
    [0, flight.duration / 3].every(
      elapsed =>
        getDistance(sample(flight.throwTime + elapsed), sampleFlightPosition(flight, elapsed)) <
        POSITION_TOLERANCE,
    ),
  );
}

/** Invariant 2: at each event the hand has the mean position and velocity of the event's props. */
function findHandMismatches(timeline: Timeline): string[] {
  const propSamplers = createPropSamplers(timeline);
  const events = new Map<
    string,
    { sampleHand: PositionSampler; time: number; states: Vector3[][] }
  >();
  for (const flight of timeline.flights) {
    const sampleProp = findFlyingProp(propSamplers, flight);
    if (sampleProp === undefined) {
      return [`No prop makes the throw at ${describeTime(timeline, flight.throwTime)}`];
    }
    for (const [jugglerIndex, hand, time] of [
      [flight.fromJuggler, flight.fromHand, flight.throwTime],
      [flight.toJuggler, flight.toHand, flight.throwTime + flight.duration],
    ] as const) {
      const halfBeat =
        Math.round(2 * time * timeline.beatsPerSecond) % (2 * timeline.loopBeatCount);
      const name = `Hand ${jugglerIndex}${hand} at beat ${halfBeat / 2}`;
      const event = events.get(name) ?? {
        sampleHand: sampleTime => sampleHandPosition(timeline, jugglerIndex, hand, sampleTime),
        time,
        states: [],
      };
      event.states.push([sampleProp(time), measureVelocity(sampleProp, time)]);
      events.set(name, event);
    }
  }
  return [...events]
    .filter(([, { sampleHand, time, states }]) => {
      const position = getMeanVector(states.map(state => state[0]));
      const velocity = getMeanVector(states.map(state => state[1]));
      const isMatched =
        getDistance(sampleHand(time), position) < POSITION_TOLERANCE &&
        areVelocitiesEqual(measureVelocity(sampleHand, time), velocity);
      return !isMatched;
    })
    .map(([name]) => `${name} differs from its props in position or velocity`);
}

/** The timeline has the pattern's props, and one flight for each written throw that leaves a hand. */
function findScheduleMismatches({ pattern, timeline }: AnimatedTrick): string[] {
  const expectedFlights: string[] = [];
  for (let beat = 0; beat < timeline.loopBeatCount; beat++) {
    const isSwapped = pattern.swapsHandsOnRepeat && Math.floor(beat / pattern.period) % 2 === 1;
    for (const writtenThrow of pattern.beats[beat % pattern.period]) {
      if (writtenThrow.height > 0 && !writtenThrow.isHeld) {
        const hands = [writtenThrow.fromHand, writtenThrow.toHand].map(
          hand => (hand === 'R') !== isSwapped,
        );
        const beats = [beat, writtenThrow.height - 0.5].map(value => value.toFixed(4));
        expectedFlights.push(
          [
            beats,
            writtenThrow.fromJuggler,
            writtenThrow.toJuggler,
            hands,
            writtenThrow.bounces,
          ].join(),
        );
      }
    }
  }
  const actualFlights = timeline.flights.map(flight => {
    const hands = [flight.fromHand, flight.toHand].map(hand => hand === 'R');
    const beats = [flight.throwTime, flight.duration].map(seconds =>
      (seconds * timeline.beatsPerSecond).toFixed(4),
    );
    return [beats, flight.fromJuggler, flight.toJuggler, hands, flight.arcs.length - 1].join();
  });
  return [
    ...(timeline.propCount === pattern.balls ? [] : [`propCount is ${timeline.propCount}`]),
    ...(actualFlights.join(' ') === expectedFlights.join(' ')
      ? []
      : ['Flights differ from throws']),
  ];
}

/** Invariant 4: no prop is below the floor, and each arc after the first starts on it. */
function findFloorViolations(timeline: Timeline): string[] {
  const violations: string[] = [];
  const propSamplers = createPropSamplers(timeline);
  for (const time of listLoopTimes(timeline, SAMPLES_PER_BEAT)) {
    if (!propSamplers.every(sample => sample(time).z >= PROP_RADIUS - POSITION_TOLERANCE)) {
      violations.push(`A prop is below the floor at ${describeTime(timeline, time)}`);
    }
  }
  for (const flight of timeline.flights) {
    for (const arc of flight.arcs.slice(1)) {
      const time = flight.throwTime + arc.startTime;
      if (
        !propSamplers.some(sample => Math.abs(sample(time).z - PROP_RADIUS) < POSITION_TOLERANCE)
      ) {
        violations.push(`No prop touches the floor at ${describeTime(timeline, time)}`);
      }
    }
  }
  return violations;
}

/** Invariant 3: arm segments keep their lengths. With `canStretch` they only have to be finite. */
function findArmViolations(timeline: Timeline, canStretch: boolean): string[] {
  const tolerance = canStretch ? Infinity : POSITION_TOLERANCE;
  return listLoopTimes(timeline, SAMPLES_PER_BEAT).flatMap(time =>
    samplePose(timeline, time)
      .jugglerPoses.flatMap(pose => [
        getDistance(pose.leftShoulder, pose.leftElbow) - UPPER_ARM_LENGTH,
        getDistance(pose.rightShoulder, pose.rightElbow) - UPPER_ARM_LENGTH,
        getDistance(pose.leftElbow, pose.leftHand) - FOREARM_LENGTH,
        getDistance(pose.rightElbow, pose.rightHand) - FOREARM_LENGTH,
      ])
      .filter(lengthError => !(Math.abs(lengthError) < tolerance))
      .map(
        lengthError =>
          `An arm segment is off by ${lengthError} m at ${describeTime(timeline, time)}`,
      ),
  );
}

/** Returns the first few violations of the invariants that hold for every trick. */
export function findMotionViolations(trick: TrickPattern): string[] {
  const builtTrick = buildTrick(trick);
  const { timeline } = builtTrick;
  return [
    ...findScheduleMismatches(builtTrick),
    ...findDiscontinuities(timeline),
    ...findHandMismatches(timeline),
    ...findFloorViolations(timeline),
    ...findArmViolations(timeline, trick.handPreset === 'custom'),
  ].slice(0, MAX_REPORTED_VIOLATION_COUNT);
}
