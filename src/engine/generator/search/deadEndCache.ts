// Different choices often leave the turn stage in the same state. This memoises the states whose
// subtrees had no solution, so that each is searched once.

/** A dead end with fewer nodes than this is cheaper to search again than to store. */
const MIN_DEAD_END_NODE_COUNT = 3;
/** The cache is cleared at this size, which bounds the heap. */
const MAX_DEAD_END_COUNT = 75000;

interface DepthRecord {
  deadEndKeys: Set<string>;
  nodeCountOnEntry: number;
  possibleSolutionCountOnEntry: number;
}

/** `nodeCount` is the number of choices that the search has tried so far. */
interface DeadEndCache {
  /** Returns false when the state at `depth` is a known dead end. */
  tryEnterSubtree(depth: number, nodeCount: number): boolean;
  /** Stores the state at `depth` when its subtree had no solution. */
  leaveSubtree(depth: number, nodeCount: number): void;
  recordSolution(): void;
  /** Records a branch that was skipped because its solutions are rotations of earlier ones. */
  recordSkippedRotation(): void;
}

/** `getStateKey` must cover everything that decides whether the state at a depth has a solution. */
export function createDeadEndCache(
  maxDepth: number,
  getStateKey: (depth: number) => string,
): DeadEndCache {
  const records: DepthRecord[] = Array.from({ length: maxDepth + 1 }, () => ({
    deadEndKeys: new Set(),
    nodeCountOnEntry: 0,
    possibleSolutionCountOnEntry: 0,
  }));
  /** The solutions found, and the skipped branches that may contain some. */
  let possibleSolutionCount = 0;
  let deadEndCount = 0;

  return {
    tryEnterSubtree(depth, nodeCount) {
      const record = records[depth];
      record.nodeCountOnEntry = nodeCount;
      record.possibleSolutionCountOnEntry = possibleSolutionCount;
      return record.deadEndKeys.size === 0 || !record.deadEndKeys.has(getStateKey(depth));
    },
    leaveSubtree(depth, nodeCount) {
      const record = records[depth];
      if (
        possibleSolutionCount > record.possibleSolutionCountOnEntry ||
        nodeCount - record.nodeCountOnEntry < MIN_DEAD_END_NODE_COUNT
      ) {
        return;
      }
      if (++deadEndCount === MAX_DEAD_END_COUNT) {
        records.forEach(({ deadEndKeys }) => deadEndKeys.clear());
        deadEndCount = 0;
      }
      record.deadEndKeys.add(getStateKey(depth));
    },
    recordSolution() {
      possibleSolutionCount++;
    },
    recordSkippedRotation() {
      // Before the first solution there is none to be a rotation of, so the branch has none.
      if (possibleSolutionCount > 0) {
        possibleSolutionCount++;
      }
    },
  };
}
