/** An absent field takes its default. */
export interface GeneratorPrefs {
  balls?: number;
  maxThrow?: number;
  period?: number;
  jugglers?: number;
  sync: boolean;
  multiplex: boolean;
  groundOnly: boolean;
  /** Excluded heights, as typed. */
  excluded?: string;
  limit?: number;
}

export type NumberFieldName = 'balls' | 'maxThrow' | 'period' | 'jugglers' | 'limit';

/** Preferences with every default filled in. */
export interface GeneratorSettings extends Required<Omit<GeneratorPrefs, 'excluded'>> {
  excludedHeights: number[];
}

export interface SearchStep {
  /** The results found during this step. */
  siteswaps: string[];
  /** For each result, whether it passes through the ground state. */
  groundStateFlags: boolean[];
  /** The share of the search space passed, from 0 to 1. */
  progress: number;
  /** True once the search is exhausted or has reached its limit. */
  isDone: boolean;
}

export interface PatternSearch {
  runStep(): SearchStep;
}

/** Why a search has no results, and the change that removes that obstacle. */
export interface NoResultCause {
  message: string;
  fixLabel: string;
  fix: Partial<GeneratorPrefs>;
}
