import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { resetSettings, updateSettings, useSettingsStore } from '../../src/store/settingsStore';
import { renderRoute } from '../support/renderRoute';
import { moveSpeedSlider, pressButton, typeText } from '../support/uiHelpers';

const getSettings = () => useSettingsStore.getState().settings;

async function typeFloorColor(...texts: string[]) {
  await pressButton(/^Floor colour/);
  for (const text of texts) {
    await typeText('Hex code', text);
  }
  await fireEvent(screen.getByLabelText('Hex code'), 'blur');
}

beforeEach(async () => {
  resetSettings();
  updateSettings({ floorColor: '#112233' });
  await renderRoute('Settings');
});

test('stores a typed short hex code in full', async () => {
  await typeFloorColor('f00');

  expect(getSettings().floorColor).toBe('#FF0000');
});

test('keeps the previous colour when typing passes a valid prefix and ends invalid', async () => {
  await typeFloorColor('#FF', '#FF0', '#FF00');

  expect(getSettings().floorColor).toBe('#112233');
});

test('explains an invalid hex code', async () => {
  await typeFloorColor('reddish');

  expect(screen.getByText(/Use 3 or 6 characters/)).toBeOnTheScreen();
});

test.each([
  ['#12', false],
  ['#12X', true],
  ['1234567', true],
])('while %s is being typed, shows an error: %s', async (text, hasError) => {
  await pressButton(/^Floor colour/);

  await typeText('Hex code', text);

  expect(screen.queryByText(/Use 3 or 6 characters/) !== null).toBe(hasError);
});

test('explains an incomplete hex code when the keyboard hides without a blur', async () => {
  await pressButton(/^Floor colour/);
  await typeText('Hex code', '#12');

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.getByText(/Use 3 or 6 characters/)).toBeOnTheScreen();
});

test('replaces an invalid hex code by the chosen swatch', async () => {
  await typeFloorColor('reddish');

  await fireEvent.press(screen.getByRole('radio', { name: 'Red' }));

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#FF0000');
});

test('rounds the single-precision value of the native slider', async () => {
  await moveSpeedSlider(Math.fround(0.3));

  expect(getSettings().defaultSpeed).toBe(0.3);
});

test('lets a screen reader raise the speed by one step', async () => {
  await fireEvent(screen.getByRole('slider', { name: 'Default speed' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getSettings().defaultSpeed).toBe(1.1);
});

test.each([
  ['Reset', '#5B2BB8'],
  ['Cancel', '#112233'],
])(
  'answering the reset question with %s gives the floor colour %s',
  async (answer, expectedColor) => {
    await pressButton('Reset to defaults');
    await pressButton(answer);

    expect(getSettings().floorColor).toBe(expectedColor);
  },
);
