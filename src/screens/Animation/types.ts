import type { AnimatedTrick } from '../../engine/analyzeTrick';
import type { Trick } from '../../store/trickLookup';
import type { StepReference } from '../../types/practice';
import type { TrickReference } from '../../types/trick';

/** A valid trick that the Animation screen shows. */
export interface PlayedTrick {
  reference: TrickReference;
  trick: Trick;
  animatedTrick: AnimatedTrick;
  /** Set when the trick was opened as a step toward a goal. */
  practiceStep?: StepReference;
}
