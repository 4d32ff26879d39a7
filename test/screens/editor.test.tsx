import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { EMPTY_DRAFT, EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { getDraft, updateDraft } from '../../src/store/draftStore';
import { createList } from '../../src/store/listStore';
import { setStoredData } from '../../src/store/storedData';
import type { EditorDraft } from '../../src/types/storedData';
import { saveToWarmups } from '../support/editorHelpers';
import { renderRoute } from '../support/renderRoute';
import { getStoredTricks } from '../support/storeHelpers';
import { getButton, pressButton, typeText } from '../support/uiHelpers';

function openEditor(draftFields: Partial<EditorDraft> = {}) {
  setStoredData(EMPTY_STORED_DATA);
  createList('Warmups');
  updateDraft(draftFields);
  return renderRoute('Editor');
}

async function selectText(label: string, start: number, end: number) {
  const nativeEvent = { selection: { start, end } };
  await fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent });
}

describe('a notation key', () => {
  test('replaces the selection', async () => {
    await openEditor({ siteswap: '4552' });
    await selectText('Siteswap', 1, 3);

    await pressButton('Insert comma');

    expect(getDraft().siteswap).toBe('4,2');
  });

  test('inserts after the previous key when no selection event has come between them', async () => {
    await openEditor({ siteswap: '3' });
    await selectText('Siteswap', 0, 0);

    await pressButton('Insert opening angle bracket');
    await pressButton('Insert vertical bar');

    expect(getDraft().siteswap).toBe('<|3');
  });

  test('inserts at the end of a pasted siteswap', async () => {
    const { clipboard } = await openEditor({ siteswap: '531' });
    await selectText('Siteswap', 1, 1);
    clipboard.readText.mockResolvedValue('(4,4)');
    await pressButton('Paste');

    await pressButton('Insert asterisk');

    expect(getDraft().siteswap).toBe('(4,4)*');
  });
});

test('names the limit for a valid siteswap whose loop has too many throws', async () => {
  await openEditor({ siteswap: '([11111111111]^999)' });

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

  test('a point that is out of reach gets a warning instead of the success message', async () => {
    await openEditor({ siteswap: '3', handPreset: 'custom', customHands: '(300)(10).' });

    expect(screen.getByText(/out of reach/)).toBeOnTheScreen();
    expect(screen.queryByText('The coordinates are ready.')).toBeNull();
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

test('text that was typed before an Undo gets an Undo of its own', async () => {
  await openEditor({ siteswap: '423' });
  await pressButton('Clear draft');
  await typeText('Siteswap', '97531');

  await pressButton('Undo');
  await pressButton('Undo');

  expect(getDraft().siteswap).toBe('97531');
});

test('Preview removes the Undo, which would change the draft behind it', async () => {
  await openEditor({ siteswap: '97531' });
  await pressButton('Notation guide');
  await pressButton(/^Multiplex/);

  await pressButton('Preview');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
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

  test('Undo after two identical pastes restores the draft from before the first', async () => {
    const { clipboard } = await openEditor(draftFields);
    clipboard.readText.mockResolvedValue('Trick: Shower\nSiteswap: 51\nHands: normal');

    await pressButton('Paste');
    await pressButton('Paste');
    await pressButton('Undo');

    expect(getDraft()).toMatchObject(draftFields);
  });

  test('unreadable text in a field gets a message and leaves the draft', async () => {
    const { haptics } = await openEditor(draftFields);

    await typeText('Siteswap', 'pattern=3;hss=2');

    expect(screen.getByText(/hand siteswap/)).toBeOnTheScreen();
    expect(haptics.playEvent).toHaveBeenCalledWith('error');
    expect(getDraft()).toMatchObject(draftFields);
  });

  test('a trick in a field closes the keyboard, which covers Save', async () => {
    await openEditor();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await typeText('Siteswap', 'Trick: Shower\nSiteswap: 51\nHands: normal');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('an empty clipboard gets a message', async () => {
    const { clipboard } = await openEditor();
    clipboard.readText.mockResolvedValue('');

    await pressButton('Paste');

    expect(screen.getByText(/nothing to paste/)).toBeOnTheScreen();
  });

  test('a clipboard failure gets a message', async () => {
    const { clipboard } = await openEditor();
    clipboard.readText.mockRejectedValue(new Error('Permission denied'));

    await pressButton('Paste');

    expect(screen.getByText(/clipboard could not be read/)).toBeOnTheScreen();
  });
});
