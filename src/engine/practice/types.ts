import type { CatalogTrick } from '../../types/catalog';
import type { Movement, UnsavedTrick } from '../../types/trick';
import type { ParsedPattern } from '../notation/types';

export interface PracticeStep {
  /** The catalog id, or an id that depends only on a drill's notation and hand preset. */
  id: string;
  trick: CatalogTrick | UnsavedTrick;
  /** Why a derived step helps, shown to the user. Absent in a written path. */
  reason?: string;
}

/** A simplification of a goal. The catalog trick with the same throws and movement replaces it. */
export interface Drill {
  pattern: ParsedPattern;
  movement: Movement;
  name: string;
  reason: string;
  /** True for a simplification that is worth learning only when it is a known trick. */
  isCatalogOnly?: boolean;
}

export const NORMAL_HANDS: Movement = { handPreset: 'normal' };
