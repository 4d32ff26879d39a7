import { createPatternFormatter, encodeCell, getTargetOffset } from './cellCodes';
import type { SearchState } from './searchState';
import type { Turn } from './turns';

const COMPARISONS_PER_WORK_UNIT = 2;

/** Where one lane of a relabelled pattern comes from. */
interface LaneSource {
  oldLane: number;
  /** By old target lane: the target offset after relabelling. */
  targetOffsets: number[];
}

/** One way to write the pattern: a rotation and a relabelling. */
interface Form {
  startCell: number;
  laneSources: LaneSource[];
}

/** Returns, for each row, the forms that start on it. */
function listRowForms({ grid, relabellings }: SearchState): Form[][] {
  const relabelledLanes = relabellings.map(({ newLanes, oldLanes }) =>
    oldLanes.map((oldLane, lane) => ({
      oldLane,
      targetOffsets: newLanes.map(targetLane => getTargetOffset(grid, lane, targetLane)),
    })),
  );
  return Array.from({ length: grid.rowCount }, (_, row) =>
    relabelledLanes.map(laneSources => ({ startCell: row * grid.laneCount, laneSources })),
  );
}

/**
 * Returns a function that writes the finished pattern in its canonical form: the greatest of its
 * rotations and relabellings, among those that start in the ground state when there are any.
 */
export function createPatternWriter(
  state: SearchState,
): (cellTurns: Turn[], groundMask: number) => string {
  const { grid, targetLanes, budget } = state;
  const { laneCount, cellCount } = grid;
  const { allRows } = state.groundMasks;
  const formatPattern = createPatternFormatter(grid);
  const rowForms = listRowForms(state);
  const codes = new Array<number>(cellCount).fill(0);
  /** The first `formCount` are the forms that have been greatest in every cell so far. */
  const forms = rowForms.flat();

  function selectStartForms(groundMask: number): number {
    let formCount = 0;
    for (let row = 0, rows = groundMask || allRows; rows > 0; row++, rows >>= 1) {
      if (rows & 1) {
        const startForms = rowForms[row];
        for (let index = 0; index < startForms.length; index++) {
          forms[formCount++] = startForms[index];
        }
      }
    }
    return formCount;
  }

  function encodeFormCell(cellTurns: Turn[], form: Form, cell: number): number {
    const lane = cell % laneCount;
    const { oldLane, targetOffsets } = form.laneSources[lane];
    const oldCell = (form.startCell + cell - lane + oldLane) % cellCount;
    return encodeCell(cellTurns[oldCell].heights, targetLanes[oldCell], targetOffsets);
  }

  return (cellTurns, groundMask) => {
    let formCount = selectStartForms(groundMask);
    let comparisonCount = 0;
    for (let cell = 0; cell < cellCount; cell++) {
      let greatestCode = -1;
      let keptCount = 0;
      for (let index = 0; index < formCount; index++) {
        const form = forms[index];
        const code =
          laneCount === 1
            ? cellTurns[(form.startCell + cell) % cellCount].singleLaneCode
            : encodeFormCell(cellTurns, form, cell);
        if (code > greatestCode) {
          greatestCode = code;
          keptCount = 0;
        }
        if (code === greatestCode) {
          forms[keptCount++] = form;
        }
      }
      comparisonCount += formCount;
      formCount = keptCount;
      codes[cell] = greatestCode;
    }
    budget.remaining -= Math.ceil(comparisonCount / COMPARISONS_PER_WORK_UNIT);
    return formatPattern(codes, formCount > 1);
  };
}
