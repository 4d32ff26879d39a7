// Launches the stores on the database of release 1.0.0, and reads them as the screens do.
import { getTrickSteps } from '../../src/data/getTrickSteps';
import { analyzeTrick } from '../../src/engine/analyzeTrick';
import { selectFavourites, useFavouriteStore } from '../../src/store/favouriteStore';
import { selectLists, useListStore } from '../../src/store/listStore';
import { flushWrites, startPersistence, stopPersistence } from '../../src/store/persistence';
import { selectRecentProgress, usePracticeStore } from '../../src/store/practiceStore';
import { getStoredData } from '../../src/store/storedData';
import { getTrickById, type IdentifiedTrick } from '../../src/store/trickLookup';
import { getListTricks } from '../../src/store/trickStore';
import { createFilePerTest } from '../support/SqliteFile';
import { getTrickNames, requireDefined } from '../support/storeHelpers';
import { readFixture } from './readFixture';

const file = createFilePerTest();

function requireTrick(trickId: string): IdentifiedTrick {
  return requireDefined(getTrickById(trickId));
}

beforeEach(async () => {
  file.current.executeScript(readFixture('release-1.0.0.sql'));
  await startPersistence(file.current.createRepo(), (_problem, error) => {
    throw error;
  });
  await flushWrites();
});

afterEach(stopPersistence);

test("the lists and their tricks are in the user's order", () => {
  const lists = selectLists(useListStore.getState());
  expect(lists.map(list => [list.name, getTrickNames(list.id)])).toEqual([
    ['Solo', ['97531', 'Mills Mess', 'Ann\'s "box"']],
    ['Café 🤹 練習', ['Two-count', '007', 'Double bounce']],
    ['Empty', []],
  ]);
});

test('each listed trick keeps its pattern, movement and source', () => {
  const tricks = selectLists(useListStore.getState()).flatMap(list => getListTricks(list.id));
  expect(tricks).toMatchObject([
    { siteswap: '97531', handPreset: 'normal', source: 'generated' },
    { siteswap: '3', handPreset: 'custom', source: 'user' },
    { siteswap: '(4,2x)*', handPreset: 'windmill', description: 'Low and fast.\nThen stop.' },
    { siteswap: '<3p 3|3p 3>', handPreset: 'normal', description: undefined },
    { siteswap: '[43]23', handPreset: 'reverse', customHands: undefined },
    { siteswap: '5BB', handPreset: 'custom', customHands: 'hands=(10)(32.5).' },
  ]);
});

test('all 8 stored tricks animate', () => {
  const tricks = [...getStoredData().tricksById.values()];
  expect(tricks.filter(trick => analyzeTrick(trick).isValid)).toHaveLength(8);
});

test('the favourites resolve to an unlisted, a listed and a catalog trick', () => {
  const favourites = selectFavourites(useFavouriteStore.getState());
  const names = favourites.map(({ trickId }) => requireTrick(trickId).name);
  expect(names).toEqual(['744', 'Ann\'s "box"', 'Cascade']);
});

test('each done step is still a step of its goal', () => {
  const goals = selectRecentProgress(usePracticeStore.getState()).map(progress => {
    const goal = requireTrick(progress.targetTrickId);
    const stepIds = requireDefined(getTrickSteps(goal)).map(step => step.id);
    return [goal.name, progress.doneStepIds.filter(stepId => stepIds.includes(stepId))];
  });
  expect(goals).toEqual([
    ['85525', ['siteswap-552', 'drill:normal:85020']],
    ['Ann\'s "box"', []],
    ['Mills Mess', ['cascade', 'jugglers-tennis']],
  ]);
});

test("the settings, the generator's form and the draft are restored", () => {
  expect(getStoredData()).toMatchObject({
    settings: { bgColor: '#150730', floorColor: '#FF0000', defaultSpeed: 0.7 },
    generatorPrefs: { balls: 5, sync: true, multiplex: false, groundOnly: true },
    draft: { name: 'Idea', siteswap: '(6x,4', description: 'Not finished', handPreset: 'normal' },
  });
});
