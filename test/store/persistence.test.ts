import { writeFileSync } from 'node:fs';
import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { SqliteStorageRepo } from '../../src/db/SqliteStorageRepo';
import { clearDraft, updateDraft } from '../../src/store/draftStore';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { updateGeneratorPrefs } from '../../src/store/generatorPrefsStore';
import { createList, renameList } from '../../src/store/listStore';
import {
  DRAFT_DEBOUNCE_MS,
  flushWrites,
  startPersistence,
  stopPersistence,
} from '../../src/store/persistence';
import { setStepDone } from '../../src/store/practiceStore';
import { resetSettings, updateSettings } from '../../src/store/settingsStore';
import { useStorageStatusStore } from '../../src/store/storageStatusStore';
import { getStoredData, setStoredData } from '../../src/store/storedData';
import { deleteList, deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { moveTrickToList, reorderTrick } from '../../src/store/trickActions/moveTricks';
import {
  ensureTrickId,
  renameTrick,
  saveEditedTrick,
  saveTrickToList,
} from '../../src/store/trickActions/saveTricks';
import { getStoredTrick } from '../../src/store/trickStore';
import { FakeStorageRepo } from '../support/FakeStorageRepo';
import { SAMPLE_DATA } from '../support/sampleData';
import { createFilePerTest } from '../support/SqliteFile';
import { addList, createReference, requireDefined } from '../support/storeHelpers';

const file = createFilePerTest();
const onProblem = jest.fn();

/** Discards the in-memory state without flushing, as a killed process does, and launches again. */
async function restartApp(): Promise<void> {
  stopPersistence();
  setStoredData(EMPTY_STORED_DATA);
  await startPersistence(file.current.createRepo(), onProblem);
}

/** Runs the writes that the stores have started by themselves. */
async function waitForWrites(): Promise<void> {
  await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);
}

function getProblem(): string | undefined {
  return useStorageStatusStore.getState().problem;
}

beforeEach(async () => {
  jest.useFakeTimers();
  onProblem.mockClear();
  const repo = file.current.createRepo();
  await repo.loadData();
  await repo.replaceData(SAMPLE_DATA);
  await restartApp();
});

afterEach(() => {
  stopPersistence();
  jest.useRealTimers();
});

const CHANGES: [string, () => unknown][] = [
  ['creating a list', () => createList('New')],
  ['renaming a list', () => renameList('list-show', 'Finale')],
  ['deleting a list', () => deleteList('list-warmups')],
  ['saving a trick', () => saveTrickToList(createReference('441'), 'list-show')],
  [
    'editing a trick',
    () => saveEditedTrick('trick-wide', createReference('4').unsavedTrick, 'list-show'),
  ],
  ['renaming a trick', () => renameTrick('trick-tower', 'Stack')],
  ['moving a trick', () => moveTrickToList('trick-tower', 'list-show')],
  ['reordering a trick', () => reorderTrick('trick-tower', 1)],
  ['deleting a trick', () => deleteTrick('trick-tower')],
  ['starring an unsaved trick', () => toggleFavourite(createReference('423'))],
  ['unstarring a trick', () => toggleFavourite({ trickId: 'trick-tower' })],
  ['marking a step done', () => setStepDone('trick-wide', 'step-a', true)],
  ['unmarking a step', () => setStepDone('trick-tower', 'step-a', false)],
  ['changing a setting', () => updateSettings({ defaultSpeed: 0.1 })],
  ['resetting the settings', resetSettings],
  [
    'emptying generator fields',
    () => updateGeneratorPrefs({ balls: undefined, excluded: undefined }),
  ],
  ['typing an invalid draft', () => updateDraft({ siteswap: '5\u0000(\ud83e' })],
  ['clearing the draft', clearDraft],
];

describe.each(CHANGES)('%s', (_name, applyChange) => {
  test('survives a restart', async () => {
    applyChange();
    const expectedData = getStoredData();
    await waitForWrites();
    await restartApp();
    expect(expectedData).not.toEqual(SAMPLE_DATA);
    expect(getStoredData()).toEqual(expectedData);
  });

  test('leaves the file as it was when the transaction fails half-way', async () => {
    file.current.failNextWrites();
    applyChange();
    await waitForWrites();
    await restartApp();
    expect(getStoredData()).toEqual(SAMPLE_DATA);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    file.current.failNextWrites();
    deleteList('list-warmups');
    await waitForWrites();
  });

  test('is reported once, and the change stays in memory', () => {
    expect(onProblem.mock.calls).toEqual([['writeFailed', expect.any(Error)]]);
    expect(getProblem()).toBe('writeFailed');
    expect(getStoredData().listsById.has('list-warmups')).toBe(false);
  });

  test.each([
    ['Retry', flushWrites],
    ['the next change', () => createList('New')],
  ])('is written by %s', async (_name, triggerWrite) => {
    triggerWrite();
    const expectedData = getStoredData();
    await waitForWrites();
    expect(getProblem()).toBeUndefined();
    await restartApp();
    expect(getStoredData()).toEqual(expectedData);
  });

  test('loses no change when several more failures follow', async () => {
    file.current.failNextWrites(3);
    for (const name of ['A', 'B', 'C']) {
      addList(name, ['441']);
      await waitForWrites();
    }
    const expectedData = getStoredData();
    await flushWrites();
    await restartApp();
    expect(onProblem).toHaveBeenCalledTimes(4);
    expect(getStoredData()).toEqual(expectedData);
  });
});

describe.each<[string, string, () => void]>([
  ['a newer schema', 'newerSchema', () => file.current.executeScript('PRAGMA user_version = 99')],
  ['no SQLite header', 'unreadable', () => writeFileSync(file.current.path, 'text '.repeat(999))],
  [
    'its second half missing',
    'unreadable',
    () => {
      const bytes = file.current.readBytes();
      writeFileSync(file.current.path, bytes.subarray(0, bytes.length / 2));
    },
  ],
  [
    'a corrupt index page, which no query reads',
    'unreadable',
    () => {
      const bytes = file.current.readBytes();
      writeFileSync(file.current.path, bytes.fill(0xff, bytes.length - 64));
    },
  ],
  ['a missing table', 'unreadable', () => file.current.executeScript('DROP TABLE favourites')],
  [
    'malformed JSON',
    'unreadable',
    () => file.current.executeScript("UPDATE preferences SET value_json = '{'"),
  ],
])('a database with %s', (_name, expectedProblem, corruptFile) => {
  test('is reported, and is not modified while the app runs from memory', async () => {
    corruptFile();
    const originalBytes = file.current.readBytes();
    await restartApp();
    addList('In memory', ['441']);
    await flushWrites();

    expect(getProblem()).toBe(expectedProblem);
    expect(onProblem).toHaveBeenCalledTimes(1);
    expect([...getStoredData().listsById.values()]).toMatchObject([{ name: 'In memory' }]);
    expect(file.current.readBytes().equals(originalBytes)).toBe(true);
  });
});

test('a database that cannot be opened is reported as unreadable', async () => {
  const repo = new SqliteStorageRepo(() => Promise.reject(new Error('could not open database')));
  await startPersistence(repo, onProblem);
  expect(getProblem()).toBe('unreadable');
});

describe('at launch', () => {
  test('an unlisted trick that nothing refers to is removed', async () => {
    toggleFavourite({ trickId: 'trick-unlisted' });
    await waitForWrites();
    await restartApp();
    await waitForWrites();
    expect(file.current.queryRows('SELECT id FROM tricks WHERE list_id IS NULL')).toEqual([]);
  });

  test.each<[string, (trickId: string) => void]>([
    ['practice progress', trickId => setStepDone(trickId, 'step', true)],
    ['the draft', trickId => updateDraft({ editedTrickId: trickId })],
  ])('an unlisted trick that %s refers to is kept', async (_name, referToTrick) => {
    const trickId = requireDefined(ensureTrickId(createReference('423')));
    referToTrick(trickId);
    await waitForWrites();
    await restartApp();
    expect(getStoredTrick(trickId)?.siteswap).toBe('423');
  });
});

describe('scheduling', () => {
  let repo: FakeStorageRepo;

  beforeEach(async () => {
    repo = new FakeStorageRepo(SAMPLE_DATA);
    await startPersistence(repo, onProblem);
  });

  test('a launch without changes writes nothing', async () => {
    await flushWrites();
    expect(repo.writeCount).toBe(0);
  });

  test('keystrokes in the draft are written once, after the last', async () => {
    for (const siteswap of ['9', '97', '975']) {
      updateDraft({ siteswap });
      await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS - 1);
    }
    await waitForWrites();
    expect([repo.writeCount, repo.data.draft.siteswap]).toEqual([1, '975']);
  });

  test('a change during a slow write starts only after that write', async () => {
    let finishWrite = (): void => undefined;
    const writeChanges = jest
      .spyOn(repo, 'writeChanges')
      .mockImplementationOnce(() => new Promise(resolve => (finishWrite = resolve)));
    updateSettings({ defaultSpeed: 2 });
    await waitForWrites();
    updateSettings({ defaultSpeed: 3 });
    await waitForWrites();
    expect(writeChanges).toHaveBeenCalledTimes(1);

    finishWrite();
    await waitForWrites();
    expect(repo.data.settings.defaultSpeed).toBe(3);
  });
});
