import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { diffStoredData, type StorageChanges } from '../../src/db/storageChanges';
import type { StorageRepo } from '../../src/db/StorageRepo';
import type { StoredData } from '../../src/types/storedData';
import { FakeStorageRepo } from '../support/FakeStorageRepo';
import { SAMPLE_DATA, TOWER_TRICK } from '../support/sampleData';
import { createFilePerTest } from '../support/SqliteFile';

interface Backend {
  /** Returns a repository on the same storage, as a launch of the app does. */
  createRepo(): StorageRepo;
  failNextWrites(): void;
}

const NO_CHANGES = diffStoredData(EMPTY_STORED_DATA, EMPTY_STORED_DATA);
const file = createFilePerTest();

function createFakeBackend(): Backend {
  const repo = new FakeStorageRepo();
  return { createRepo: () => repo, failNextWrites: () => repo.failNextWrites() };
}

describe.each<[string, () => Backend]>([
  ['FakeStorageRepo', createFakeBackend],
  ['SqliteStorageRepo', () => file.current],
])('%s', (_name, createBackend) => {
  let backend: Backend;
  let repo: StorageRepo;

  function reloadData(): Promise<StoredData> {
    return backend.createRepo().loadData();
  }

  function writeChanges(changes: Partial<StorageChanges>): Promise<void> {
    return repo.writeChanges({ ...NO_CHANGES, ...changes });
  }

  beforeEach(async () => {
    backend = createBackend();
    repo = backend.createRepo();
    await repo.loadData();
  });

  test('starts with no records and the default preferences', async () => {
    expect(await reloadData()).toEqual(EMPTY_STORED_DATA);
  });

  test('stores every field of the model', async () => {
    await repo.writeChanges(diffStoredData(EMPTY_STORED_DATA, SAMPLE_DATA));
    expect(await reloadData()).toEqual(SAMPLE_DATA);
  });

  test('accepts a write without changes', async () => {
    await expect(writeChanges({})).resolves.toBeUndefined();
  });

  test('replaces a record that has the same key, and clears its absent fields', async () => {
    const describedTrick = { ...TOWER_TRICK, description: 'High, middle, low.' };
    await writeChanges({ tricks: { putRecords: [describedTrick], deletedKeys: [] } });
    await writeChanges({ tricks: { putRecords: [TOWER_TRICK], deletedKeys: [] } });
    expect([...(await reloadData()).tricksById.values()]).toEqual([TOWER_TRICK]);
  });

  test('deletes only the named records', async () => {
    await repo.replaceData(SAMPLE_DATA);
    await writeChanges({
      lists: { putRecords: [], deletedKeys: ['list-show'] },
      tricks: { putRecords: [], deletedKeys: ['trick-tower', 'trick-unlisted', 'unknown'] },
      favourites: { putRecords: [], deletedKeys: ['trick-tower', 'trick-unlisted'] },
      progress: { putRecords: [], deletedKeys: ['trick-tower'] },
    });
    const data = await reloadData();
    expect([...data.listsById.keys()]).toEqual(['list-warmups']);
    expect([...data.tricksById.keys()]).toEqual(['trick-wide']);
    expect([...data.favouritesByTrickId.keys()]).toEqual(['id-absent-from-catalog']);
    expect(data.progressByTrickId.size).toBe(0);
  });

  test('changes one preference without the others', async () => {
    await repo.replaceData(SAMPLE_DATA);
    await writeChanges({ preferences: { draft: EMPTY_STORED_DATA.draft } });
    expect(await reloadData()).toEqual({ ...SAMPLE_DATA, draft: EMPTY_STORED_DATA.draft });
  });

  test('replaceData removes whatever the new data lacks', async () => {
    await repo.replaceData(SAMPLE_DATA);
    await repo.replaceData(EMPTY_STORED_DATA);
    expect(await reloadData()).toEqual(EMPTY_STORED_DATA);
  });

  test.each([
    "'); DELETE FROM tricks; --",
    '007',
    '1e3',
    'NULL',
    '"?" :name \\',
    'ジャグリング 🤹🏽‍♀️',
  ])('stores the name %s verbatim', async name => {
    await writeChanges({ tricks: { putRecords: [{ ...TOWER_TRICK, name }], deletedKeys: [] } });
    expect((await reloadData()).tricksById.get(TOWER_TRICK.id)?.name).toBe(name);
  });

  test('stores nothing of a failed writeChanges', async () => {
    backend.failNextWrites();
    const write = repo.writeChanges(diffStoredData(EMPTY_STORED_DATA, SAMPLE_DATA));
    await expect(write).rejects.toThrow();
    expect(await reloadData()).toEqual(EMPTY_STORED_DATA);
  });

  test('keeps the previous data after a failed replaceData', async () => {
    await repo.replaceData(SAMPLE_DATA);
    backend.failNextWrites();
    await expect(repo.replaceData(EMPTY_STORED_DATA)).rejects.toThrow();
    expect(await reloadData()).toEqual(SAMPLE_DATA);
  });

  test('accepts a write after a failed one', async () => {
    backend.failNextWrites();
    await expect(repo.replaceData(SAMPLE_DATA)).rejects.toThrow();
    await repo.replaceData(SAMPLE_DATA);
    expect(await reloadData()).toEqual(SAMPLE_DATA);
  });
});
