import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { putTricks } from '../../src/store/trickStore';
import { renderApp, renderAppWithData } from '../support/renderApp';
import { renderRoute } from '../support/renderRoute';
import { SAMPLE_DATA, TOWER_TRICK } from '../support/sampleData';
import { getButton, pressButton } from '../support/uiHelpers';

function getStep(stepNumber: number) {
  return screen.getByRole('checkbox', { name: new RegExp(`^Step ${stepNumber}:`) });
}

async function openCascadeSteps() {
  const services = await renderApp();
  await pressButton(/^Start here/);
  return services;
}

async function checkAllSteps(): Promise<void> {
  for (const checkbox of screen.getAllByRole('checkbox')) {
    await fireEvent.press(checkbox);
  }
}

test('a tick updates the count', async () => {
  await openCascadeSteps();
  await fireEvent.press(getStep(1));
  expect(screen.getByText('1/6')).toBeOnTheScreen();
});

test('a tick plays one haptic', async () => {
  const { haptics } = await openCascadeSteps();
  await fireEvent.press(getStep(1));
  expect(haptics.playEvent.mock.calls).toEqual([['tick']]);
});

test('a second press removes the tick', async () => {
  await openCascadeSteps();
  await fireEvent.press(getStep(1));
  await fireEvent.press(getStep(1));
  expect(getStep(1)).not.toBeChecked();
});

test('"Mark as done" ticks the first step that is not done', async () => {
  await openCascadeSteps();
  await fireEvent.press(getStep(1));
  await fireEvent.press(getStep(3));
  await pressButton('Mark as done');
  expect(getStep(2)).toBeChecked();
  expect(getStep(4)).not.toBeChecked();
});

test('a finished goal offers goals that build on it', async () => {
  await openCascadeSteps();
  await checkAllSteps();
  expect(screen.getByText('All steps done')).toBeOnTheScreen();
  expect(getButton(/^Over the top,/)).toBeOnTheScreen();
});

describe('while a step plays', () => {
  test('"Done, next" plays the following step', async () => {
    await openCascadeSteps();
    await pressButton(/^One ball.*, 1 prop$/);
    await pressButton('Done, next');
    expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
  });

  test('Back returns to the checklist with the watched steps ticked', async () => {
    await openCascadeSteps();
    await pressButton(/^One ball.*, 1 prop$/);
    await pressButton('Done, next');
    await pressButton('Done, next');
    await pressButton('Back');
    expect(screen.getByText('2/6')).toBeOnTheScreen();
  });

  test('"Next step" keeps the tick of a step that is done', async () => {
    await openCascadeSteps();
    await fireEvent.press(getStep(1));
    await pressButton(/^One ball.*, 1 prop$/);
    await pressButton('Next step');
    await pressButton('Back');
    expect(getStep(1)).toBeChecked();
  });

  test('the last step returns to the checklist', async () => {
    await openCascadeSteps();
    await pressButton(/^Six throws and stop,/);
    await pressButton('Done');
    expect(getStep(6)).toBeChecked();
  });
});

test('ticks are stored per goal', async () => {
  await openCascadeSteps();
  await checkAllSteps();
  await pressButton(/^Over the top,/);
  expect(getStep(1)).not.toBeChecked();
});

test('the first drill has nothing to learn first', async () => {
  await renderRoute('Practice', { trickId: 'one-ball' });
  expect(screen.getByText('Nothing to learn first')).toBeOnTheScreen();
});

test('a goal that is deleted while its steps are open says so', async () => {
  await renderAppWithData(SAMPLE_DATA);
  await pressButton(/^Keep practising: Tower/);
  await act(() => deleteTrick(TOWER_TRICK.id));
  expect(screen.getByText('This trick was deleted')).toBeOnTheScreen();
});

test('a stored goal with an invalid siteswap says so', async () => {
  await renderAppWithData(SAMPLE_DATA);
  await pressButton(/^Keep practising: Tower/);
  await act(() => putTricks([{ ...TOWER_TRICK, siteswap: '532' }]));
  expect(screen.getByText('This pattern can’t be juggled')).toBeOnTheScreen();
});
