import { getSlotIndex } from '../hands';
import type { SiteswapError } from '../types';
import type { Expansion, ScheduledThrow } from './expandSyntaxTree';

const MAX_NAMED_THROW_COUNT = 5;

/** Returns catches minus throws for each beat, juggler and hand. */
export function countSurplusCatches(expansion: Expansion): number[] {
  const { period, jugglers, scheduledThrows } = expansion;
  const surpluses = new Array<number>(period * jugglers * 2).fill(0);
  for (let index = 0; index < scheduledThrows.length; index++) {
    const { beatIndex, toss, catchSlotIndex } = scheduledThrows[index];
    surpluses[getSlotIndex(expansion, beatIndex, toss.fromJuggler, toss.fromHand)]--;
    surpluses[catchSlotIndex]++;
  }
  return surpluses;
}

function listNames(names: string[]): string {
  const listedNames =
    names.length > MAX_NAMED_THROW_COUNT
      ? [...names.slice(0, MAX_NAMED_THROW_COUNT - 1), 'others']
      : names;
  return `${listedNames.slice(0, -1).join(', ')} and ${listedNames[listedNames.length - 1]}`;
}

function describeCollision(
  expansion: Expansion,
  arrivals: ScheduledThrow[],
  throwCount: number,
  text: string,
): string {
  const { toJuggler, toHand } = arrivals[0].toss;
  const names = arrivals.map(({ node }) => text.slice(node.start, node.end));
  const owner = expansion.jugglers > 1 ? `juggler ${toJuggler + 1}’s` : 'the';
  const hand = `${owner} ${toHand === 'L' ? 'left' : 'right'} hand`;
  if (arrivals.length === 1) {
    return `The ${names[0]} lands in ${hand} on a beat when that hand does not throw.`;
  }
  const hasOneHandPerBeat = expansion.beats.every(
    throws => throws.length > 0 && throws.every(toss => toss.fromHand === throws[0].fromHand),
  );
  const location = hasOneHandPerBeat && expansion.jugglers === 1 ? '' : ` in ${hand}`;
  const throwCountClause =
    throwCount > 1 ? `, but only ${throwCount} props are thrown from there` : '';
  return `The ${listNames(names)} land${location} on the same beat${throwCountClause}.`;
}

/** Returns an error unless catches equal throws for each beat, juggler and hand. */
export function findCollision(expansion: Expansion, text: string): SiteswapError | undefined {
  const surpluses = countSurplusCatches(expansion);
  const largestSurplus = Math.max(...surpluses);
  if (largestSurplus === 0) {
    return undefined;
  }
  const slotIndex = surpluses.indexOf(largestSurplus);
  const arrivals = expansion.scheduledThrows.filter(
    scheduled => scheduled.toss.height > 0 && scheduled.catchSlotIndex === slotIndex,
  );
  const nodes = Array.from(new Set(arrivals.map(({ node }) => node)));
  return {
    code: 'collision',
    message: describeCollision(expansion, arrivals, arrivals.length - largestSurplus, text),
    ranges: nodes.map(({ start, end }) => ({ start, end })),
  };
}
