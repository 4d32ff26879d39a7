import type { Movement } from '../../types/trick';
import type { Coordinates, HandEntry } from '../notation/coordinateTypes';
import { formatHeight } from '../notation/formatThrow';
import { parseCoordinates } from '../notation/parseCoordinates';
import type { ParsedPattern, Throw } from '../notation/types';

export type SkillKind =
  'throw' | 'sequence' | 'multiplex' | 'bounce' | 'rhythm' | 'passing' | 'oneHand' | 'movement';

/** The things that a trick makes a juggler practise. Each key is a skill, each value its kind. */
export type Skills = Map<string, SkillKind>;

/** Centimetres above the hands' rest position, about shoulder height. */
const RAISED_HAND_HEIGHT = 40;
/** Centimetres forward of the hands' rest position, about the plane of the back. */
const BEHIND_BODY_DEPTH = -30;

export const ONE_HAND = 'juggling in one hand';
export const OUTSIDE_THROWS = 'outside throws';
const IDLE_SEQUENCE = /^[02 ]+$/;

export function isFlight(toss: Throw): boolean {
  return toss.height > 0 && !toss.isHeld;
}

export function isPass(toss: Throw): boolean {
  return toss.fromJuggler !== toss.toJuggler;
}

/** A synchronous `2x` is the same hand-across as a `1`. */
function getThrowSkill(toss: Throw): string {
  const height = formatHeight(toss.height);
  const suffix = toss.bounces > 0 ? 'B' : '';
  if (isPass(toss)) {
    return `${height}p${suffix}`;
  }
  if (toss.height <= 2 && toss.fromHand !== toss.toHand) {
    return `1${suffix}`;
  }
  return `${height}${toss.cross ? 'x' : ''}${suffix}`;
}

function addBounceSkills(skills: Skills, { bounces, bounceKind }: Throw): void {
  skills.set(`${bounceKind} bounces`, 'bounce');
  if (bounces > 1) {
    skills.set('multiple bounces', 'bounce');
  }
}

function addMultiplexSkills(skills: Skills, flights: Throw[]): void {
  for (const hand of ['L', 'R']) {
    const throwSkills = flights.filter(toss => toss.fromHand === hand).map(getThrowSkill);
    if (throwSkills.length > 1) {
      const isStack = throwSkills.every(skill => skill === throwSkills[0]);
      skills.set(isStack ? 'stacked multiplexes' : 'split multiplexes', 'multiplex');
      skills.set(`[${throwSkills.sort().reverse().join('')}]`, 'multiplex');
    }
  }
}

function addJugglerSkills(skills: Skills, pattern: ParsedPattern, jugglerIndex: number): void {
  const turns: string[] = [];
  for (const beat of pattern.beats) {
    const throws =
      pattern.jugglers === 1 ? beat : beat.filter(toss => toss.fromJuggler === jugglerIndex);
    let turn = '';
    for (const toss of throws) {
      const skill = getThrowSkill(toss);
      turn += skill;
      if (isFlight(toss)) {
        skills.set(skill, 'throw');
      }
      if (isPass(toss)) {
        skills.set('passing', 'passing');
      }
      if (toss.bounces > 0) {
        addBounceSkills(skills, toss);
      }
    }
    if (throws.length > 1) {
      addMultiplexSkills(skills, throws.filter(isFlight));
    }
    if (throws.length > 0) {
      turns.push(turn);
    }
  }
  for (let index = 0; index < turns.length; index++) {
    const sequence = `${turns[index]} ${turns[(index + 1) % turns.length]}`;
    if (!IDLE_SEQUENCE.test(sequence)) {
      skills.set(sequence, 'sequence');
    }
  }
}

function getHandEntrySkills({ points, catchIndex }: HandEntry): string[] {
  const skills: string[] = [];
  if ((points[0]?.x ?? 0) > Math.abs(points[catchIndex]?.x ?? 0)) {
    skills.push(OUTSIDE_THROWS);
  }
  if (catchIndex < points.length - 1) {
    skills.push('carries');
  }
  for (const point of points) {
    if (point && point.x < 0) {
      skills.push('crossed arms');
    }
    if (point && point.z >= RAISED_HAND_HEIGHT) {
      skills.push('raised hands');
    }
    if (point && point.y <= BEHIND_BODY_DEPTH) {
      skills.push('reaching behind the back');
    }
  }
  return skills;
}

function getBodySkills(body: NonNullable<Coordinates['body']>): string[] {
  return body.flatMap(entries => {
    const [first, ...others] = entries.flat().filter(point => point !== null);
    return [
      ...(others.some(({ angle }) => angle !== first.angle) ? ['turning'] : []),
      ...(others.some(({ x, y }) => x !== first.x || y !== first.y) ? ['stepping'] : []),
    ];
  });
}

function getMovementSkills({ handPreset, customHands }: Movement): string[] {
  if (handPreset === 'normal') {
    return [];
  }
  if (handPreset !== 'custom') {
    return handPreset === 'windmill' ? [OUTSIDE_THROWS, 'crossed arms'] : [OUTSIDE_THROWS];
  }
  const analysis = parseCoordinates(customHands ?? '');
  const { hands = [], body = [] } = analysis.isValid ? analysis.coordinates : {};
  return [...hands.flat().flatMap(getHandEntrySkills), ...getBodySkills(body)];
}

function isOneHanded({ beats, jugglers, swapsHandsOnRepeat }: ParsedPattern): boolean {
  if (jugglers > 1 || swapsHandsOnRepeat) {
    return false;
  }
  const flights = beats.flat().filter(isFlight);
  const hand = flights[0]?.fromHand;
  return (
    flights.length > 0 && flights.every(toss => toss.fromHand === hand && toss.toHand === hand)
  );
}

export function getSkills(pattern: ParsedPattern, movement: Movement): Skills {
  const skills: Skills = new Map();
  for (let jugglerIndex = 0; jugglerIndex < pattern.jugglers; jugglerIndex++) {
    addJugglerSkills(skills, pattern, jugglerIndex);
  }
  if (pattern.notation.includes(',')) {
    skills.set('throwing with both hands at once', 'rhythm');
  }
  if (isOneHanded(pattern)) {
    skills.set(ONE_HAND, 'oneHand');
  }
  if (pattern.jugglers > 2) {
    skills.set('working with more than one partner', 'passing');
  }
  for (const skill of getMovementSkills(movement)) {
    skills.set(skill, 'movement');
  }
  return skills;
}
