// Flows between the Editor and other screens, in which the draft can replace a stored trick.
import { act, screen } from '@testing-library/react-native';
import { EMPTY_DRAFT, EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { getDraft, updateDraft } from '../../src/store/draftStore';
import { putFavourite } from '../../src/store/favouriteStore';
import { setStoredData } from '../../src/store/storedData';
import { renameTrick, saveTrickToList } from '../../src/store/trickActions/saveTricks';
import { getTrickById } from '../../src/store/trickLookup';
import { saveToWarmups } from '../support/editorHelpers';
import { renderRoute } from '../support/renderRoute';
import { addList, createReference, getStoredTricks } from '../support/storeHelpers';
import { pressButton, typeText } from '../support/uiHelpers';

/** Stores 531 as `trickName`, and opens it in the Editor from its list. */
async function editStoredTrick({ trickName = 'Tower', draftSiteswap = '' } = {}) {
  saveTrickToList(createReference('531', { name: trickName }), addList('Warmups').listId);
  updateDraft({ siteswap: draftSiteswap });
  await renderRoute('Tabs', { screen: 'MyLists' });
  await pressButton(/^Warmups, /);
  await pressButton(new RegExp(`^${trickName}, `));
  await pressButton('Edit');
}

/** Leaves the Editor, Animation and List screens. */
async function returnToTabs() {
  for (let screenCount = 3; screenCount > 0; screenCount--) {
    await pressButton('Back');
  }
}

beforeEach(() => setStoredData(EMPTY_STORED_DATA));

describe('editing a stored trick', () => {
  test('Save overwrites it', async () => {
    await editStoredTrick();

    await typeText('Siteswap', '441');
    await saveToWarmups();

    expect(getStoredTricks()).toMatchObject([{ name: 'Tower', siteswap: '441' }]);
  });

  test('a pasted trick is saved beside it', async () => {
    await editStoredTrick();

    await typeText('Name', 'Trick: Shower Siteswap: 51 Hands: normal');
    await saveToWarmups();

    expect(getStoredTricks().map(({ name }) => name)).toEqual(['Tower', 'Shower']);
  });

  test('leaving without a change leaves no draft', async () => {
    await editStoredTrick();

    await pressButton('Back');

    expect(getDraft()).toEqual(EMPTY_DRAFT);
  });

  test('opening it again continues the unsaved changes', async () => {
    await editStoredTrick();
    await typeText('Siteswap', '44');

    await pressButton('Back');
    await pressButton('Edit');

    expect(screen.getByLabelText('Siteswap')).toHaveDisplayValue('44');
  });

  test.each([
    ['Keep draft', '7'],
    ['Replace', '531'],
  ])('over an unsaved draft, "%s" leaves the siteswap %s', async (answer, siteswap) => {
    await editStoredTrick({ draftSiteswap: '7' });
    expect(getDraft().siteswap).toBe('7');

    await pressButton(answer);

    expect(screen.getByLabelText('Siteswap')).toHaveDisplayValue(siteswap);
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

  expect(getStoredTricks().map(trick => trick.siteswap)).toEqual(['531', '423']);
});

test('the create button offers to continue an abandoned edit', async () => {
  await editStoredTrick();
  await typeText('Description', 'x');
  await returnToTabs();

  await pressButton('New trick');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('x');
});

test('an edit that was reverted by typing leaves no draft', async () => {
  await editStoredTrick();
  await typeText('Siteswap', '53');
  await typeText('Siteswap', '531');

  await pressButton('Back');

  expect(getDraft().editedTrickId).toBeUndefined();
});

test('a name that repeated the siteswap follows the new siteswap', async () => {
  await editStoredTrick({ trickName: '531' });

  await typeText('Siteswap', '441');
  await saveToWarmups();

  expect(getStoredTricks()).toMatchObject([{ name: '441', siteswap: '441' }]);
});

test('Save to list in a preview updates the edited trick', async () => {
  await editStoredTrick();
  await typeText('Siteswap', '51');

  await pressButton('Preview');
  await saveToWarmups('Save to list');

  expect(getStoredTricks()).toMatchObject([{ name: 'Tower', siteswap: '51' }]);
});

test('saving an unfinished edit keeps a rename that was made meanwhile', async () => {
  await editStoredTrick();
  await typeText('Description', 'x');

  await act(() => renameTrick(getStoredTricks()[0].id, 'Renamed'));
  await saveToWarmups();

  expect(getStoredTricks()).toMatchObject([{ name: 'Renamed', description: 'x' }]);
});

test('Edit copy returns to the open Editor instead of adding a second', async () => {
  await editStoredTrick();
  await pressButton('Generator');
  await pressButton('Generate');
  await pressButton(/^441, /);

  await pressButton('Edit copy');

  expect(screen.getAllByLabelText('Siteswap', { includeHiddenElements: true })).toHaveLength(1);
});

test.each([
  ['Edit copy', ''],
  ['Edit', 'Ladder'],
])('"%s" on the practised draft keeps that draft after Back', async (buttonName, name) => {
  updateDraft({ name, siteswap: '97522' });
  await renderRoute('Tabs');
  await pressButton('New trick');
  await pressButton('Preview');
  await pressButton('Practice steps');
  await pressButton('Mark as done');
  await pressButton('Watch the goal');

  await pressButton(buttonName);
  await pressButton('Back');

  expect(getDraft()).toEqual({ ...EMPTY_DRAFT, name, siteswap: '97522' });
});

test('Edit copy saves a new user trick with the movement of the bundled one', async () => {
  const millsMess = getTrickById('mills-mess')!;
  addList('Warmups');
  putFavourite({ trickId: millsMess.id, addedAt: '2027-01-01T00:00:00.000Z' });
  await renderRoute('Favourites');
  await pressButton(/^Mills Mess, /);
  await pressButton('Edit copy');

  await saveToWarmups();

  const { name, siteswap, customHands } = millsMess;
  expect(getStoredTricks()).toMatchObject([{ name, siteswap, customHands, source: 'user' }]);
});
