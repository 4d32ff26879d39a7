// An unbalanced pattern has slots (beat, juggler, hand) with more catches than throws, and slots
// with fewer. Each edit redirects throws from the first kind to the second, or exchanges two
// throws.

import { formatThrow } from '../formatThrow';
import { getSlotIndex, getTargetHand } from '../hands';
import type { Expansion, ScheduledThrow } from '../siteswap/expandSyntaxTree';
import { countSurplusCatches } from '../siteswap/findCollision';
import type { ThrowNode } from '../siteswap/syntaxTree';

interface Replacement {
  node: ThrowNode;
  text: string;
}

interface Edit {
  replacements: Replacement[];
  /** Lower is nearer to the typed pattern. */
  cost: number;
}

interface Redirection extends Replacement {
  slotIndex: number;
  cost: number;
}

/** Bounds the number of throws and slots that are combined, whatever the pattern's length. */
const MAX_CANDIDATE_COUNT = 8;
const MAX_REDIRECTED_THROW_COUNT = 3;
const MAX_EXCHANGE_DISTANCE = 4;
/** Costs are in units of one step in height. */
const MODIFIER_COST = 0.9;
const EXCHANGE_COST = 1.5;
const EXCHANGE_COST_PER_BEAT = 0.1;
/**
 * Heights that differ by a period land on the same beat. These are the nearest, lower and higher.
 */
const PERIOD_OFFSETS = [0, -1, 1, -2];

/** Returns the ways in which one throw can land in the slot at `slotIndex`. */
function listRedirections(
  expansion: Expansion,
  { beatIndex, toss, node }: ScheduledThrow,
  slotIndex: number,
): Redirection[] {
  const { period, jugglers } = expansion;
  const toJuggler = Math.floor(slotIndex / 2) % jugglers;
  const catchBeatIndex = Math.floor(slotIndex / 2 / jugglers);
  const beatOffset = (catchBeatIndex - ((beatIndex + toss.height) % period) + period) % period;
  const redirections: Redirection[] = [];
  for (const periodOffset of PERIOD_OFFSETS) {
    const height = toss.height + beatOffset + periodOffset * period;
    const toHand = getTargetHand(toss.fromHand, height, toss.cross);
    const reachesSlot =
      getSlotIndex(expansion, beatIndex + height, toJuggler, toHand) === slotIndex;
    const cross = reachesSlot ? toss.cross : !toss.cross;
    const modifierCount = Number(cross !== toss.cross) + Number(toJuggler !== toss.toJuggler);
    if (height >= 0) {
      redirections.push({
        node,
        text: formatThrow({ ...toss, height, cross, toJuggler, isHeld: false }, jugglers, false),
        slotIndex,
        cost: Math.abs(height - toss.height) + modifierCount * MODIFIER_COST,
      });
    }
  }
  return redirections;
}

/**
 * Redirects each surplus throw, in the order of `arrivals`, to the cheapest slot with a deficit.
 */
function createGreedyEdit(
  expansion: Expansion,
  arrivals: ScheduledThrow[],
  deficitSlotIndices: number[],
): Edit {
  const surpluses = countSurplusCatches(expansion);
  const edit: Edit = { replacements: [], cost: 0 };
  for (const arrival of arrivals) {
    const { catchSlotIndex } = arrival;
    const [cheapest] = deficitSlotIndices
      .filter(slotIndex => surpluses[slotIndex] < 0)
      .flatMap(slotIndex => listRedirections(expansion, arrival, slotIndex))
      .sort((first, second) => first.cost - second.cost);
    if (cheapest && surpluses[catchSlotIndex] > 0) {
      surpluses[catchSlotIndex]--;
      surpluses[cheapest.slotIndex]++;
      edit.replacements.push(cheapest);
      edit.cost += cheapest.cost;
    }
  }
  return edit;
}

function listExchanges(expansion: Expansion, arrivals: ScheduledThrow[], text: string): Edit[] {
  const getText = (node: ThrowNode): string => text.slice(node.start, node.end);
  return arrivals.flatMap(arrival => {
    const index = expansion.scheduledThrows.indexOf(arrival);
    return expansion.scheduledThrows
      .slice(Math.max(index - MAX_EXCHANGE_DISTANCE, 0), index + MAX_EXCHANGE_DISTANCE + 1)
      .filter(other => getText(other.node) !== getText(arrival.node))
      .map(other => ({
        replacements: [
          { node: arrival.node, text: getText(other.node) },
          { node: other.node, text: getText(arrival.node) },
        ],
        cost:
          EXCHANGE_COST + Math.abs(other.beatIndex - arrival.beatIndex) * EXCHANGE_COST_PER_BEAT,
      }));
  });
}

function applyEdit(text: string, { replacements }: Edit): string {
  return [...replacements]
    .sort((first, second) => second.node.start - first.node.start)
    .reduce((editedText, { node, text: throwText }) => {
      const followingText = editedText.slice(node.end);
      // Digits after a `p` would be read as a juggler number.
      const separator = /p\d*$/.test(throwText) && /^\d/.test(followingText) ? ' ' : '';
      return editedText.slice(0, node.start) + throwText + separator + followingText;
    }, text);
}

/** Returns `text` with throws changed or exchanged, nearest first, for the caller to validate. */
export function listThrowEdits(expansion: Expansion, text: string, maxCount: number): string[] {
  const surpluses = countSurplusCatches(expansion);
  // One written throw can fill several slots only when `*` or `^` repeats it.
  const hasRepeats = /[*^]/.test(text);
  const surplusCount = surpluses.reduce((count, surplus) => count + Math.max(surplus, 0), 0);
  if (surplusCount > MAX_CANDIDATE_COUNT && !hasRepeats) {
    return [];
  }
  // Later throws come first, because the last throw typed is the likeliest mistake.
  const arrivals = expansion.scheduledThrows
    .filter(scheduled => surpluses[scheduled.catchSlotIndex] > 0)
    .slice(-MAX_CANDIDATE_COUNT)
    .reverse();
  const deficitSlotIndices = surpluses
    .flatMap((surplus, slotIndex) => (surplus < 0 ? [slotIndex] : []))
    .slice(0, MAX_CANDIDATE_COUNT);

  const singleChanges = (deficitSlotIndices.length === 1 || hasRepeats ? arrivals : [])
    .flatMap(arrival =>
      deficitSlotIndices.flatMap(slotIndex => listRedirections(expansion, arrival, slotIndex)),
    )
    .map(redirection => ({ replacements: [redirection], cost: redirection.cost }));
  const multipleChanges = [arrivals, [...arrivals].reverse()]
    .map(order => createGreedyEdit(expansion, order, deficitSlotIndices))
    .filter(({ replacements: { length } }) => length > 1 && length <= MAX_REDIRECTED_THROW_COUNT);
  // Exchanging throws keeps the sum, so it cannot repair the average.
  const heightSum = expansion.scheduledThrows.reduce((sum, { toss }) => sum + toss.height, 0);
  const exchanges =
    heightSum % expansion.period === 0 ? listExchanges(expansion, arrivals, text) : [];

  return [...singleChanges, ...exchanges, ...multipleChanges]
    .sort((first, second) => first.cost - second.cost)
    .slice(0, maxCount)
    .map(edit => applyEdit(text, edit));
}
