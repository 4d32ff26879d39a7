import { create } from 'zustand';
import type { PracticeProgress, StoredData } from '../types/storedData';
import { omitKeys } from '../utils/maps';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { sortNewestFirst } from '../utils/sortNewestFirst';

export type PracticeState = Pick<StoredData, 'progressByTrickId'>;

const NO_STEP_IDS: readonly string[] = [];

export const usePracticeStore = create<PracticeState>(() => ({ progressByTrickId: new Map() }));

export function selectDoneStepIds(
  { progressByTrickId }: PracticeState,
  targetTrickId: string | undefined,
): readonly string[] {
  const progress = targetTrickId === undefined ? undefined : progressByTrickId.get(targetTrickId);
  return progress?.doneStepIds ?? NO_STEP_IDS;
}

/** Returns the progress of every goal, most recently practised first. */
export const selectRecentProgress = memoizeByIdentity(
  ({ progressByTrickId }: PracticeState): readonly PracticeProgress[] =>
    sortNewestFirst(progressByTrickId, progress => progress.lastPractisedAt),
);

export function getProgress(targetTrickId: string): PracticeProgress | undefined {
  return usePracticeStore.getState().progressByTrickId.get(targetTrickId);
}

export function putProgress(progress: PracticeProgress): void {
  usePracticeStore.setState(({ progressByTrickId }) => ({
    progressByTrickId: new Map(progressByTrickId).set(progress.targetTrickId, progress),
  }));
}

function setDoneStepIds(targetTrickId: string, doneStepIds: readonly string[]): void {
  putProgress({ targetTrickId, doneStepIds, lastPractisedAt: new Date().toISOString() });
}

/** Makes `targetTrickId` the goal last practised without changing its steps. */
export function recordPractice(targetTrickId: string): void {
  setDoneStepIds(targetTrickId, selectDoneStepIds(usePracticeStore.getState(), targetTrickId));
}

export function setStepDone(targetTrickId: string, stepId: string, isDone: boolean): void {
  const otherStepIds = selectDoneStepIds(usePracticeStore.getState(), targetTrickId).filter(
    doneStepId => doneStepId !== stepId,
  );
  setDoneStepIds(targetTrickId, isDone ? [...otherStepIds, stepId] : otherStepIds);
}

export function removeProgress(targetTrickIds: readonly string[]): void {
  usePracticeStore.setState(({ progressByTrickId }) => ({
    progressByTrickId: omitKeys(progressByTrickId, targetTrickIds),
  }));
}
