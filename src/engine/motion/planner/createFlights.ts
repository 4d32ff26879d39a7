// A toss of height n flies for n − DWELL_BEATS beats, at constant horizontal velocity. Its vertical
// launch velocity follows from that duration: directly for a parabola, and from bounce.ts
// otherwise.

import { DWELL_BEATS, GRAVITY, PROP_RADIUS, RESTITUTION } from '../dimensions';
import { sampleArcPosition } from '../sampleFlight';
import type { Flight, FlightArc } from '../timelineTypes';
import { solveLaunchVelocity } from './bounce';
import type { TossEndpoints } from './computeTossEndpoints';
import type { Toss } from './createSchedule';
import { chooseTempo, type BouncedThrow } from './tempo';

interface FlightPlan {
  beatsPerSecond: number;
  flights: Flight[];
  /** The heights of the hyperforces that are animated as force bounces. */
  replacedHyperforceHeights: number[];
}

/** Tosses with equal bounces, which share one numerical solution. */
interface BounceGroup extends BouncedThrow {
  tosses: Toss[];
}

function groupBounces(tosses: Toss[], endpoints: TossEndpoints[]): BounceGroup[] {
  const groups = new Map<string, BounceGroup>();
  for (const toss of tosses) {
    const { height, bounceKind: kind, bounces: bounceCount } = toss;
    if (kind !== undefined) {
      const throwDropHeight = endpoints[toss.index].throw.z - PROP_RADIUS;
      const catchDropHeight = endpoints[toss.index].catch.z - PROP_RADIUS;
      const key = [height, kind, bounceCount, throwDropHeight, catchDropHeight].join();
      const group = groups.get(key) ?? {
        height,
        kind,
        bounceCount,
        throwDropHeight,
        catchDropHeight,
        tosses: [],
      };
      group.tosses.push(toss);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

function getFlightDuration(height: number, beatsPerSecond: number): number {
  return (height - DWELL_BEATS) / beatsPerSecond;
}

/** Ends `arc` at its floor contact, and returns the arc that continues from there. */
function splitAtFloor(arc: FlightArc): FlightArc {
  const { startPosition, startVelocity } = arc;
  const dropHeight = startPosition.z - PROP_RADIUS;
  const impactSpeed = Math.sqrt(startVelocity.z ** 2 + 2 * GRAVITY * dropHeight);
  const fallDuration = (startVelocity.z + impactSpeed) / GRAVITY;
  const remainingDuration = arc.duration - fallDuration;
  const { x, y } = sampleArcPosition(arc, fallDuration);
  arc.duration = fallDuration;
  return {
    startTime: arc.startTime + fallDuration,
    duration: remainingDuration,
    startPosition: { x, y, z: PROP_RADIUS },
    startVelocity: { x: startVelocity.x, y: startVelocity.y, z: RESTITUTION * impactSpeed },
  };
}

function createFlight(
  toss: Toss,
  { throw: startPosition, catch: endPosition }: TossEndpoints,
  beatsPerSecond: number,
  bounceLaunchVelocity: number | undefined,
): Flight {
  const duration = getFlightDuration(toss.height, beatsPerSecond);
  const startVelocity = {
    x: (endPosition.x - startPosition.x) / duration,
    y: (endPosition.y - startPosition.y) / duration,
    z:
      bounceLaunchVelocity ??
      (endPosition.z - startPosition.z) / duration + 0.5 * GRAVITY * duration,
  };
  const arcs = [{ startTime: 0, duration, startPosition, startVelocity }];
  for (let bounceIndex = 0; bounceIndex < toss.bounces; bounceIndex++) {
    arcs.push(splitAtFloor(arcs[bounceIndex]));
  }
  return {
    height: toss.height,
    fromJuggler: toss.fromJuggler,
    fromHand: toss.fromHand,
    toJuggler: toss.toJuggler,
    toHand: toss.toHand,
    throwTime: toss.beat / beatsPerSecond,
    duration,
    arcs,
  };
}

/** Chooses the tempo, and returns the flight of each toss between its `endpoints` at that tempo. */
export function createFlights(tosses: Toss[], endpoints: TossEndpoints[]): FlightPlan {
  const bounceGroups = groupBounces(tosses, endpoints);
  const highestThrow = tosses.reduce((highest, { height }) => Math.max(highest, height), 0);
  const { beatsPerSecond, replacedHyperforces } = chooseTempo(highestThrow, bounceGroups);

  const launchVelocities = new Map<Toss, number>();
  for (const group of bounceGroups) {
    const kind = replacedHyperforces.has(group) ? 'force' : group.kind;
    const duration = getFlightDuration(group.height, beatsPerSecond);
    const launchVelocity = solveLaunchVelocity({ ...group, kind }, duration);
    group.tosses.forEach(toss => launchVelocities.set(toss, launchVelocity));
  }
  return {
    beatsPerSecond,
    flights: tosses.map(toss =>
      createFlight(toss, endpoints[toss.index], beatsPerSecond, launchVelocities.get(toss)),
    ),
    replacedHyperforceHeights: bounceGroups
      .filter(group => replacedHyperforces.has(group))
      .map(({ height }) => height),
  };
}
