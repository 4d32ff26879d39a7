// Runs the libraries' own JavaScript against stand-ins for their native modules. The stand-ins
// return what the libraries' Android and iOS sources return.
import { NativeModules } from 'react-native';
import type { Services } from '../../src/services/types';

jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

const openShareSheet = jest.fn();
const getClipboardString = jest.fn();
const triggerFeedback = jest.fn();
let services: Services;

beforeAll(() => {
  Object.assign(NativeModules, {
    RNShare: { getConstants: () => ({}), open: openShareSheet },
    RNCClipboard: { getString: getClipboardString, addListener() {}, removeListeners() {} },
    RNHapticFeedback: { trigger: triggerFeedback },
  });
  services = require('../../src/services/nativeServices').nativeServices;
});

describe('shareText', () => {
  test('passes the text as the message', async () => {
    openShareSheet.mockResolvedValue({ success: true, message: 'OK' });
    await services.sharer.shareText('Siteswap: 531');
    expect(openShareSheet.mock.lastCall).toMatchObject([{ message: 'Siteswap: 531' }]);
  });

  test.each([
    ['Android', { success: false, message: 'CANCELED' }],
    ['iOS', { success: false, message: '' }],
  ])('resolves when the sheet is cancelled on %s', async (_platform, result) => {
    openShareSheet.mockResolvedValue(result);
    await expect(services.sharer.shareText('3')).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    openShareSheet.mockRejectedValue(new Error('not_available'));
    await expect(services.sharer.shareText('3')).rejects.toThrow('not_available');
  });
});

describe('readText', () => {
  test("returns the clipboard's text", async () => {
    getClipboardString.mockResolvedValue('531');
    expect(await services.clipboard.readText()).toBe('531');
  });

  test('returns an empty string for an image on Android', async () => {
    getClipboardString.mockResolvedValue('null');
    expect(await services.clipboard.readText()).toBe('');
  });
});

test("a haptic event respects Android's system settings", () => {
  services.haptics.playEvent('save');
  expect(triggerFeedback.mock.lastCall).toMatchObject([
    'notificationSuccess',
    { ignoreAndroidSystemSettings: false },
  ]);
});
