import type { Vector3 } from '../../math/vector';
import { HAND_REST_HEIGHT } from '../../motion/dimensions';
import { getApexTime, sampleArcPosition } from '../../motion/sampleFlight';
import { findPropPhase, sampleBodyPlacement, samplePropPosition } from '../../motion/samplePose';
import type { Flight, Timeline } from '../../motion/timelineTypes';

const CARRY_SAMPLES_PER_BEAT = 4;
const MAX_CARRY_SAMPLE_COUNT = 24;
/** A loop with more flights and carries than this is too dense for its carries to be legible. */
const MAX_PHASE_COUNT_WITH_CARRIES = 48;
/** A moving juggler's arcs never coincide, so a whole loop of them would fill the thumbnail. */
const MOVING_BODY_BEAT_COUNT = 5;
const HELD_HEIGHT = 2;

/** A parabola through three points that are equally spaced in time. */
interface ThumbnailArc {
  height: number;
  points: [Vector3, Vector3, Vector3];
}

/** What a thumbnail shows, in world space. */
interface ThumbnailGeometry {
  arcs: ThumbnailArc[];
  /** The paths of held props. */
  carries: Vector3[][];
  /** `height` is that of the prop's current or latest throw. */
  props: { height: number; position: Vector3 }[];
  /** Where each juggler's hands rest. */
  jugglerPositions: Vector3[];
  /** The highest and lowest points of the arcs, which `arcs` need not contain. */
  extremePoints: Vector3[];
  floorContacts: Vector3[];
}

function collectCarries(timeline: Timeline): Vector3[][] {
  return timeline.orbits.flatMap(({ phases, period }, orbitIndex) => {
    const propIndex = timeline.props.findIndex(prop => prop.orbitIndex === orbitIndex);
    const { timeOffset } = timeline.props[propIndex];
    return phases.flatMap(({ kind, startTime }, phaseIndex) => {
      if (kind === 'flight') {
        return [];
      }
      const duration =
        (phases[phaseIndex + 1]?.startTime ?? phases[0].startTime + period) - startTime;
      const beatCount = duration * timeline.beatsPerSecond;
      const stepCount = Math.min(
        Math.ceil(beatCount * CARRY_SAMPLES_PER_BEAT) + 2,
        MAX_CARRY_SAMPLE_COUNT,
      );
      const carry: Vector3[] = [];
      for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
        const time = startTime - timeOffset + (duration * stepIndex) / stepCount;
        carry.push(samplePropPosition(timeline, propIndex, time));
      }
      return [carry];
    });
  });
}

/** Returns the time just past the middle of the first highest throw, when the pattern is most open. */
function getSnapshotTime(flights: Flight[]): number {
  const highest = flights.reduce(
    (best, flight) => (flight.height > best.height ? flight : best),
    flights[0],
  );
  return highest === undefined ? 0 : highest.throwTime + 0.55 * highest.duration;
}

function getLatestThrowHeight(timeline: Timeline, propIndex: number, time: number): number {
  const { phases } = timeline.orbits[timeline.props[propIndex].orbitIndex];
  const phaseIndex = phases.indexOf(findPropPhase(timeline, propIndex, time).phase);
  for (let stepCount = 0; stepCount < phases.length; stepCount++) {
    const phase = phases[(phaseIndex - stepCount + phases.length) % phases.length];
    if (phase.kind === 'flight') {
      return timeline.flights[phase.flightIndex].height;
    }
  }
  return HELD_HEIGHT;
}

function selectFlights({ flights, jugglers, beatsPerSecond }: Timeline): Flight[] {
  return jugglers.some(juggler => juggler.body.isMoving)
    ? flights.filter(flight => flight.throwTime * beatsPerSecond < MOVING_BODY_BEAT_COUNT - 0.5)
    : flights;
}

export function collectThumbnailGeometry(timeline: Timeline): ThumbnailGeometry {
  const flights = selectFlights(timeline);
  const arcs: ThumbnailArc[] = [];
  const extremePoints: Vector3[] = [];
  for (const flight of flights) {
    for (const arc of flight.arcs) {
      const start = arc.startPosition;
      const end = sampleArcPosition(arc, arc.duration);

      arcs.push({
        height: flight.height,
        points: [start, sampleArcPosition(arc, arc.duration / 2), end],
      });
      extremePoints.push(start, sampleArcPosition(arc, getApexTime(arc)), end);
    }
  }

  const phaseCount = timeline.orbits.reduce((count, { phases }) => count + phases.length, 0);
  const hasLegibleCarries =
    flights === timeline.flights && phaseCount <= MAX_PHASE_COUNT_WITH_CARRIES;
  const time = getSnapshotTime(flights);
  return {
    arcs,
    extremePoints,
    carries: hasLegibleCarries ? collectCarries(timeline) : [],
    props: timeline.props.map((_, propIndex) => ({
      height: getLatestThrowHeight(timeline, propIndex, time),
      position: samplePropPosition(timeline, propIndex, time),
    })),
    jugglerPositions: timeline.jugglers.map((_, jugglerIndex) => {
      const { position } = sampleBodyPlacement(timeline, jugglerIndex, time);
      return { ...position, z: position.z + HAND_REST_HEIGHT };
    }),
    floorContacts: flights.flatMap(flight => flight.arcs.slice(1).map(arc => arc.startPosition)),
  };
}
