// Turns a pattern into one loop of motion. The files in planner/ run once for each timeline, in
// this order; the sample*.ts files then read the timeline on every frame.
//
//   planLoop          where each prop is thrown and caught, the tempo and the flights
//   createHandKnots   each hand's waypoints, with the velocities that the flights require
//   createHandPath    a closed spline through those knots
//   traceHolds        each prop's offset from the hand, from its catch to its next throw
//   createOrbits      the flights and holds in the order in which each prop makes them
//   createPosture     the lean and twist with which the shoulders follow the hands

import type { Movement } from '../../types/trick';
import { createByHand } from '../notation/hands';
import type { ParsedPattern, ParseFailure } from '../notation/types';
import { createHandKnots } from './planner/createHandKnots';
import { createHandPath } from './planner/createHandPath';
import { createOrbits } from './planner/createOrbits';
import { createPosture } from './planner/createPosture';
import { planLoop, type LoopPlan } from './planner/planLoop';
import { getPlaybackFactor } from './planner/tempo';
import { traceHolds, type HandHolds } from './planner/traceHolds';
import type { JugglerTrack, Timeline } from './timelineTypes';

type TimelineResult = { isValid: true; timeline: Timeline; warnings: string[] } | ParseFailure;

function createTimeline(loop: LoopPlan): Timeline {
  const { beatsPerSecond, loopBeatCount, loopDuration, flights } = loop;
  const jugglers: JugglerTrack[] = [];
  const handHolds: HandHolds[] = [];
  for (const { body, hands } of loop.jugglers) {
    const knots = createByHand(hand => createHandKnots(hands[hand], body, loop));
    const handPaths = createByHand(hand => createHandPath(hand, knots[hand], loop));
    jugglers.push({ body, handPaths, posture: createPosture(handPaths, loop) });
    handHolds.push(traceHolds(hands.R, knots.R, loop), traceHolds(hands.L, knots.L, loop));
  }
  const { orbits, props } = createOrbits(flights, handHolds, loopDuration);
  return {
    beatsPerSecond,
    playbackFactor: getPlaybackFactor(beatsPerSecond),
    loopBeatCount,
    loopDuration,
    propCount: props.length,
    jugglerCount: jugglers.length,
    flights,
    orbits,
    props,
    jugglers,
  };
}

/** Returns one loop of `pattern` in motion. The warnings are sentences for the user. */
export function buildTimeline(pattern: ParsedPattern, movement: Movement): TimelineResult {
  const result = planLoop(pattern, movement);
  return result.isValid
    ? { isValid: true, timeline: createTimeline(result.loop), warnings: result.warnings }
    : result;
}
