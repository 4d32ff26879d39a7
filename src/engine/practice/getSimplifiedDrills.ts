import { formatCount } from '../../utils/formatCount';
import { formatHeight } from '../notation/formatThrow';
import { isFlight } from '../notation/throwKinds';
import type { ParsedPattern } from '../notation/types';
import type { Profile } from './createProfile';
import { buildIfValid, mapThrows, parseIfValid, rotateToHighestThrow } from './editSchedule';
import { findLoops } from './findLoops';
import { CASCADE_PROP_COUNT } from './getBaseDrills';
import { getSkills, hasSkillKind } from './getSkills';
import { removeProps } from './removeProps';
import { NORMAL_HANDS, type Drill } from './types';

const MAX_LOOP_DRILL_COUNT = 3;
/** With props missing, a longer pattern is harder to remember than the goal itself. */
const MAX_REDUCED_PERIOD = 8;
const MAX_REDUCED_MULTIPLEX_PERIOD = 6;
const MAX_SINGLE_ROUND_PERIOD = 9;
const MIN_BASE_THROW_COUNT = 4;
const VANILLA_NOTATION = /^[0-9a-w]+$/;

function createPlainDrills(patterns: ParsedPattern[], name: string, reason: string): Drill[] {
  return patterns.map(pattern => ({ pattern, movement: NORMAL_HANDS, name, reason }));
}

function hasSeveralHeights({ beats }: ParsedPattern): boolean {
  return new Set(beats.flat().map(toss => toss.height)).size > 1;
}

function getFewerPropDrills({ pattern, movement, skills }: Profile, goalName: string): Drill[] {
  const isPlain = movement.handPreset === 'normal';
  const maxPeriod = pattern.notation.includes('[')
    ? MAX_REDUCED_MULTIPLEX_PERIOD
    : MAX_REDUCED_PERIOD;
  if (pattern.jugglers > 1 || pattern.period > maxPeriod) {
    return [];
  }
  return removeProps(pattern)
    .filter(reduced => reduced.beats.some(beat => beat.some(isFlight)))
    .map(reduced => ({
      pattern: isPlain ? rotateToHighestThrow(reduced) : reduced,
      movement,
      name: `${formatCount(reduced.balls, 'ball')} of ${goalName}`,
      reason: `The same ${isPlain ? 'rhythm' : 'movement'} with fewer balls. Leave the gaps empty.`,
      isCatalogOnly:
        hasSkillKind(skills, 'multiplex') && !hasSkillKind(getSkills(reduced), 'multiplex'),
    }));
}

function getTossedDrills({ pattern }: Profile, goalName: string): Drill[] {
  const tossed = mapThrows(pattern, toss => (toss.bounces > 0 ? { ...toss, bounces: 0 } : toss));
  const reason = 'The same rhythm in the air.';
  return createPlainDrills(buildIfValid(tossed), `${goalName} without bounces`, reason);
}

/** Returns each juggler's throws with the passes thrown as selfs, where that is a valid pattern. */
function getSoloPartDrills({ pattern }: Profile, goalName: string): Drill[] {
  const selfs = mapThrows(pattern, toss => ({ ...toss, toJuggler: toss.fromJuggler }));
  const parts = [0, 1].flatMap(jugglerIndex => {
    const beats = selfs.beats.map(beat =>
      beat
        .filter(toss => toss.fromJuggler === jugglerIndex)
        .map(toss => ({ ...toss, fromJuggler: 0, toJuggler: 0 })),
    );
    return buildIfValid({ ...selfs, jugglers: 1, beats });
  });
  const reason = 'One juggler’s part, with the passes thrown to yourself.';
  return createPlainDrills(parts, `${goalName}, solo`, reason);
}

function getLoopDrills({ pattern }: Profile, goalName: string): Drill[] {
  const loops = findLoops(pattern).filter(hasSeveralHeights).map(rotateToHighestThrow);
  const reason = 'One section of the pattern, repeated on its own.';
  return createPlainDrills(loops.slice(0, MAX_LOOP_DRILL_COUNT), `Part of ${goalName}`, reason);
}

/** Lowering every throw by 2 keeps its target hand and removes two props: `753` gives `531`. */
function lowerAllThrows(pattern: ParsedPattern): ParsedPattern[] {
  const canBeLowered = pattern.beats.flat().every(toss => toss.height > (toss.bounces > 0 ? 4 : 2));
  return canBeLowered
    ? buildIfValid(mapThrows(pattern, toss => ({ ...toss, height: toss.height - 2 })))
    : [];
}

/** A throw lowered to a 2 becomes a hold, and a lowered multiplex barely leaves the hand. */
function hasDegenerateThrow({ beats, notation }: ParsedPattern): boolean {
  const maxDegenerateHeight = notation.includes('[') ? 2 : 0;
  return beats.flat().some(toss => toss.isHeld || toss.height <= maxDegenerateHeight);
}

/** Lowering one throw by the period keeps its landing beat and removes a prop: `71` gives `51`. */
function lowerHighestThrow({ pattern, maxHeight }: Profile): ParsedPattern[] {
  const highestThrow = pattern.beats.flat().find(toss => toss.height === maxHeight);
  const height = maxHeight - pattern.period;
  return pattern.period > 1 && height > 2
    ? buildIfValid(mapThrows(pattern, toss => (toss === highestThrow ? { ...toss, height } : toss)))
    : [];
}

function getLoweredDrills(goal: Profile, goalName: string): Drill[] {
  const { pattern, movement } = goal;
  if (pattern.jugglers > 1) {
    return [];
  }
  const reason = 'A similar shape, lower and with fewer balls.';
  const drill = { movement, name: `${goalName}, lower`, reason };
  return [
    ...lowerAllThrows(pattern).map(lowered => ({
      ...drill,
      pattern: lowered,
      isCatalogOnly: hasDegenerateThrow(lowered),
    })),
    ...lowerHighestThrow(goal)
      .filter(hasSeveralHeights)
      .map(lowered => ({ ...drill, pattern: lowered, isCatalogOnly: true })),
  ].filter(lowered => lowered.pattern.balls >= CASCADE_PROP_COUNT);
}

/** A ground-state pattern can be thrown once from the base pattern: `531` gives `3333531`. */
function getSingleRoundDrills({ pattern, maxHeight }: Profile, goalName: string): Drill[] {
  const { notation, period, balls } = pattern;
  const baseThrow = formatHeight(balls);
  if (
    !VANILLA_NOTATION.test(notation) ||
    period > MAX_SINGLE_ROUND_PERIOD ||
    balls < CASCADE_PROP_COUNT ||
    maxHeight === balls ||
    (notation + notation).includes(baseThrow.repeat(3))
  ) {
    return [];
  }
  // An odd total period puts the round on each side in turn.
  const baseThrows = baseThrow.repeat(MIN_BASE_THROW_COUNT + ((period + 1) % 2));
  const rounds = [...notation].flatMap((_, offset) =>
    parseIfValid(baseThrows + notation.slice(offset) + notation.slice(0, offset)),
  );
  const reason = `Throw it once, then settle back into the ${balls % 2 === 1 ? 'cascade' : 'fountain'}.`;
  return createPlainDrills(rounds.slice(0, 1), `One round of ${goalName}`, reason);
}

/** Returns the versions of `goal` that leave out one difficulty each, most useful first. */
export function getSimplifiedDrills(goal: Profile, goalName: string): Drill[] {
  const { pattern, movement } = goal;
  if (movement.handPreset !== 'normal') {
    const reason = 'The same throws without the extra movement.';
    return [
      ...createPlainDrills([pattern], `${goalName}, plain`, reason),
      ...getLoweredDrills(goal, goalName),
      ...getFewerPropDrills(goal, goalName),
    ];
  }
  const hasBounce = pattern.beats.some(beat => beat.some(toss => toss.bounces > 0));
  return [
    // A cascade or fountain has no rhythm to learn, and is no easier tossed than bounced.
    ...(hasBounce && hasSeveralHeights(pattern) ? getTossedDrills(goal, goalName) : []),
    ...(pattern.jugglers > 1 ? getSoloPartDrills : getLoopDrills)(goal, goalName),
    ...getSingleRoundDrills(goal, goalName),
    ...getFewerPropDrills(goal, goalName),
    ...getLoweredDrills(goal, goalName),
  ];
}
