import { scheduleSteps } from '../../src/utils/scheduleSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a step that takes 4 ms on the fake clock and finishes on call `stepCount`. */
function createStep(stepCount: number) {
  const runStep = jest.fn((): boolean => {
    jest.setSystemTime(Date.now() + 4);
    return runStep.mock.calls.length === stepCount;
  });
  return runStep;
}

test('yields once its time slice is used', () => {
  const runStep = createStep(10);
  scheduleSteps(runStep);

  jest.runOnlyPendingTimers();

  expect(runStep).toHaveBeenCalledTimes(3);
});

test('runs steps until one reports the end', () => {
  const runStep = createStep(5);
  scheduleSteps(runStep);

  jest.runAllTimers();

  expect(runStep).toHaveBeenCalledTimes(5);
});

test('runs no step after it is stopped', () => {
  const runStep = createStep(10);
  const stopSteps = scheduleSteps(runStep);
  jest.runOnlyPendingTimers();

  stopSteps();
  jest.runAllTimers();

  expect(runStep).toHaveBeenCalledTimes(3);
});
