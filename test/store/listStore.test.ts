import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import {
  createList,
  moveListToTop,
  renameList,
  selectLists,
  useListStore,
} from '../../src/store/listStore';
import { setStoredData } from '../../src/store/storedData';
import { deleteList } from '../../src/store/trickActions/deleteTricks';
import { addList } from '../support/storeHelpers';

function getListNames(): string[] {
  return selectLists(useListStore.getState()).map(list => list.name);
}

beforeEach(() => setStoredData(EMPTY_STORED_DATA));

test('a new list comes last, also after a deletion', () => {
  const { listId } = addList('C');
  addList('B');
  deleteList(listId);
  addList('A');
  expect(getListNames()).toEqual(['B', 'A']);
});

test('a list that moves to the top leaves the others in order', () => {
  addList('A');
  addList('B');
  moveListToTop(addList('C').listId);
  addList('D');
  expect(getListNames()).toEqual(['C', 'A', 'B', 'D']);
});

test('stores the name trimmed', () => {
  createList('  Warmups ');
  expect(getListNames()).toEqual(['Warmups']);
});

test.each(['WARMUPS', '', 'a'.repeat(41)])('does not create a list named %j', name => {
  addList('Warmups');
  expect(createList(name)).toBeUndefined();
  expect(getListNames()).toEqual(['Warmups']);
});

test('a list can change the case of its own name', () => {
  renameList(addList('warmups').listId, 'Warmups');
  expect(getListNames()).toEqual(['Warmups']);
});

test("a list cannot take another list's name", () => {
  addList('Warmups');
  renameList(addList('Show').listId, 'warmups');
  expect(getListNames()).toEqual(['Warmups', 'Show']);
});
