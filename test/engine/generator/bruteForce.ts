// The generator's definitions, applied to complete patterns. Shares no code with the search.
import { getPattern } from '../../support/notationHelpers';

export interface Settings {
  balls: number;
  maxThrow: number;
  period: number;
  jugglers: number;
  sync: boolean;
  multiplex: boolean;
  groundOnly: boolean;
  excludedHeights: number[];
}

/** A hand is a juggler index in an asynchronous pattern, and `2 * juggler + side` otherwise. */
interface Toss {
  beat: number;
  fromHand: number;
  toHand: number;
  height: number;
}

const createRange = (length: number) => Array.from({ length }, (_, index) => index);
const getSideCount = (settings: Settings) => (settings.sync ? 2 : 1);
const listHands = (settings: Settings) => createRange(settings.jugglers * getSideCount(settings));
const listBeats = ({ period, sync }: Settings, length = period) =>
  createRange(length).filter(beat => !sync || beat % 2 === 0);
const listTurns = (settings: Settings) =>
  listBeats(settings).flatMap(beat => listHands(settings).map(hand => ({ beat, hand })));

/** Parses a result and repeats it to fill the period of `settings`. */
export function readTosses(siteswap: string, settings: Settings): Toss[] {
  const { beats, period } = getPattern(siteswap);
  const getHand = (juggler: number, side: string) =>
    settings.sync ? 2 * juggler + Number(side === 'R') : juggler;
  return createRange(settings.period).flatMap(beat =>
    beats[beat % period]
      .filter(({ height }) => height > 0)
      .map(({ height, fromJuggler, fromHand, toJuggler, toHand }) => ({
        beat,
        height,
        fromHand: getHand(fromJuggler, fromHand),
        toHand: getHand(toJuggler, toHand),
      })),
  );
}

export function isInGroundState(tosses: Toss[], settings: Settings, startBeat: number): boolean {
  const landings: { delay: number; hand: number }[] = [];
  for (const { beat, height, toHand } of tosses) {
    const lastThrowBeat = beat < startBeat ? beat : beat - settings.period;
    for (let delay = lastThrowBeat + height - startBeat; delay >= 0; delay -= settings.period) {
      landings.push({ delay, hand: toHand });
    }
  }
  const handCount = listHands(settings).length;
  const delays = landings.map(({ delay }) => delay).sort((left, right) => left - right);
  return (
    new Set(landings.map(({ delay, hand }) => `${delay} ${hand}`)).size === landings.length &&
    delays.every((delay, index) => delay === Math.floor(index / handCount) * getSideCount(settings))
  );
}

export function passesThroughGroundState(tosses: Toss[], settings: Settings): boolean {
  return listBeats(settings).some(beat => isInGroundState(tosses, settings, beat));
}

function isConnected(tosses: Toss[], settings: Settings): boolean {
  const getJuggler = (hand: number) => Math.floor(hand / getSideCount(settings));
  const reached = new Set([0]);
  for (const juggler of reached) {
    tosses
      .filter(toss => getJuggler(toss.fromHand) === juggler)
      .forEach(toss => reached.add(getJuggler(toss.toHand)));
  }
  return reached.size === settings.jugglers;
}

export function meetsSettings(tosses: Toss[], settings: Settings): boolean {
  const { balls, period, maxThrow, multiplex, excludedHeights } = settings;
  let hasMultiplex = false;
  for (const { beat, hand } of listTurns(settings)) {
    const thrown = tosses.filter(toss => toss.beat === beat && toss.fromHand === hand);
    const caught = tosses.filter(
      toss => (toss.beat + toss.height) % period === beat && toss.toHand === hand,
    );
    const origins = caught
      .filter(toss => toss.height !== 2 || toss.fromHand !== hand)
      .map(toss => `${toss.height} ${toss.fromHand}`);
    const heights = thrown.length === 0 ? [0] : thrown.map(toss => toss.height);
    if (
      thrown.length !== caught.length ||
      thrown.length > 2 ||
      new Set(origins).size > 1 ||
      heights.some(height => height > maxThrow || excludedHeights.includes(height))
    ) {
      return false;
    }
    hasMultiplex ||= thrown.length === 2;
  }
  return (
    hasMultiplex === multiplex &&
    tosses.reduce((sum, toss) => sum + toss.height, 0) === balls * period &&
    isConnected(tosses, settings) &&
    (!settings.groundOnly || passesThroughGroundState(tosses, settings))
  );
}

function listPermutations(count: number): number[][] {
  return count === 0
    ? [[]]
    : listPermutations(count - 1).flatMap(order =>
        createRange(count).map(index => [
          ...order.slice(0, index),
          count - 1,
          ...order.slice(index),
        ]),
      );
}

/** Returns a text that is equal for rotations, mirror images and renumbered jugglers. */
export function getCanonicalKey(tosses: Toss[], settings: Settings): string {
  const sideCount = getSideCount(settings);
  const texts = listBeats(settings).flatMap(shift =>
    listPermutations(settings.jugglers).flatMap(order =>
      createRange(sideCount).map(mirror => {
        const mapHand = (hand: number) =>
          order[Math.floor(hand / sideCount)] * sideCount + ((hand + mirror) % sideCount);
        return tosses
          .map(
            ({ beat, fromHand, toHand, height }) =>
              `${(beat + shift) % settings.period}:${mapHand(fromHand)}>${mapHand(toHand)}:${height}`,
          )
          .sort()
          .join(' ');
      }),
    ),
  );
  return texts.sort()[0];
}

/** Returns the canonical keys of all patterns, or `undefined` when that takes over `maxNodeCount` nodes. */
export function enumeratePatterns(settings: Settings, maxNodeCount: number): string[] | undefined {
  const { balls, period, maxThrow, multiplex, excludedHeights } = settings;
  const maxPropsPerHand = multiplex ? 2 : 1;
  const heights = listBeats(settings, maxThrow + 1).filter(
    height => height > 0 && !excludedHeights.includes(height),
  );
  const turns = listTurns(settings);
  const candidates: Toss[] = turns.flatMap(({ beat, hand }) =>
    heights.flatMap(height =>
      listHands(settings).map(toHand => ({ beat, fromHand: hand, toHand, height })),
    ),
  );
  const handCount = listHands(settings).length;
  const throwCounts = new Array<number>(period * handCount).fill(0);
  const catchCounts = new Array<number>(period * handCount).fill(0);
  const keys = new Set<string>();
  const tosses: Toss[] = [];
  let nodeCount = 0;

  function addTosses(firstIndex: number, remainingSum: number): void {
    nodeCount++;
    if (remainingSum === 0) {
      const isBalanced = throwCounts.every((count, index) => count === catchCounts[index]);
      if (isBalanced && meetsSettings(tosses, settings)) {
        keys.add(getCanonicalKey(tosses, settings));
      }
      return;
    }
    for (let index = firstIndex; index < candidates.length && nodeCount <= maxNodeCount; index++) {
      const toss = candidates[index];
      const from = toss.beat * handCount + toss.fromHand;
      const to = ((toss.beat + toss.height) % period) * handCount + toss.toHand;
      if (
        toss.height <= remainingSum &&
        Math.max(throwCounts[from], catchCounts[to]) < maxPropsPerHand
      ) {
        throwCounts[from]++;
        catchCounts[to]++;
        tosses.push(toss);
        addTosses(index, remainingSum - toss.height);
        tosses.pop();
        throwCounts[from]--;
        catchCounts[to]--;
      }
    }
  }

  addTosses(0, balls * period);
  return nodeCount > maxNodeCount ? undefined : [...keys].sort();
}
