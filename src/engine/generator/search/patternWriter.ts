// A pattern can be written in one form for each rotation and relabelling. Its canonical form is the
// one with the greatest cell codes, among those that start in the ground state when there are any.
// The forms are compared one cell at a time, and each is dropped at its first smaller code.

import { encodeCell, getTargetOffset } from './cellCodes';
import { createPatternFormatter } from './patternFormatter';
import type { SearchState } from './searchState';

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

/** Returns a function that writes the finished pattern in `state` in its canonical form. */
export function createPatternWriter(state: SearchState): () => string {
  const { grid, cellTurns, targetLanes, budget } = state;
  const { rowCount, laneCount, cellCount } = grid;
  const formatCodes = createPatternFormatter(grid);
  const rowForms = listRowForms(state);
  // Every call reuses these two arrays. Only the first `formCount` of `forms` are still candidates.
  const codes = new Array<number>(cellCount).fill(0);
  const forms = rowForms.flat();

  /** Fills `forms` with those that start on a row of `rowMask`, and returns their number. */
  function selectStartForms(rowMask: number): number {
    let formCount = 0;
    for (let row = 0; row < rowCount; row++) {
      if (rowMask & (1 << row)) {
        const startForms = rowForms[row];
        for (let index = 0; index < startForms.length; index++) {
          forms[formCount++] = startForms[index];
        }
      }
    }
    return formCount;
  }

  function encodeFormCell(form: Form, cell: number): number {
    const lane = cell % laneCount;
    const { oldLane, targetOffsets } = form.laneSources[lane];
    const oldCell = (form.startCell + cell - lane + oldLane) % cellCount;
    return encodeCell(cellTurns[oldCell].heights, targetLanes[oldCell], targetOffsets);
  }

  return function writePattern() {
    let formCount = selectStartForms(state.groundMask || state.groundMasks.allRows);
    let comparisonCount = 0;
    for (let cell = 0; cell < cellCount; cell++) {
      let greatestCode = -1;
      let keptCount = 0;
      for (let index = 0; index < formCount; index++) {
        const form = forms[index];
        const code =
          laneCount === 1
            ? cellTurns[(form.startCell + cell) % cellCount].singleLaneCode
            : encodeFormCell(form, cell);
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
    budget.unitsLeft -= Math.ceil(comparisonCount / COMPARISONS_PER_WORK_UNIT);
    const isSymmetric = formCount > 1;
    return formatCodes(codes, isSymmetric);
  };
}
