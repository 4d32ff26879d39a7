import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { loadCatalog } from '../../src/data/loadCatalog';
import { updateDraft } from '../../src/store/draftStore';
import { restoreFavourite, toggleFavourite } from '../../src/store/favouriteActions';
import { getFavourite } from '../../src/store/favouriteStore';
import { getProgress, setStepDone } from '../../src/store/practiceStore';
import { getStoredData, setStoredData } from '../../src/store/storedData';
import { deleteList, deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { moveTrickToList, reorderTrick } from '../../src/store/trickActions/moveTricks';
import {
  ensureTrickId,
  renameTrick,
  saveEditedTrick,
  saveTrickToList,
} from '../../src/store/trickActions/saveTricks';
import { getIdentifiedTrick } from '../../src/store/trickLookup';
import { getListTricks, getStoredTrick } from '../../src/store/trickStore';
import type { TrickReference } from '../../src/types/trick';
import { addList, createReference, getTrickNames, requireDefined } from '../support/storeHelpers';

const [CATALOG_TRICK] = loadCatalog().tricks;
const INVALID_REFERENCES = [
  createReference('532'),
  createReference(''),
  createReference('3', { handPreset: 'custom', customHands: '(10' }),
];

function getFavouriteIds(): string[] {
  return [...getStoredData().favouritesByTrickId.keys()];
}

function addFavouriteAndProgress(reference: TrickReference): string {
  const trickId = requireDefined(ensureTrickId(reference));
  toggleFavourite(reference);
  setStepDone(trickId, 'step', true);
  return trickId;
}

beforeEach(() => setStoredData(EMPTY_STORED_DATA));

describe('starring an unsaved trick', () => {
  test('stores it without a list', () => {
    toggleFavourite(createReference('531'));
    const trick = getStoredTrick(getFavouriteIds()[0]);
    expect(trick).toMatchObject({ siteswap: '531', listId: undefined });
  });

  test('an equal reference finds the starred record', () => {
    toggleFavourite(createReference('531'));
    expect([getIdentifiedTrick(createReference('531'))?.id]).toEqual(getFavouriteIds());
  });

  test('another hand preset is another trick', () => {
    toggleFavourite(createReference('531'));
    expect(getIdentifiedTrick(createReference('531', { handPreset: 'reverse' }))).toBeUndefined();
  });

  test('does not star a listed trick that has the same pattern under another name', () => {
    const { trickIds } = addList('Warmups', ['531']);
    toggleFavourite(createReference('531', { name: 'Tower' }));
    expect(getFavouriteIds()).toHaveLength(1);
    expect(getFavouriteIds()).not.toEqual(trickIds);
  });

  test('a second star after an unstar takes the new name and adds no record', () => {
    toggleFavourite(createReference('531'));
    toggleFavourite(createReference('531'));
    toggleFavourite(createReference('531', { name: 'Tower' }));
    expect([...getStoredData().tricksById.values()]).toMatchObject([{ name: 'Tower' }]);
  });

  test.each(INVALID_REFERENCES)('stores nothing for the invalid %j', reference => {
    toggleFavourite(reference);
    expect(getStoredData()).toEqual(EMPTY_STORED_DATA);
  });
});

describe('saveTrickToList', () => {
  test('keeps the star and progress of an unsaved trick that was named meanwhile', () => {
    const trickId = addFavouriteAndProgress(createReference('531'));
    const { listId } = addList('Warmups');
    saveTrickToList(createReference('531', { name: 'Tower' }), listId);
    expect([...getStoredData().tricksById.values()]).toMatchObject([
      { id: trickId, name: 'Tower', listId },
    ]);
    expect(getFavouriteIds()).toEqual([trickId]);
    expect(getProgress(trickId)?.doneStepIds).toEqual(['step']);
  });

  test('moves an unlisted trick that is referenced by id', () => {
    const trickId = addFavouriteAndProgress(createReference('531'));
    const { listId } = addList('Warmups');
    expect(saveTrickToList({ trickId }, listId)).toBe(trickId);
    expect(getTrickNames(listId)).toEqual(['531']);
  });

  test('the unsaved reference still finds its record after the save', () => {
    const trickId = addFavouriteAndProgress(createReference('531'));
    saveTrickToList(createReference('531'), addList('Warmups').listId);
    expect(getIdentifiedTrick(createReference('531'))?.id).toBe(trickId);
  });

  test('makes a user copy of a catalog trick, without catalog fields', () => {
    const { listId } = addList('Warmups');
    saveTrickToList({ trickId: CATALOG_TRICK.id }, listId);
    const [copy] = getListTricks(listId);
    expect(copy).toMatchObject({ name: CATALOG_TRICK.name, source: 'user' });
    expect(copy.id).not.toBe(CATALOG_TRICK.id);
    expect(copy).not.toHaveProperty('categoryId');
  });

  test('copies a trick of another list', () => {
    const warmups = addList('Warmups', ['441']);
    const show = addList('Show');
    saveTrickToList({ trickId: warmups.trickIds[0] }, show.listId);
    expect([getTrickNames(warmups.listId), getTrickNames(show.listId)]).toEqual([['441'], ['441']]);
  });

  test('keeps the source of a generated trick', () => {
    const { listId } = addList('Warmups');
    saveTrickToList(createReference('441', { source: 'generated' }), listId);
    expect(getListTricks(listId)).toMatchObject([{ source: 'generated' }]);
  });

  test.each([createReference('441'), { trickId: CATALOG_TRICK.id }])(
    'a double tap on Save makes one trick of %j',
    reference => {
      const { listId } = addList('Warmups');
      expect(saveTrickToList(reference, listId)).toBe(saveTrickToList(reference, listId));
      expect(getListTricks(listId)).toHaveLength(1);
    },
  );

  test.each(INVALID_REFERENCES)('refuses the invalid %j', reference => {
    expect(saveTrickToList(reference, addList('Warmups').listId)).toBeUndefined();
    expect(getStoredData().tricksById.size).toBe(0);
  });

  test('refuses a deleted list', () => {
    expect(saveTrickToList(createReference('441'), 'deleted')).toBeUndefined();
    expect(getStoredData().tricksById.size).toBe(0);
  });
});

describe('saveEditedTrick', () => {
  const editedReference = createReference('423', { name: 'Edited' });
  const editedContent = editedReference.unsavedTrick;

  test('keeps the id and position', () => {
    const { listId, trickIds } = addList('Warmups', ['441', '531']);
    expect(saveEditedTrick(trickIds[0], editedContent, listId)).toBe(trickIds[0]);
    expect(getTrickNames(listId)).toEqual(['Edited', '531']);
  });

  test('moves the trick when another list is chosen', () => {
    const warmups = addList('Warmups', ['441']);
    const show = addList('Show', ['531']);
    saveEditedTrick(warmups.trickIds[0], editedContent, show.listId);
    expect(getTrickNames(warmups.listId)).toEqual([]);
    expect(getTrickNames(show.listId)).toEqual(['531', 'Edited']);
  });

  test('takes over the star and progress of its preview', () => {
    const { listId, trickIds } = addList('Warmups', ['441']);
    setStepDone(trickIds[0], 'earlier step', true);
    addFavouriteAndProgress(editedReference);
    saveEditedTrick(trickIds[0], editedContent, listId);
    expect([...getStoredData().tricksById.keys()]).toEqual(trickIds);
    expect(getFavouriteIds()).toEqual(trickIds);
    expect(getProgress(trickIds[0])?.doneStepIds).toEqual(['earlier step', 'step']);
  });

  test('saves a new trick when the edited one was deleted', () => {
    const { listId } = addList('Warmups');
    saveEditedTrick('deleted', editedContent, listId);
    expect(getTrickNames(listId)).toEqual(['Edited']);
  });

  test('refuses an invalid pattern', () => {
    const { listId, trickIds } = addList('Warmups', ['441']);
    saveEditedTrick(trickIds[0], { ...editedContent, siteswap: '532' }, listId);
    expect(getListTricks(listId)).toMatchObject([{ name: '441', siteswap: '441' }]);
  });
});

describe('arranging', () => {
  test.each([
    [0, 2, ['4', '5', '3', '6']],
    [3, 0, ['6', '3', '4', '5']],
    [1, 1, ['3', '4', '5', '6']],
    [0, -1, ['3', '4', '5', '6']],
    [3, 4, ['3', '4', '5', '6']],
  ])('reordering from index %i to %i gives %j', (fromIndex, toIndex, expectedNames) => {
    const { listId, trickIds } = addList('Warmups', ['3', '4', '5', '6']);
    reorderTrick(trickIds[fromIndex], toIndex);
    expect(getTrickNames(listId)).toEqual(expectedNames);
  });

  test('a moved trick comes last in its new list', () => {
    const warmups = addList('Warmups', ['441']);
    const show = addList('Show', ['3', '4']);
    moveTrickToList(warmups.trickIds[0], show.listId);
    expect(getTrickNames(show.listId)).toEqual(['3', '4', '441']);
  });

  test('undoing a move restores the index of the trick', () => {
    const warmups = addList('Warmups', ['3', '4', '5']);
    const undoMove = requireDefined(moveTrickToList(warmups.trickIds[1], addList('Show').listId));
    undoMove();
    expect(getTrickNames(warmups.listId)).toEqual(['3', '4', '5']);
  });

  test('undoing a move out of a deleted list changes nothing', () => {
    const warmups = addList('Warmups', ['441']);
    const show = addList('Show', ['3']);
    const undoMove = requireDefined(moveTrickToList(warmups.trickIds[0], show.listId));
    deleteList(warmups.listId);
    undoMove();
    expect(getTrickNames(show.listId)).toEqual(['3', '441']);
  });

  test.each([' ', 'a'.repeat(61)])('does not rename a trick to %j', name => {
    const { listId, trickIds } = addList('Warmups', ['441']);
    renameTrick(trickIds[0], name);
    expect(getTrickNames(listId)).toEqual(['441']);
  });
});

describe('deleting', () => {
  test('a list deletes the favourites and progress of its own tricks only', () => {
    const warmups = addList('Warmups', ['441']);
    const show = addList('Show', ['531']);
    [...warmups.trickIds, ...show.trickIds].forEach(trickId =>
      addFavouriteAndProgress({ trickId }),
    );
    deleteList(warmups.listId);
    const { listsById, tricksById, progressByTrickId } = getStoredData();
    expect([...listsById.keys()]).toEqual([show.listId]);
    expect([...tricksById.keys()]).toEqual(show.trickIds);
    expect([...progressByTrickId.keys()]).toEqual(show.trickIds);
    expect(getFavouriteIds()).toEqual(show.trickIds);
  });

  test('a catalog trick is not deleted and keeps its star', () => {
    toggleFavourite({ trickId: CATALOG_TRICK.id });
    deleteTrick(CATALOG_TRICK.id);
    expect(getFavouriteIds()).toEqual([CATALOG_TRICK.id]);
  });

  test('the draft of a deleted trick keeps its text and becomes a new trick', () => {
    const [trickId] = addList('Warmups', ['441']).trickIds;
    updateDraft({ siteswap: '4413', editedTrickId: trickId });
    deleteTrick(trickId);
    expect(getStoredData().draft).toMatchObject({ siteswap: '4413', editedTrickId: undefined });
  });

  test('no action on a trick that was just deleted changes anything', () => {
    const { listId, trickIds } = addList('Warmups', ['441', '531']);
    const [trickId] = trickIds;
    toggleFavourite({ trickId });
    const favourite = requireDefined(getFavourite(trickId));
    deleteTrick(trickId);
    const expectedData = getStoredData();

    toggleFavourite({ trickId });
    restoreFavourite(favourite);
    renameTrick(trickId, 'Renamed');
    reorderTrick(trickId, 0);
    moveTrickToList(trickId, listId);
    saveTrickToList({ trickId }, listId);
    expect(getStoredData()).toEqual(expectedData);
  });
});
