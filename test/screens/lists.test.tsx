import { fireEvent, screen } from '@testing-library/react-native';
import { selectLists } from '../../src/store/listStore';
import { renderAppWithData } from '../support/renderApp';
import { SAMPLE_DATA, TOWER_TRICK, WIDE_NAME } from '../support/sampleData';
import { getTrickNames } from '../support/storeHelpers';
import { getButton, openMyLists, pressButton, typeText } from '../support/uiHelpers';

async function openWarmups(data = SAMPLE_DATA) {
  const services = await renderAppWithData(data);
  await openMyLists();
  await pressButton(/^Warmups, /);
  return services;
}

describe('My Lists', () => {
  test('refuses a duplicate name and keeps the typed text', async () => {
    await renderAppWithData(SAMPLE_DATA);
    await openMyLists();
    await pressButton('New list');
    await typeText('List name', ' übungen 🤹');
    await pressButton('Create');
    expect(screen.getByText('A list with this name exists.')).toBeOnTheScreen();
    expect(screen.getByLabelText('List name')).toHaveDisplayValue(' übungen 🤹');
  });

  test('offers to open a further list once it is created', async () => {
    await renderAppWithData(SAMPLE_DATA);
    await openMyLists();
    await pressButton('New list');
    await typeText('List name', 'Show');
    await pressButton('Create');
    await pressButton('Open');
    expect(screen.getByRole('heading', { name: 'Show' })).toBeOnTheScreen();
  });

  test('stores a list that moved to the top before the others', async () => {
    const { storageRepo } = await renderAppWithData(SAMPLE_DATA);
    await openMyLists();
    await pressButton('Options for Übungen 🤹');
    await pressButton('Move to top');
    expect(selectLists(storageRepo.data).map(list => list.id)).toEqual([
      'list-show',
      'list-warmups',
    ]);
  });

  test('the deletion dialog states the number of tricks', async () => {
    await renderAppWithData(SAMPLE_DATA);
    await openMyLists();
    await pressButton('Options for Warmups');
    await pressButton('Delete list');
    expect(screen.getByText(/“Warmups” and its 2 tricks will be deleted/)).toBeOnTheScreen();
  });

  test('cancelling a deletion keeps the list and its tricks', async () => {
    const { storageRepo } = await renderAppWithData(SAMPLE_DATA);
    await openMyLists();
    await pressButton('Options for Warmups');
    await pressButton('Delete list');

    await pressButton('Cancel');
    expect(storageRepo.data).toEqual(SAMPLE_DATA);
  });
});

describe('a list', () => {
  test('shows its new name after a rename', async () => {
    await openWarmups();
    await pressButton('List options');
    await pressButton('Rename list');
    await typeText('List name', 'Drills');
    await pressButton('Rename');
    expect(screen.getByRole('heading', { name: 'Drills' })).toBeOnTheScreen();
  });

  test('moves a trick to another list', async () => {
    await openWarmups();
    await pressButton('Options for Tower');
    await pressButton('Move to another list');
    await pressButton('Übungen 🤹, 0 tricks');
    expect(getTrickNames('list-show')).toEqual(['Tower']);
    expect(screen.queryByRole('button', { name: /^Tower, / })).not.toBeOnTheScreen();
  });

  test('Undo returns a moved trick', async () => {
    await openWarmups();
    await pressButton('Options for Tower');
    await pressButton('Move to another list');
    await pressButton('Übungen 🤹, 0 tricks');
    await pressButton('Undo');
    expect(getTrickNames('list-warmups')).toEqual(['Tower', WIDE_NAME]);
  });

  test('closes when it is deleted', async () => {
    await openWarmups();
    await pressButton('List options');
    await pressButton('Delete list');
    await pressButton('Delete');
    expect(await screen.findByRole('heading', { name: 'My Lists' })).toBeOnTheScreen();
  });

  test('deletes a trick after confirmation', async () => {
    const { storageRepo } = await openWarmups();
    await pressButton('Options for Tower');
    await pressButton('Delete trick');
    expect(storageRepo.data.tricksById.has('trick-tower')).toBe(true);
    await pressButton('Delete');
    expect(storageRepo.data.tricksById.has('trick-tower')).toBe(false);
  });

  test("the first trick's menu can only move it down", async () => {
    await openWarmups();
    await pressButton('Options for Tower');
    expect(screen.queryByRole('button', { name: 'Move up' })).not.toBeOnTheScreen();
    await pressButton('Move down');
    expect(getTrickNames('list-warmups')).toEqual([WIDE_NAME, 'Tower']);
  });

  test("a screen reader's Move up action reorders a trick", async () => {
    await openWarmups();
    await fireEvent(getButton(/^Ann's/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    expect(getTrickNames('list-warmups')).toEqual([WIDE_NAME, 'Tower']);
  });

  test('renders only some of 1,000 tricks', async () => {
    const tricks = Array.from({ length: 1000 }, (_, sortIndex) => ({
      ...TOWER_TRICK,
      id: `trick-${sortIndex}`,
      sortIndex,
    }));
    const tricksById = new Map(tricks.map(trick => [trick.id, trick]));
    await openWarmups({ ...SAMPLE_DATA, tricksById });
    expect(screen.getAllByRole('button', { name: /^Tower, / }).length).toBeLessThan(50);
  });
});
