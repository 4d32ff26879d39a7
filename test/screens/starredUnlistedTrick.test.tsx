// A named trick that is starred but in no list.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { getStoredTricks } from '../support/editorHelpers';
import { renderApp } from '../support/renderApp';
import { addList, createReference } from '../support/storeHelpers';
import { pressButton } from '../support/uiHelpers';

beforeEach(async () => {
  await renderApp();
  await act(() =>
    toggleFavourite(createReference('7531', { name: 'Alpha', description: 'My notes' })),
  );
});

test('keeps its text when the same pattern is saved under another name', async () => {
  await act(() => {
    addList('Warmups', ['7531']);
  });

  expect(getStoredTricks()).toMatchObject([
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
