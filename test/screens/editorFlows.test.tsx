// Flows that cross the Editor and other screens, where the one draft meets stored tricks.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { useDraftStore } from '../../src/store/draftStore';
import { createList, selectLists, useListStore } from '../../src/store/listStore';
import { renameTrick, saveTrickToList } from '../../src/store/trickActions';
import { useTrickStore } from '../../src/store/trickStore';
import { renderApp } from '../support/renderApp';
import { openMyLists, pressButton } from '../support/uiHelpers';

const getTricks = () => Array.from(useTrickStore.getState().tricksById.values());
const getListId = () => selectLists(useListStore.getState())[0].id;
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function createReference(name, siteswap, description?) {
  return { unsavedTrick: { name, siteswap, description, handPreset: 'normal', source: 'user' } };
}

async function saveToWarmups(buttonName = 'Save') {
  await pressButton(buttonName);
  await pressButton(/^Warmups, /);
}

/** Stores 531 under `name` and opens it in the Editor. */
async function editStoredTrick(name = 'Tower') {
  await act(() => {
    saveTrickToList(createReference(name, '531'), getListId());
  });
  await openMyLists();
  await pressButton(/^Warmups, /);
  await pressButton(new RegExp(`^${name}, `));
  await pressButton('Edit');
}

async function returnToTabs() {
  for (let screenCount = 3; screenCount > 0; screenCount--) {
    await pressButton('Back');
  }
}

beforeEach(async () => {
  await renderApp();
  await act(() => {
    createList('Warmups');
  });
});

test('a new trick does not overwrite a trick whose edit was abandoned', async () => {
  await editStoredTrick();
  await typeText('Description', 'x');
  await returnToTabs();

  await pressButton('New trick');
  await pressButton('Discard');
  await typeText('Siteswap', '423');
  await saveToWarmups();

  expect(getTricks().map(trick => trick.siteswap)).toEqual(['531', '423']);
});

test('the create button offers to continue an abandoned edit', async () => {
  await editStoredTrick();
  await typeText('Description', 'x');
  await returnToTabs();

  await pressButton('New trick');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('x');
});

test('an edit that was reverted by hand leaves no draft', async () => {
  await editStoredTrick();
  await typeText('Siteswap', '53');
  await typeText('Siteswap', '531');

  await pressButton('Back');

  expect(useDraftStore.getState().draft.editedTrickId).toBeUndefined();
});

test('a name that repeated the siteswap follows the new siteswap', async () => {
  await editStoredTrick('531');

  await typeText('Siteswap', '441');
  await saveToWarmups();

  expect(getTricks()).toMatchObject([{ name: '441', siteswap: '441' }]);
});

test('Save to list in a preview updates the edited trick', async () => {
  await editStoredTrick();
  await typeText('Siteswap', '51');

  await pressButton('Preview');
  await saveToWarmups('Save to list');

  expect(getTricks()).toMatchObject([{ name: 'Tower', siteswap: '51' }]);
});

test('saving an unfinished edit keeps a rename that was made meanwhile', async () => {
  await editStoredTrick();
  await typeText('Description', 'x');

  await act(() => renameTrick(getTricks()[0].id, 'Renamed'));
  await saveToWarmups();

  expect(getTricks()).toMatchObject([{ name: 'Renamed', description: 'x' }]);
});

test('Edit copy returns to the open Editor instead of adding a second', async () => {
  await editStoredTrick();
  await pressButton('Generator');
  await pressButton('Generate');
  await pressButton(/^441, /);

  await pressButton('Edit copy');

  expect(screen.getAllByLabelText('Siteswap', { includeHiddenElements: true })).toHaveLength(1);
});

test('text typed before an Undo can be brought back', async () => {
  await pressButton('New trick');
  await typeText('Siteswap', '423');
  await pressButton('Clear draft');
  await typeText('Siteswap', '97531');

  await pressButton('Undo');
  await pressButton('Undo');

  expect(screen.getByLabelText('Siteswap')).toHaveDisplayValue('97531');
});

describe('a named trick that is starred but in no list', () => {
  beforeEach(() => act(() => toggleFavourite(createReference('Alpha', '7531', 'My notes'))));

  test('keeps its text when the same pattern is saved under another name', async () => {
    await act(() => {
      saveTrickToList(createReference('7531', '7531'), getListId());
    });

    expect(getTricks()).toMatchObject([
      { name: 'Alpha', description: 'My notes' },
      { name: '7531' },
    ]);
  });

  test('is found by search', async () => {
    await fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'alpha');

    expect(await screen.findByRole('button', { name: /^Alpha, / })).toBeOnTheScreen();
  });

  test('is the only one removed by a double tap in Favourites', async () => {
    await act(() => toggleFavourite({ trickId: 'cascade' }));
    await pressButton(/^Favourites/);
    jest.spyOn(Date, 'now').mockReturnValue(0);

    await pressButton('Unstar Alpha');
    await pressButton('Unstar Cascade');
    jest.mocked(Date.now).mockRestore();

    expect(screen.getByRole('button', { name: 'Unstar Cascade' })).toBeOnTheScreen();
  });
});

test('the Generator says when its results no longer match the form', async () => {
  await pressButton(/^Generator/);
  await pressButton('Generate');
  await screen.findByText('All 6 found');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Multiplex' }));

  expect(screen.getByText('Settings changed')).toBeOnTheScreen();
});
