import { render, screen } from '@testing-library/react-native';
import { SaveSheet } from '../../src/components/SaveSheet/SaveSheet';
import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { ServicesContext } from '../../src/hooks/useServices';
import { getList } from '../../src/store/listStore';
import { setRecentList, useRecentListStore } from '../../src/store/recentListStore';
import { setStoredData } from '../../src/store/storedData';
import type { StoredData } from '../../src/types/storedData';
import { createFakeServices } from '../support/fakeServices';
import { SAMPLE_DATA } from '../support/sampleData';
import { getButton, getButtonLabels, pressButton, typeText } from '../support/uiHelpers';

/** The sheet stays visible after a selection, as it does while it slides out. */
async function renderSheet(data: StoredData, currentListId?: string) {
  const onSelectList = jest.fn();
  setStoredData(data);
  await render(
    <ServicesContext value={createFakeServices()}>
      <SaveSheet
        isOpen
        currentListId={currentListId}
        onSelectList={onSelectList}
        onClose={jest.fn()}
      />
    </ServicesContext>,
  );
  return onSelectList;
}

function getRowLabels(): string[] {
  return getButtonLabels(/, \d+ tricks?/);
}

beforeEach(() => useRecentListStore.setState(useRecentListStore.getInitialState()));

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

test('the list last saved to comes first the next time', async () => {
  await renderSheet(SAMPLE_DATA);
  await pressButton('Übungen 🤹, 0 tricks');
  await screen.unmount();
  await renderSheet(SAMPLE_DATA);
  expect(getRowLabels()).toEqual(['Übungen 🤹, 0 tricks', 'Warmups, 2 tricks']);
});

test("the trick's current list comes before the last used one", async () => {
  setRecentList('list-show');
  await renderSheet(SAMPLE_DATA, 'list-warmups');
  expect(getRowLabels()).toEqual(['Warmups, 2 tricks · current list', 'Übungen 🤹, 0 tricks']);
});
