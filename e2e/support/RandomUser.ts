import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { LONG_SITESWAP, LONG_TRICK_NAME } from '../../dev/scenario/longText';
import { findTapTargets, type TapTarget } from './findTapTargets';
import { dragFinger } from './touch';

const TEXTS = [
  ...['3', '531', '(4,2x)*', '[43]23', '<3p|3p>', '5BB', '7', '12', LONG_SITESWAP],
  ...['', ' ', '532', '(4,', '<3p|', '-1', '#f00', '(10)(32.5).', 'mills'],
  ...['Warm-ups', 'Übungen 🤹', `O'Neill "100%"; --`, LONG_TRICK_NAME],
  'Trick: Tower\nSiteswap: 531\nHands: reverse',
];
const SWIPE_PROBABILITY = 0.15;
/** Screens with many controls would otherwise take most of a run. */
const BACK_PROBABILITY = 0.2;
const SWIPE_DISTANCE = 300;
const POLL_INTERVAL_MS = 40;
const RANDOM_RESOLUTION = 1_000_000;

/** Rows differ in their names and counts. Their labels are grouped by their number of parts. */
function getTargetKind({ label }: TapTarget): string {
  return label.includes(',') ? `row of ${label.split(',').length}` : label.split(' ')[0];
}

/** Taps, types and swipes in an order that depends only on the seed and on what is displayed. */
export class RandomUser {
  private readonly randomIntegers: Iterator<number>;
  private readonly useCountByKind = new Map<string, number>();
  private targets?: TapTarget[];

  constructor(
    private readonly page: Page,
    seed: number,
  ) {
    const integers = fc.infiniteStream(fc.noBias(fc.nat(RANDOM_RESOLUTION - 1)));
    [this.randomIntegers] = fc.sample(integers, { seed, numRuns: 1 });
  }

  /** Performs one action, waits for the screen to follow, and returns the action's description. */
  async performAction(): Promise<string> {
    const description = await this.sendInput(this.targets ?? (await this.waitForTargets()));
    this.targets = await this.waitForTargets();
    return description;
  }

  private async sendInput(targets: TapTarget[]): Promise<string> {
    if (this.getRandomFraction() < SWIPE_PROBABILITY) {
      const start = this.pickElement(targets);
      const distance = this.pickElement([-SWIPE_DISTANCE, SWIPE_DISTANCE]);
      await dragFinger(this.page, start, { x: start.x, y: start.y + distance });
      return `swipe ${distance} from ${start.label}`;
    }

    const backButton = targets.find(({ label }) => label === 'Back');
    const isGoingBack = backButton && this.getRandomFraction() < BACK_PROBABILITY;
    const target = isGoingBack ? backButton : this.pickRareTarget(targets);
    await this.page.touchscreen.tap(target.x, target.y);
    if (!target.isTextField) {
      return `tap ${target.label}`;
    }
    const text = this.pickElement(TEXTS);
    await this.page.evaluate(pastedText => navigator.clipboard.writeText(pastedText), text);
    await this.page.keyboard.press('ControlOrMeta+A');
    await this.page.keyboard.insertText(text);
    return `type ${JSON.stringify(text)} into ${target.label}`;
  }

  /** Waits until two consecutive readings agree, that is, until no control moves or mounts. */
  private async waitForTargets(): Promise<TapTarget[]> {
    let previousJson = '';
    for (;;) {
      const targets = await this.page.evaluate(findTapTargets);
      if (targets.length > 0 && JSON.stringify(targets) === previousJson) {
        return targets;
      }
      previousJson = JSON.stringify(targets);
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Prefers the kinds of target used least, so that a short run reaches many screens. */
  private pickRareTarget(targets: TapTarget[]): TapTarget {
    const getUseCount = (target: TapTarget) => this.useCountByKind.get(getTargetKind(target)) ?? 0;
    const candidates = Array.from({ length: 3 }, () => this.pickElement(targets));
    const [target] = candidates.sort((left, right) => getUseCount(left) - getUseCount(right));
    this.useCountByKind.set(getTargetKind(target), getUseCount(target) + 1);
    return target;
  }

  private pickElement<Value>(values: Value[]): Value {
    return values[Math.floor(this.getRandomFraction() * values.length)];
  }

  private getRandomFraction(): number {
    return this.randomIntegers.next().value / RANDOM_RESOLUTION;
  }
}
