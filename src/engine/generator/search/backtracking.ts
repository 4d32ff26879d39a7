export const NO_CHOICE = -1;

/** One pass over the grid's cells, which makes one choice per depth. */
export interface SearchStage {
  /** Called each time the previous stage is complete, before the first choice. */
  startStage?(): void;
  /** Applies and returns the first viable choice from `minChoice` on, or returns `NO_CHOICE`. */
  applyNextChoice(depth: number, minChoice: number): number;
  undoChoice(depth: number, choice: number): void;
}

/** Work left in the current step. One unit is about as much as one applied choice. */
export interface WorkBudget {
  unitsLeft: number;
}

export type SearchOutcome = 'found' | 'paused' | 'exhausted';

interface Backtracking {
  /** Resumes until every stage is complete, the budget is spent or no choice is left. */
  findNextSolution(): SearchOutcome;
  /** Returns the applied choices, from the first depth of the first stage on. */
  getChoices(): number[];
}

/** Depth-first search through `stages` in order, with an explicit stack so that it can pause. */
export function createBacktracking(
  stages: SearchStage[],
  depthsPerStage: number,
  budget: WorkBudget,
): Backtracking {
  const maxChoiceCount = stages.length * depthsPerStage;
  const choices = new Array<number>(maxChoiceCount).fill(0);
  let choiceCount = 0;
  let minChoice = 0;

  function findNextSolution(): SearchOutcome {
    while (budget.unitsLeft > 0) {
      budget.unitsLeft--;
      const depth = choiceCount % depthsPerStage;
      const stageIndex = (choiceCount - depth) / depthsPerStage;
      // After a solution the stack is full, and the search resumes by backtracking.
      const choice =
        choiceCount < maxChoiceCount
          ? stages[stageIndex].applyNextChoice(depth, minChoice)
          : NO_CHOICE;
      if (choice !== NO_CHOICE) {
        choices[choiceCount++] = choice;
        minChoice = 0;
        if (choiceCount === maxChoiceCount) {
          return 'found';
        }
        if (depth === depthsPerStage - 1) {
          stages[stageIndex + 1].startStage?.();
        }
      } else if (choiceCount === 0) {
        return 'exhausted';
      } else {
        const lastChoice = choices[--choiceCount];
        const lastStage = stages[depth === 0 ? stageIndex - 1 : stageIndex];
        lastStage.undoChoice(choiceCount % depthsPerStage, lastChoice);
        minChoice = lastChoice + 1;
      }
    }
    return 'paused';
  }

  return { findNextSolution, getChoices: () => choices.slice(0, choiceCount) };
}
