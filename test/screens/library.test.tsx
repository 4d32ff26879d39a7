import { screen } from '@testing-library/react-native';
import { catalog } from '../../src/data/catalogQueries';
import { renderApp, renderAppWithData } from '../support/renderApp';
import { SAMPLE_DATA } from '../support/sampleData';
import { getButton, getButtonLabels, pressButton, typeText } from '../support/uiHelpers';

async function typeQuery(query: string): Promise<void> {
  await typeText('Search tricks', query);
}

function getRowLabels(): string[] {
  return getButtonLabels(/, \d+ props?/);
}

test('each category shows its trick count', async () => {
  await renderApp();
  for (const { id, name } of catalog.categories) {
    const trickCount = catalog.tricks.filter(trick => trick.categoryId === id).length;
    expect(getButton(`${name}, ${trickCount} tricks`)).toBeOnTheScreen();
  }
});

test('search lists the user’s trick before the catalog’s, with its list', async () => {
  await renderAppWithData(SAMPLE_DATA);
  await typeQuery('315');
  expect(getRowLabels().slice(0, 2)).toEqual(['Tower, 3 props', '531, 3 props']);
  expect(getButton(/^Tower, /)).toHaveTextContent(/In Warmups/);
});

test('search leaves out a stored trick that is in no list', async () => {
  await renderAppWithData(SAMPLE_DATA);
  await typeQuery('7531');
  expect(getRowLabels().filter(label => label === '7531, 4 props')).toHaveLength(1);
});

test('a query with no match says so', async () => {
  await renderApp();
  await typeQuery('qwerty');
  expect(screen.getByText('No tricks match')).toBeOnTheScreen();
});

test('an invalid siteswap is not offered for animation', async () => {
  await renderApp();
  await typeQuery('532');
  expect(screen.queryByText('Animate it')).not.toBeOnTheScreen();
});

test('an invalid siteswap is explained', async () => {
  await renderApp();
  await typeQuery('532');
  expect(screen.getByText(/average is not an integer/)).toBeOnTheScreen();
});

test('a name that starts with a digit is not taken for a siteswap', async () => {
  await renderApp();
  await typeQuery('3 ball unicycle');
  expect(screen.getByText('No tricks match')).toBeOnTheScreen();
});

test('clearing the search shows the categories again', async () => {
  await renderApp();
  await typeQuery('mills');
  await pressButton('Clear search');
  expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
});

test('the practice card ignores stored ticks that are no longer steps', async () => {
  await renderAppWithData(SAMPLE_DATA);
  expect(await screen.findByLabelText(/^Keep practising: Tower.* 0\/5 done$/)).toBeOnTheScreen();
});

test('the practice card skips a goal that the catalog lacks', async () => {
  const progress = {
    targetTrickId: 'absent',
    doneStepIds: [],
    lastPractisedAt: '2027-02-01T10:00:00.000Z',
  };
  const progressByTrickId = new Map([...SAMPLE_DATA.progressByTrickId, ['absent', progress]]);
  await renderAppWithData({ ...SAMPLE_DATA, progressByTrickId });
  expect(await screen.findByLabelText(/^Keep practising: Tower/)).toBeOnTheScreen();
});
