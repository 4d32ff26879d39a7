// A named trick that is starred but in no list.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { renderApp } from '../support/renderApp';
import { addList, createReference, getStoredTricks } from '../support/storeHelpers';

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
