import { solveLaunchVelocity, type BounceProblem } from './bounce';
import { DWELL_BEATS, GRAVITY, PROP_RADIUS, RESTITUTION } from './dimensions';
import { sampleArcPosition } from './sampleFlight';
import type { Toss } from './schedule';
import type { TossEndpoints } from './slots';
import { chooseTempo, type TimedBounce } from './tempo';
import type { Flight, FlightArc } from './timelineTypes';

export interface FlightPlan {
  beatsPerSecond: number;
  flights: Flight[];
  /** Hyperforce tosses that are animated as force bounces. */
  forcedTosses: Toss[];
}

function createTimedBounce(toss: Toss, endpoints: TossEndpoints): TimedBounce | null {
  if (toss.bounces === 0) {
    return null;
  }
  const problem = {
    kind: toss.bounceKind ?? 'lift',
    bounceCount: toss.bounces,
    throwDropHeight: endpoints.throw.z - PROP_RADIUS,
    catchDropHeight: endpoints.catch.z - PROP_RADIUS,
  };
  return { height: toss.height, problem };
}

/** Ends `arc` at its floor contact, and returns the arc that continues from there. */
function splitAtFloor(arc: FlightArc): FlightArc {
  const { startPosition, startVelocity } = arc;
  const dropHeight = startPosition.z - PROP_RADIUS;
  const impactSpeed = Math.sqrt(startVelocity.z ** 2 + 2 * GRAVITY * dropHeight);
  const fallDuration = (startVelocity.z + impactSpeed) / GRAVITY;
  const remainingDuration = arc.duration - fallDuration;
  arc.duration = fallDuration;
  return {
    startTime: arc.startTime + fallDuration,
    duration: remainingDuration,
    startPosition: { ...sampleArcPosition(arc, fallDuration), z: PROP_RADIUS },
    startVelocity: { ...startVelocity, z: RESTITUTION * impactSpeed },
  };
}

function createArcs(
  endpoints: TossEndpoints,
  duration: number,
  bounce: BounceProblem | undefined,
): FlightArc[] {
  const startPosition = endpoints.throw;
  const startVelocity = {
    x: (endpoints.catch.x - startPosition.x) / duration,
    y: (endpoints.catch.y - startPosition.y) / duration,
    z:
      bounce === undefined
        ? (endpoints.catch.z - startPosition.z) / duration + 0.5 * GRAVITY * duration
        : solveLaunchVelocity(bounce, duration),
  };
  const arcs = [{ startTime: 0, duration, startPosition, startVelocity }];
  while (arcs.length <= (bounce?.bounceCount ?? 0)) {
    arcs.push(splitAtFloor(arcs[arcs.length - 1]));
  }
  return arcs;
}

/** Chooses the tempo, and returns the flight of each toss between its `endpoints` at that tempo. */
export function createFlights(tosses: Toss[], endpoints: TossEndpoints[]): FlightPlan {
  const bounces = tosses.map(toss => createTimedBounce(toss, endpoints[toss.index]));
  const { beatsPerSecond, forcedBounces } = chooseTempo(
    tosses.reduce((highestThrow, { height }) => Math.max(highestThrow, height), 0),
    bounces.filter(bounce => bounce !== null),
  );

  const forcedTosses: Toss[] = [];
  const flights = tosses.map((toss): Flight => {
    const bounce = bounces[toss.index];
    if (bounce !== null && forcedBounces.has(bounce)) {
      bounce.problem.kind = 'force';
      forcedTosses.push(toss);
    }
    const duration = (toss.height - DWELL_BEATS) / beatsPerSecond;
    return {
      height: toss.height,
      fromJuggler: toss.fromJuggler,
      fromHand: toss.fromHand,
      toJuggler: toss.toJuggler,
      toHand: toss.toHand,
      throwTime: toss.beat / beatsPerSecond,
      duration,
      bounceKind: bounce?.problem.kind,
      arcs: createArcs(endpoints[toss.index], duration, bounce?.problem),
    };
  });
  return { beatsPerSecond, flights, forcedTosses };
}
