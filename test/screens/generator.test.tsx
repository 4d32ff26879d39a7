import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { useGeneratorStore } from '../../src/store/generatorStore';
import { setStoredData } from '../../src/store/storedData';
import { renderRoute } from '../support/renderRoute';
import { getStoredTricks } from '../support/storeHelpers';
import { getButton, pressButton, typeText } from '../support/uiHelpers';

/** The step functions that are scheduled and neither finished nor stopped. */
const mockScheduledSteps = new Set<() => boolean>();

jest.mock('../../src/utils/scheduleSteps', () => ({
  scheduleSteps: (runStep: () => boolean) => {
    mockScheduledSteps.add(runStep);
    return () => mockScheduledSteps.delete(runStep);
  },
}));

async function runSteps(maxStepCount = Infinity) {
  await act(() => {
    for (let index = 0; index < maxStepCount && mockScheduledSteps.size > 0; index++) {
      const [runStep] = mockScheduledSteps;
      if (runStep()) {
        mockScheduledSteps.delete(runStep);
      }
    }
  });
}

const getResultCount = () => useGeneratorStore.getState().results.length;

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
}

async function generatePatterns(
  textsByLabel: Record<string, string> = {},
  maxStepCount = Infinity,
) {
  await fillFields(textsByLabel);
  await pressButton('Generate');
  await runSteps(maxStepCount);
}

const LONG_SEARCH = { Balls: '5', 'Highest throw': '9', Period: '8', Limit: '500' };

beforeEach(async () => {
  setStoredData(EMPTY_STORED_DATA);
  useGeneratorStore.setState(useGeneratorStore.getInitialState());
  await renderRoute('Tabs', { screen: 'MyLists' });
  await pressButton(/Generator/);
});

describe('a running search', () => {
  test('shows results and progress before it ends', async () => {
    await generatePatterns(LONG_SEARCH, 1);

    expect(screen.getByText(`${getResultCount()} found`)).toBeVisible();
    expect(getButton(/^64555555,/)).toBeVisible();
    expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(0);
  });

  test('shows further results only after an interval', async () => {
    await generatePatterns(LONG_SEARCH, 1);
    const firstCount = getResultCount();

    await runSteps(1);
    expect(getResultCount()).toBe(firstCount);

    jest.setSystemTime(Date.now() + 1000);
    await runSteps(1);
    expect(getResultCount()).toBeGreaterThan(firstCount);
  });

  test('stops on Cancel and keeps its results', async () => {
    await generatePatterns(LONG_SEARCH, 1);
    const resultCount = getResultCount();

    await pressButton('Cancel');
    await runSteps();

    expect(screen.getByText(`Cancelled at ${resultCount}`)).toBeVisible();
    expect(getButton(/^64555555,/)).toBeVisible();
  });

  test('says so when it is cancelled before its first result', async () => {
    await generatePatterns(LONG_SEARCH, 0);

    await pressButton('Cancel');

    expect(screen.getByText('Nothing found yet')).toBeOnTheScreen();
  });

  test('stops when the screen is left', async () => {
    await generatePatterns(LONG_SEARCH, 1);

    await pressButton('Back');

    expect(mockScheduledSteps.size).toBe(0);
  });

  test('is replaced by a new search', async () => {
    await generatePatterns(LONG_SEARCH, 1);

    await fillFields({ 'Highest throw': '7', Period: '5' });
    await fireEvent(screen.getByLabelText('Period'), 'submitEditing');
    await runSteps();

    expect(screen.getByText('All 39 found')).toBeVisible();
  });
});

describe('a finished search', () => {
  test('says that it stopped when there are more patterns than the limit', async () => {
    await generatePatterns({ Limit: '5' });

    expect(screen.getByText('Stopped at 5')).toBeVisible();
  });

  test('suggests a higher limit after the last result', async () => {
    await generatePatterns({ Limit: '2' });

    expect(screen.getByText(/Raise the limit/)).toBeOnTheScreen();
  });

  test('says when its results no longer match the form', async () => {
    await generatePatterns();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Multiplex' }));

    expect(screen.getByText('Settings changed')).toBeOnTheScreen();
  });

  test('says that it found all when there are exactly as many as the limit', async () => {
    await generatePatterns({ Limit: '6' });

    expect(screen.getByText('All 6 found')).toBeVisible();
  });

  test('without results names the cause, and its fix searches again', async () => {
    await generatePatterns({ Balls: '7' });
    expect(screen.getByText('No patterns match these settings.')).toBeOnTheScreen();
    expect(screen.getByText('7 balls need a highest throw of at least 7.')).toBeOnTheScreen();

    await pressButton('Raise it to 7');
    await runSteps();

    expect(screen.getByLabelText('Highest throw')).toHaveDisplayValue('7');
    expect(getButton('7, 7 props · Ground state')).toBeVisible();
  });

  test('without results loses its message when a setting changes', async () => {
    await generatePatterns({ Balls: '7' });

    await fillFields({ Balls: '4' });

    expect(screen.queryByText('No patterns match these settings.')).toBeNull();
  });

  test('stores a starred result as a generated trick with a name of at most 60 characters', async () => {
    await generatePatterns({ Balls: '12', Period: '12', Jugglers: '4', Limit: '1' });
    const [{ siteswap }] = useGeneratorStore.getState().results;
    expect(siteswap.length).toBeGreaterThan(60);

    await pressButton(`Star ${siteswap}`);

    expect(getStoredTricks()).toMatchObject([
      { siteswap, name: siteswap.slice(0, 60).trimEnd(), source: 'generated' },
    ]);
  });
});

describe('the form', () => {
  test.each([
    ['Balls', '13', 'Use 1 to 12.'],
    ['Highest throw', '0', 'Use 1 to 15.'],
    ['Period', '2.5', 'Use 1 to 12.'],
    ['Jugglers', '-1', 'Use 1 to 4.'],
    ['Limit', '1e2', 'Use 1 to 500.'],
    ['Leave out', '0 z', 'Use 0 to 15, not “z”.'],
  ])('refuses %s = %s with a message and keeps the text', async (label, text, message) => {
    await fillFields({ [label]: text });

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(getButton('Generate')).toBeDisabled();
  });

  test('steps an empty field from its default', async () => {
    await pressButton('Increase balls');

    expect(screen.getByLabelText('Balls')).toHaveDisplayValue('4');
  });

  test('steps a value that is out of range back into it', async () => {
    await fillFields({ Balls: '40' });

    await pressButton('Decrease balls');

    expect(screen.getByLabelText('Balls')).toHaveDisplayValue('12');
    expect(getButton('Increase balls')).toBeDisabled();
  });

  test('says that an odd synchronous period is rounded up', async () => {
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Synchronous' }));

    expect(screen.getByText('Synchronous rounds period 3 up to 4.')).toBeVisible();
  });

  test('says that the balls are shared when the jugglers have fewer than 3 each', async () => {
    await fillFields({ Jugglers: '2' });

    expect(screen.getByText('Balls is the total. For 3 each, use 6.')).toBeVisible();
  });

  test('shows how it read the excluded throws', async () => {
    await fillFields({ 'Leave out': '02, 11' });

    expect(screen.getByText('Leaving out heights 0, 2 and 11.')).toBeVisible();
  });
});
