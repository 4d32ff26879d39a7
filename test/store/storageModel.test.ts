// Runs random actions, write failures and restarts against the stores on a real SQLite file, and
// against a model of nested arrays that has no ids, sort indices or cascading deletes.
import fc from 'fast-check';
import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { updateDraft } from '../../src/store/draftStore';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { getFavourite } from '../../src/store/favouriteStore';
import { createList, renameList, selectLists, useListStore } from '../../src/store/listStore';
import { flushWrites, startPersistence, stopPersistence } from '../../src/store/persistence';
import { getProgress, setStepDone } from '../../src/store/practiceStore';
import { updateSettings } from '../../src/store/settingsStore';
import { useStorageStatusStore } from '../../src/store/storageStatusStore';
import { getStoredData, setStoredData } from '../../src/store/storedData';
import { deleteList, deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { moveTrickToList, reorderTrick } from '../../src/store/trickActions/moveTricks';
import { renameTrick, saveTrickToList } from '../../src/store/trickActions/saveTricks';
import { getListTricks } from '../../src/store/trickStore';
import { createRunOptions } from '../support/createRunOptions';
import { SqliteFile } from '../support/SqliteFile';
import { createReference } from '../support/storeHelpers';

interface ModelTrick {
  name: string;
  isStarred: boolean;
  isStepDone: boolean;
}

interface ModelList {
  name: string;
  tricks: ModelTrick[];
}

interface Model {
  lists: ModelList[];
  defaultSpeed: number;
  draftName: string;
}

/** Random integers that select an action's operands, and a name that no other action uses. */
interface Operands {
  first: number;
  second: number;
  third: number;
  uniqueName: string;
}

type Action = (model: Model, operands: Operands) => void;
type ListTarget = { list: ModelList; listId: string };
type TrickTarget = ListTarget & { trickIndex: number; trickId: string };

const LIST_NAMES = ['a', 'A', 'b', 'c', 'd'];

function selectList(model: Model, selector: number): ListTarget {
  const listIndex = selector % model.lists.length;
  const listId = selectLists(useListStore.getState())[listIndex].id;
  return { list: model.lists[listIndex], listId };
}

function defineListAction(
  run: (target: ListTarget, model: Model, operands: Operands) => void,
): Action {
  return (model, operands) => {
    if (model.lists.length > 0) {
      run(selectList(model, operands.first), model, operands);
    }
  };
}

function defineTrickAction(
  run: (target: TrickTarget, model: Model, operands: Operands) => void,
): Action {
  return defineListAction(({ list, listId }, model, operands) => {
    if (list.tricks.length > 0) {
      const trickIndex = operands.second % list.tricks.length;
      const trickId = getListTricks(listId)[trickIndex].id;
      run({ list, listId, trickIndex, trickId }, model, operands);
    }
  });
}

function isNameUsed(lists: ModelList[], name: string): boolean {
  return lists.some(list => list.name.toLowerCase() === name.toLowerCase());
}

const ACTIONS: Record<string, Action> = {
  createList: (model, { first }) => {
    const name = LIST_NAMES[first % LIST_NAMES.length];
    createList(name);
    if (!isNameUsed(model.lists, name)) {
      model.lists.push({ name, tricks: [] });
    }
  },
  renameList: defineListAction(({ list, listId }, model, { second }) => {
    const name = LIST_NAMES[second % LIST_NAMES.length];
    const otherLists = model.lists.filter(other => other !== list);
    renameList(listId, name);
    list.name = isNameUsed(otherLists, name) ? list.name : name;
  }),
  deleteList: defineListAction(({ list, listId }, model) => {
    deleteList(listId);
    model.lists.splice(model.lists.indexOf(list), 1);
  }),
  saveTrick: defineListAction(({ list, listId }, _model, { uniqueName: name }) => {
    saveTrickToList(createReference('441', { name }), listId);
    list.tricks.push({ name, isStarred: false, isStepDone: false });
  }),
  starThenSaveTrick: defineListAction(({ list, listId }, _model, { uniqueName: name }) => {
    toggleFavourite(createReference('531'));
    saveTrickToList(createReference('531', { name }), listId);
    list.tricks.push({ name, isStarred: true, isStepDone: false });
  }),
  renameTrick: defineTrickAction(({ list, trickIndex, trickId }, _model, { uniqueName }) => {
    renameTrick(trickId, uniqueName);
    list.tricks[trickIndex].name = uniqueName;
  }),
  moveTrick: defineTrickAction(({ list, trickIndex, trickId }, model, { third }) => {
    const destination = selectList(model, third);
    moveTrickToList(trickId, destination.listId);
    if (destination.list !== list) {
      destination.list.tricks.push(...list.tricks.splice(trickIndex, 1));
    }
  }),
  reorderTrick: defineTrickAction(({ list, trickIndex, trickId }, _model, { third }) => {
    const toIndex = third % list.tricks.length;
    reorderTrick(trickId, toIndex);
    list.tricks.splice(toIndex, 0, ...list.tricks.splice(trickIndex, 1));
  }),
  deleteTrick: defineTrickAction(({ list, trickIndex, trickId }) => {
    deleteTrick(trickId);
    list.tricks.splice(trickIndex, 1);
  }),
  toggleStar: defineTrickAction(({ list, trickIndex, trickId }) => {
    toggleFavourite({ trickId });
    list.tricks[trickIndex].isStarred = !list.tricks[trickIndex].isStarred;
  }),
  setStep: defineTrickAction(({ list, trickIndex, trickId }, _model, { third }) => {
    list.tricks[trickIndex].isStepDone = third % 2 === 0;
    setStepDone(trickId, 'step', third % 2 === 0);
  }),
  setSpeed: (model, { first }) => {
    model.defaultSpeed = ((first % 30) + 1) / 10;
    updateSettings({ defaultSpeed: model.defaultSpeed });
  },
  typeDraft: (model, { uniqueName }) => {
    model.draftName = uniqueName;
    updateDraft({ name: uniqueName });
  },
};

function readModelFromStores(): Model {
  const { settings, draft } = getStoredData();
  const lists = selectLists(useListStore.getState()).map(({ id: listId, name }) => ({
    name,
    tricks: getListTricks(listId).map(trick => ({
      name: trick.name,
      isStarred: getFavourite(trick.id) !== undefined,
      isStepDone: getProgress(trick.id)?.doneStepIds.includes('step') ?? false,
    })),
  }));
  return { lists, defaultSpeed: settings.defaultSpeed, draftName: draft.name };
}

function getDanglingIds(): string[] {
  const { listsById, tricksById, favouritesByTrickId, progressByTrickId } = getStoredData();
  const referencedIds = [...favouritesByTrickId.keys(), ...progressByTrickId.keys()];
  const tricksWithoutList = [...tricksById.values()].filter(
    trick => !listsById.has(trick.listId ?? ''),
  );
  return [
    ...referencedIds.filter(trickId => !tricksById.has(trickId)),
    ...tricksWithoutList.map(trick => trick.id),
  ];
}

function copyModel(model: Model): Model {
  return JSON.parse(JSON.stringify(model));
}

const selectorArbitrary = fc.nat(999);
const stepArbitrary = fc.record({
  // Repeated names raise the frequency of the actions that add data.
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'createList', 'saveTrick', 'saveTrick'),
  selectors: fc.record({
    first: selectorArbitrary,
    second: selectorArbitrary,
    third: selectorArbitrary,
  }),
  event: fc.constantFrom('none', 'none', 'write', 'write', 'failedWrite', 'restart'),
});

test('after any actions and failures, a restart finds the state of the last successful write', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async steps => {
      const file = new SqliteFile();
      let model: Model = { lists: [], defaultSpeed: 1, draftName: '' };
      let writtenModel = copyModel(model);

      async function restartApp(): Promise<void> {
        stopPersistence();
        setStoredData(EMPTY_STORED_DATA);
        await startPersistence(file.createRepo(), jest.fn());
        model = copyModel(writtenModel);
      }

      async function writeModel(failureCount: number): Promise<void> {
        file.failNextWrites(failureCount);
        await flushWrites();
        file.failNextWrites(0);
        if (failureCount === 0) {
          expect(useStorageStatusStore.getState().problem).toBeUndefined();
          writtenModel = copyModel(model);
        }
      }

      try {
        await restartApp();
        for (const [stepIndex, { actionName, selectors, event }] of steps.entries()) {
          ACTIONS[actionName](model, { ...selectors, uniqueName: `Name ${stepIndex}` });
          if (event !== 'none') {
            const isFailure = event === 'restart' ? selectors.third % 3 === 0 : event !== 'write';
            await writeModel(isFailure ? 1 : 0);
          }
          if (event === 'restart') {
            await restartApp();
          }
          expect(readModelFromStores()).toEqual(model);
          expect(getDanglingIds()).toEqual([]);
        }
        await writeModel(0);
        const expectedData = getStoredData();
        await restartApp();
        expect(getStoredData()).toEqual(expectedData);
      } finally {
        stopPersistence();
        file.remove();
      }
    }),
    createRunOptions(60),
  ));
