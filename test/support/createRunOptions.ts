const SEED = 97531;

/** Returns the options of `fc.assert` for `runCount` cases that are the same in every run. */
export function createRunOptions(runCount: number): { seed: number; numRuns: number } {
  return { seed: SEED, numRuns: runCount };
}
