import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_DRAFT } from '../../src/constants/storedDefaults';
import { updateDraft, useDraftStore } from '../../src/store/draftStore';
import { putFavourite } from '../../src/store/favouriteStore';
import { createList } from '../../src/store/listStore';
import { saveTrickToList } from '../../src/store/trickActions';
import { getTrickById } from '../../src/store/trickLookup';
import { useTrickStore } from '../../src/store/trickStore';
import type { EditorDraft } from '../../src/types/storedData';
import { renderApp } from '../support/renderApp';
import { addList, createReference } from '../support/storeHelpers';
import { getButton, openMyLists, pressButton, typeText } from '../support/uiHelpers';

const getDraft = () => useDraftStore.getState().draft;
const getStoredTricks = () => Array.from(useTrickStore.getState().tricksById.values());

async function openEditor(draftFields: Partial<EditorDraft> = {}) {
  const services = await renderApp();
  await act(() => {
    createList('Warmups');
    updateDraft(draftFields);
  });
  await pressButton('New trick');
  return services;
}

async function saveToWarmups() {
  await pressButton('Save');
  await pressButton(/^Warmups, /);
}

/** Stores the trick "Tower" and opens it in the Editor, over a draft with `draftFields`. */
async function editStoredTrick(draftFields: Partial<EditorDraft> = {}) {
  await renderApp();
  await act(() => {
    saveTrickToList(createReference('531', { name: 'Tower' }), addList('Warmups').listId);
    updateDraft(draftFields);
  });
  await openMyLists();
  await pressButton(/^Warmups, /);
  await pressButton(/^Tower, /);
  await pressButton('Edit');
}

test('names the limit for a valid siteswap whose loop has too many throws', async () => {
  await openEditor({ siteswap: `([${'1'.repeat(21)}]^1000)` });

  expect(screen.getByText(/within 20,000 throws/)).toBeOnTheScreen();
});

describe('saving', () => {
  test('stores the cleaned notation, which also fills an empty name', async () => {
    await openEditor();
    await typeText('Siteswap', '5, 3, 1');
    expect(screen.getByText('Read as')).toBeOnTheScreen();

    await saveToWarmups();

    expect(getStoredTricks()).toMatchObject([{ name: '531', siteswap: '531', source: 'user' }]);
  });

  test('clears the draft', async () => {
    await openEditor({ siteswap: '441', name: 'Half box' });
    await saveToWarmups();
    expect(getDraft()).toEqual(EMPTY_DRAFT);
  });

  test('plays the save haptic', async () => {
    const { haptics } = await openEditor({ siteswap: '441' });
    await saveToWarmups();
    expect(haptics.playEvent).toHaveBeenCalledWith('save');
  });

  test('opens the list', async () => {
    await openEditor({ siteswap: '441' });
    await saveToWarmups();
    expect(screen.getByRole('heading', { name: 'Warmups' })).toBeOnTheScreen();
  });

  test.each([
    ['Name', 61, 'A name can have up to 60 characters.'],
    ['Description', 501, 'A description can have up to 500 characters.'],
  ])('is disabled by a %s of %i characters', async (label, length, message) => {
    await openEditor({ siteswap: '3' });

    await typeText(label, 'a'.repeat(length));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('custom hands', () => {
  test('invalid coordinates disable Preview and Save and keep their text', async () => {
    await openEditor({ siteswap: '3', handPreset: 'custom' });

    await typeText('Coordinates', '(10)(32,-200).');

    expect(screen.getByText('This point is below the floor.')).toBeOnTheScreen();
    expect(getButton('Preview')).toBeDisabled();
    expect(getButton('Save')).toBeDisabled();
    expect(getDraft().customHands).toBe('(10)(32,-200).');
  });

  test('a loop past the limit disables Save', async () => {
    await openEditor({ siteswap: '(3^998)', handPreset: 'custom', customHands: '((10)(32).)^7' });

    expect(screen.getByText(/within 5,000 beats/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('coordinates survive a change to another preset', async () => {
    await openEditor({ siteswap: '3', handPreset: 'custom', customHands: '(10' });

    await fireEvent.press(screen.getByRole('radio', { name: 'Reverse' }));

    expect(getButton('Save')).toBeEnabled();
    expect(getDraft().customHands).toBe('(10');
  });

  test.each([
    ['', '4'],
    ['423', '423'],
  ])('with the siteswap %j, the Columns starting point gives %s', async (siteswap, expected) => {
    await openEditor({ siteswap, handPreset: 'custom' });

    await pressButton('Columns');

    expect(getDraft().siteswap).toBe(expected);
    expect(getButton('Save')).toBeEnabled();
  });
});

test('a bounce whose kind has to change is explained', async () => {
  await openEditor({ siteswap: '5BHF5B5' });

  expect(screen.getByText(/shown as a force bounce/)).toBeOnTheScreen();
});

test('a guide example replaces the siteswap, and Undo restores it', async () => {
  await openEditor({ siteswap: '97531' });

  await pressButton('Notation guide');
  await pressButton(/^Multiplex/);
  expect(getDraft().siteswap).toBe('[54]24');

  await pressButton('Undo');
  expect(getDraft().siteswap).toBe('97531');
});

describe('pasting', () => {
  const draftFields = { name: 'Mine', siteswap: '532', handPreset: 'windmill' } as const;

  test('the button reads a Juggling Lab link and names the skipped settings', async () => {
    const { clipboard } = await openEditor();
    clipboard.readText.mockResolvedValue('jugglinglab.org/anim?pattern=441;hands=(32)(10).;bps=4');

    await pressButton('Paste');

    expect(getDraft()).toMatchObject({
      siteswap: '441',
      handPreset: 'custom',
      customHands: 'hands=(32)(10).',
    });
    expect(screen.getByText(/Settings skipped: bps/)).toBeOnTheScreen();
  });

  test('a bare siteswap changes only the siteswap', async () => {
    const { clipboard } = await openEditor(draftFields);
    clipboard.readText.mockResolvedValue('441');

    await pressButton('Paste');

    expect(getDraft()).toMatchObject({ ...draftFields, siteswap: '441' });
  });

  test('unreadable text in a field gets a message and leaves the draft', async () => {
    const { haptics } = await openEditor(draftFields);

    await typeText('Siteswap', 'pattern=3;hss=2');

    expect(screen.getByText(/hand siteswap/)).toBeOnTheScreen();
    expect(haptics.playEvent).toHaveBeenCalledWith('error');
    expect(getDraft()).toMatchObject(draftFields);
  });

  test('a clipboard failure gets a message', async () => {
    const { clipboard } = await openEditor();
    clipboard.readText.mockRejectedValue(new Error('Permission denied'));

    await pressButton('Paste');

    expect(screen.getByText(/clipboard could not be read/)).toBeOnTheScreen();
  });
});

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
    await editStoredTrick({ siteswap: '7' });
    expect(getDraft().siteswap).toBe('7');

    await pressButton(answer);

    expect(screen.getByLabelText('Siteswap')).toHaveDisplayValue(siteswap);
  });
});

test('Edit copy saves a new user trick with the movement of the bundled one', async () => {
  const millsMess = getTrickById('mills-mess')!;
  await renderApp();
  await act(() => {
    createList('Warmups');
    putFavourite({ trickId: millsMess.id, addedAt: '2027-01-01T00:00:00.000Z' });
  });
  await pressButton(/^Favourites/);
  await pressButton(/^Mills Mess, /);
  await pressButton('Edit copy');

  await saveToWarmups();

  const { name, siteswap, customHands } = millsMess;
  expect(getStoredTricks()).toMatchObject([{ name, siteswap, customHands, source: 'user' }]);
});
