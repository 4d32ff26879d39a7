import { getPracticeSteps } from '../engine/practice/getPracticeSteps';
import { createPracticeIndex, type PracticeIndex } from '../engine/practice/practiceIndex';
import type { PracticeStep } from '../engine/practice/types';
import type { TrickContent } from '../types/trick';
import { catalog } from './catalogQueries';

let practiceIndex: PracticeIndex | undefined;

/** Returns the practice steps of any trick, or undefined when its siteswap is invalid. */
export function getTrickSteps(goal: TrickContent): PracticeStep[] | undefined {
  practiceIndex ??= createPracticeIndex(catalog.tricks, catalog.practicePaths);
  return getPracticeSteps(practiceIndex, goal);
}
