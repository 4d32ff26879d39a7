import type { TrickReference } from './trick';

/** Identifies one practice step of a goal. */
export interface StepReference {
  goal: TrickReference;
  stepId: string;
}
