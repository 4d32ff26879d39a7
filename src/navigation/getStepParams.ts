import type { PracticeStep } from '../engine/practice/types';
import type { TrickReference } from '../types/trick';
import type { RootStackParamList } from './routes';

/** Returns the parameters with which the Animation screen shows `step` as a step of `goal`. */
export function getStepParams(
  goal: TrickReference,
  { id, trick }: PracticeStep,
): RootStackParamList['Animation'] {
  const reference = trick.source === 'bundled' ? { trickId: trick.id } : { unsavedTrick: trick };
  return { ...reference, practiceStep: { goal, stepId: id } };
}
