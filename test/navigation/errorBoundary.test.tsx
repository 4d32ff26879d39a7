import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { SAMPLE_DATA } from '../support/sampleData';
import { pressButton } from '../support/uiHelpers';

const FAILURE_TITLE = 'We dropped that one';

/** Opens a trick on an Animation screen whose first mount throws. */
async function openFailingScreen() {
  const services = createFakeServices();
  services.storageRepo.data = SAMPLE_DATA;
  services.wakeLock.acquire.mockImplementationOnce(() => {
    throw new Error('Injected fault.');
  });
  await renderApp(services);
  await pressButton(/^Favourites, /);
  await pressButton(/^Tower, /);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test('a screen that throws is replaced by the failure screen', async () => {
  await openFailingScreen();
  expect(screen.getByRole('heading', { name: FAILURE_TITLE })).toBeOnTheScreen();
});

test('"Go back" returns to the previous screen', async () => {
  await openFailingScreen();
  await pressButton('Go back');
  expect(screen.getByRole('heading', { name: 'Favourites' })).toBeOnTheScreen();
});

test('"Try again" renders the screen again', async () => {
  await openFailingScreen();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
