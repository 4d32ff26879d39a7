import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import {
  getProgress,
  recordPractice,
  selectRecentProgress,
  setStepDone,
  usePracticeStore,
} from '../../src/store/practiceStore';
import { setStoredData } from '../../src/store/storedData';

beforeEach(() => setStoredData(EMPTY_STORED_DATA));
afterEach(() => jest.useRealTimers());

test('ticking a step twice stores it once', () => {
  setStepDone('goal', 'step', true);
  setStepDone('goal', 'step', true);
  expect(getProgress('goal')?.doneStepIds).toEqual(['step']);
});

test("a step's tick belongs to one goal", () => {
  setStepDone('first goal', 'step', true);
  setStepDone('second goal', 'step', false);
  expect(getProgress('first goal')?.doneStepIds).toEqual(['step']);
});

test('recordPractice makes a goal the most recent and keeps its steps', () => {
  jest.useFakeTimers();
  setStepDone('first goal', 'step', true);
  jest.advanceTimersByTime(1);
  recordPractice('second goal');
  jest.advanceTimersByTime(1);
  recordPractice('first goal');
  expect(selectRecentProgress(usePracticeStore.getState())).toMatchObject([
    { targetTrickId: 'first goal', doneStepIds: ['step'] },
    { targetTrickId: 'second goal', doneStepIds: [] },
  ]);
});
