import { act, screen } from '@testing-library/react-native';
import { deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { renderAppWithData } from '../support/renderApp';
import { SAMPLE_DATA } from '../support/sampleData';
import { getButton, getButtonLabels, pressButton } from '../support/uiHelpers';

async function openFavourites() {
  const services = await renderAppWithData(SAMPLE_DATA);
  await pressButton(/^Favourites/);
  return services;
}

test("a listed trick's row names its list", async () => {
  await openFavourites();
  expect(getButton(/^Tower, /)).toHaveTextContent(/In Warmups/);
});

test('Undo restores a star with its original date', async () => {
  const { storageRepo } = await openFavourites();
  await pressButton('Unstar Tower');
  expect(storageRepo.data.favouritesByTrickId.has('trick-tower')).toBe(false);
  await pressButton('Undo');
  expect(storageRepo.data).toEqual(SAMPLE_DATA);
});

test('a double tap unstars only the first of two rows', async () => {
  await openFavourites();

  jest.spyOn(Date, 'now').mockReturnValue(0);
  await pressButton('Unstar 7531');
  await pressButton('Unstar Tower');
  jest.mocked(Date.now).mockRestore();

  expect(getButtonLabels(/^Unstar /)).toEqual(['Unstar Tower']);
});

test('a trick that is deleted as it opens shows a message', async () => {
  await openFavourites();
  await pressButton(/^Tower, /);
  await act(async () => deleteTrick('trick-tower'));
  expect(screen.getByText('This trick was deleted')).toBeOnTheScreen();
});
