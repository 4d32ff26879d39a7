import { formatHeight } from '../notation/formatThrow';
import { isFlight, isPass } from '../notation/throwKinds';
import type { ParsedPattern, Throw } from '../notation/types';

export type SkillKind =
  'throw' | 'sequence' | 'multiplex' | 'bounce' | 'rhythm' | 'passing' | 'oneHand';

/** The skills that a pattern requires, each mapped to its kind. */
export type Skills = Map<string, SkillKind>;

export const ONE_HAND = 'juggling in one hand';
const IDLE_SEQUENCE = /^[02 ]+$/;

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

export function hasSkillKind(skills: Skills, kind: SkillKind): boolean {
  return [...skills.values()].includes(kind);
}

export function getSkills(pattern: ParsedPattern): Skills {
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
  return skills;
}
