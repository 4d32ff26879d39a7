import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SaveSheet } from '../../src/components/SaveSheet/SaveSheet';
import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { ServicesContext } from '../../src/hooks/useServices';
import { getList } from '../../src/store/listStore';
import { setStoredData } from '../../src/store/storedData';
import type { StoredData } from '../../src/types/storedData';
import { createFakeServices } from '../support/fakeServices';
import { SAMPLE_DATA } from '../support/sampleData';
import { getButton, pressButton, typeText } from '../support/uiHelpers';

/** The sheet stays visible after a selection, as it does while it slides out. */
async function renderSheet(data: StoredData) {
  const onSelectList = jest.fn();
  setStoredData(data);
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={createFakeServices()}>
        <SaveSheet isOpen onSelectList={onSelectList} onClose={jest.fn()} />
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return onSelectList;
}

test('"New list" is the only row on first use', async () => {
  await renderSheet(EMPTY_STORED_DATA);
  expect(screen.getAllByRole('button')).toEqual([getButton('Close'), getButton('New list')]);
});

test('a new list is selected as soon as it is created', async () => {
  const onSelectList = await renderSheet(EMPTY_STORED_DATA);
  await pressButton('New list');
  await typeText('List name', 'Show');
  await pressButton('Create');
  expect(onSelectList.mock.calls.map(([listId]) => getList(listId)?.name)).toEqual(['Show']);
});

test('a double tap selects once, even if the second tap lands on another list', async () => {
  const onSelectList = await renderSheet(SAMPLE_DATA);
  await pressButton('Warmups, 2 tricks');
  await pressButton('Übungen 🤹, 0 tricks');
  expect(onSelectList.mock.calls).toEqual([['list-warmups']]);
});
