import { getPracticeSteps } from '../engine/practice/getPracticeSteps';
import type { PracticeStep } from '../engine/practice/types';
import type { TrickContent } from '../types/trick';
import { getPracticeIndex } from './catalogPracticeIndex';

/** Returns the practice steps of any trick, or undefined when its siteswap is invalid. */
export function getTrickSteps(goal: TrickContent): PracticeStep[] | undefined {
  return getPracticeSteps(getPracticeIndex(), goal);
}
