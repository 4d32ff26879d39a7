import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { ensureGoalId, selectGoalId } from '../../src/store/goalIds';
import { usePracticeStore } from '../../src/store/practiceStore';
import { setStoredData } from '../../src/store/storedData';
import { getStoredTrick, useTrickStore } from '../../src/store/trickStore';
import { SAMPLE_DATA, TOWER_TRICK } from '../support/sampleData';
import { createReference } from '../support/storeHelpers';

function ensureUnsavedGoalId(siteswap: string): string | undefined {
  const reference = createReference(siteswap);
  return ensureGoalId(reference.unsavedTrick, reference);
}

beforeEach(() => setStoredData(EMPTY_STORED_DATA));

test('a copy of a catalog trick shares the progress of that trick', () => {
  expect(selectGoalId(usePracticeStore.getState(), TOWER_TRICK)).toBe('siteswap-531');
});

test('a copy that has stored progress keeps it', () => {
  setStoredData(SAMPLE_DATA);
  expect(selectGoalId(usePracticeStore.getState(), TOWER_TRICK)).toBe('trick-tower');
});

test('a copy with another movement has its own progress', () => {
  const goal = { ...TOWER_TRICK, handPreset: 'windmill' } as const;
  expect(selectGoalId(usePracticeStore.getState(), goal)).toBe('trick-tower');
});

test('practising a typed catalog pattern stores no trick', () => {
  expect(ensureUnsavedGoalId('531')).toBe('siteswap-531');
  expect(useTrickStore.getState().tricksById.size).toBe(0);
});

test('practising a typed pattern that the catalog lacks stores it', () => {
  expect(getStoredTrick(ensureUnsavedGoalId('97522')!)?.siteswap).toBe('97522');
});
