import { fireEvent, screen } from '@testing-library/react-native';
import { resetSettings, updateSettings, useSettingsStore } from '../../src/store/settingsStore';
import { createList } from '../../src/store/listStore';
import * as saveTricks from '../../src/store/trickActions/saveTricks';
import { renderRoute } from '../support/renderRoute';
import { addList, createReference } from '../support/storeHelpers';
import { advanceMilliseconds, getButton, moveSpeedSlider, pressButton } from '../support/uiHelpers';

beforeEach(() => {
  resetSettings();
});

test('shows the error and no controls for an invalid pattern', async () => {
  await renderRoute('Animation', createReference('532'));

  expect(screen.getByText(/average is not an integer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test('says that a trick with an unknown id was deleted', async () => {
  await renderRoute('Animation', { trickId: 'unknown-id' });

  expect(screen.getByText('This trick was deleted')).toBeOnTheScreen();
});

test('says when a hyperforce bounce is shown as a force bounce', async () => {
  await renderRoute('Animation', createReference('5BHF5B5'));

  expect(screen.getByText(/shown as a force bounce/)).toBeOnTheScreen();
});

test('starts at the default speed', async () => {
  updateSettings({ defaultSpeed: 1.5 });

  await renderRoute('Animation', createReference('3'));

  expect(screen.getByText('1.5×')).toBeOnTheScreen();
});

test('does not store a change of speed', async () => {
  await renderRoute('Animation', createReference('3'));

  await moveSpeedSlider(0.5);

  expect(screen.getByText('0.5×')).toBeOnTheScreen();
  expect(useSettingsStore.getState().settings.defaultSpeed).toBe(1);
});

test('holds the wake lock while playing', async () => {
  const { wakeLock } = await renderRoute('Animation', createReference('3'));

  expect(wakeLock.acquire).toHaveBeenCalledTimes(1);
  expect(wakeLock.release).not.toHaveBeenCalled();
});

test.each(['Pause', 'Step forward', 'Practice steps'])(
  'releases the wake lock after %s',
  async buttonName => {
    const { wakeLock } = await renderRoute('Animation', createReference('3'));

    await pressButton(buttonName);

    expect(wakeLock.release).toHaveBeenCalledTimes(1);
  },
);

test('offers Edit copy for a catalog trick', async () => {
  await renderRoute('Animation', { trickId: 'cascade' });

  expect(getButton('Edit copy')).toBeOnTheScreen();
});

test('offers Edit for a trick in a list', async () => {
  const [trickId] = addList('Warmups', ['441']).trickIds;

  await renderRoute('Animation', { trickId });

  expect(getButton('Edit')).toBeOnTheScreen();
});

test('shows the props that start in each hand', async () => {
  await renderRoute('Animation', createReference('5'));

  await pressButton('Info');

  expect(screen.getByLabelText('Right hand: 3, throws first')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left hand: 2')).toBeOnTheScreen();
});

test('names the juggler and the first hand in the starting props of a passing pattern', async () => {
  await renderRoute('Animation', createReference('<3|L3>'));

  await pressButton('Info');

  expect(screen.getByLabelText('Juggler 2, Left hand: 2, throws first')).toBeOnTheScreen();
  expect(screen.getByLabelText('Juggler 2, Right hand: 1')).toBeOnTheScreen();
});

test("choosing a juggler in the View sheet switches the juggler's view on", async () => {
  await renderRoute('Animation', createReference('<3p|3p>'));
  await pressButton('View');

  await fireEvent.press(screen.getByRole('radio', { name: 'Juggler 2' }));

  expect(screen.getByRole('radio', { name: 'Juggler 2' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Juggler’s view' })).toBeChecked();
});

describe('the notation of a 600-beat pattern', () => {
  beforeEach(async () => {
    await renderRoute('Animation', createReference(`${'3'.repeat(598)}42`));
    const layout = { width: 340, height: 38 };
    await fireEvent(screen.getByTestId('notation-viewport'), 'layout', { nativeEvent: { layout } });
  });

  test('mounts only the throws near the view', () => {
    // Two and a quarter views of 340 pixels hold 19 columns of 42.
    expect(screen.getAllByText(/^[234]$/)).toHaveLength(19);
  });

  test('mounts the last throws after a step back from the start', async () => {
    await pressButton('Step back');
    await advanceMilliseconds(1000);

    expect(screen.getByText('2')).toBeOnTheScreen();
  });
});

test('reports a failure when the store refuses to save', async () => {
  createList('Routines');
  await renderRoute('Animation', { trickId: 'cascade' });
  jest.spyOn(saveTricks, 'saveTrickToList').mockReturnValueOnce(undefined);

  await pressButton('Save to list');
  await pressButton(/^Routines, /);

  expect(screen.getByText('The trick could not be saved to that list.')).toBeOnTheScreen();
});

describe('Share', () => {
  test('sends the name, the siteswap and the preset', async () => {
    const { sharer } = await renderRoute('Animation', createReference('531', { name: 'Tower' }));

    await pressButton('Share');

    expect(sharer.shareText.mock.calls).toEqual([['Trick: Tower\nSiteswap: 531\nHands: normal']]);
  });

  test('shows no toast when the share sheet closes', async () => {
    await renderRoute('Animation', createReference('531'));

    await pressButton('Share');

    expect(screen.queryByText(/could not be shared/)).toBeNull();
  });

  test('shows a toast when it fails', async () => {
    const { sharer } = await renderRoute('Animation', createReference('531'));
    sharer.shareText.mockRejectedValue(new Error('not_available'));

    await pressButton('Share');

    expect(screen.getByText('The trick could not be shared.')).toBeOnTheScreen();
  });
});
