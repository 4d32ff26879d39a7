import type { Movement } from '../../types/trick';
import type { ParsedPattern } from '../notation/types';
import { estimateDifficulty, getHeightStatistics } from './estimateDifficulty';
import { getSkills, type Skills } from './getSkills';
import { getMovementKey } from './getTrickKey';

/** The properties of one trick that practice steps are derived from. */
export interface Profile {
  pattern: ParsedPattern;
  movement: Movement;
  movementKey: string;
  skills: Skills;
  maxHeight: number;
  /** Props per juggler, counting only the highest throw of each multiplex. */
  load: number;
  /**
   * A continuous difficulty. Every step has a strictly lower level than its goal, so no trick can be
   * its own prerequisite.
   */
  level: number;
}

/** The level is an estimate for normal hands, which `resolveProfile` and the index adjust. */
export function createProfile(pattern: ParsedPattern, movement: Movement): Profile {
  const skills = getSkills(pattern);
  const statistics = getHeightStatistics(pattern);
  return {
    pattern,
    movement,
    movementKey: getMovementKey(movement),
    skills,
    maxHeight: statistics.maxHeight,
    load: statistics.load,
    level: estimateDifficulty(pattern, statistics, skills),
  };
}
