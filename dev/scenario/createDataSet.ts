import { EMPTY_STORED_DATA } from '../../src/constants/storedDefaults';
import { loadCatalog } from '../../src/data/loadCatalog';
import type { StoredData } from '../../src/types/storedData';
import type { StoredTrick, TrickContent } from '../../src/types/trick';
import { indexBy } from '../../src/utils/maps';
import { LONG_DESCRIPTION, LONG_LIST_NAME, LONG_SITESWAP, LONG_TRICK_NAME } from './longText';
import type { DataSetName } from './Scenario';

interface DataSetContent {
  lists: { name: string; tricks: TrickContent[] }[];
  /** The id of a trick in `lists` is `trick-<list index>-<trick index>`. */
  favouriteIds: string[];
  doneStepIdsByGoalId: Record<string, string[]>;
}

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

function createTrick(name: string, siteswap: string): TrickContent {
  return { name, siteswap, handPreset: 'normal' };
}

const SAMPLE_CONTENT: DataSetContent = {
  lists: [
    {
      name: 'Warm-ups',
      tricks: [
        createTrick('Half box', '441'),
        createTrick('Tower', '531'),
        { ...createTrick('Outside throws', '3'), handPreset: 'reverse' },
        createTrick('Flash', '55500'),
        createTrick('Quick shower', '51'),
      ],
    },
    {
      name: 'Summer show',
      tricks: [
        createTrick('Opening box', '(4,2x)*'),
        createTrick('Floor work', '5BB'),
        createTrick('Finale', '97531'),
      ],
    },
    { name: 'Passing club', tricks: [createTrick('Our two-count', '<3p 3|3p 3>')] },
    { name: 'Ideas', tricks: [] },
  ],
  favouriteIds: ['mills-mess', 'trick-0-1', 'four-count', 'trick-1-2', 'cascade'],
  doneStepIdsByGoalId: { 'mills-mess': ['cascade', 'jugglers-tennis', 'half-shower'] },
};

const LONG_TEXT_CONTENT: DataSetContent = {
  lists: [
    {
      name: LONG_LIST_NAME,
      tricks: [
        { ...createTrick(LONG_TRICK_NAME, LONG_SITESWAP), description: LONG_DESCRIPTION },
        createTrick('W'.repeat(60), '531'),
      ],
    },
    { name: 'W'.repeat(40), tricks: [] },
  ],
  favouriteIds: ['trick-0-0', 'trick-0-1'],
  doneStepIdsByGoalId: { 'trick-0-0': ['cascade'] },
};

/** The app stores no invalid trick, but must handle one. */
const INVALID_TRICK_CONTENT: DataSetContent = {
  lists: [{ name: 'Warm-ups', tricks: [createTrick('Broken tower', '532')] }],
  favouriteIds: ['trick-0-0'],
  doneStepIdsByGoalId: {},
};

/**
 * Returns `scale` times the base data set: 5 lists, 500 tricks, 50 favourites and 10 goals. A fifth
 * of the tricks is in "List 1". The tricks are copies of catalog tricks, named "Trick 1" and so on.
 */
function createScaledContent(scale: number): DataSetContent {
  const catalogTricks = loadCatalog().tricks;
  const lists = Array.from({ length: 5 * scale }, (_, listIndex) => ({
    name: `List ${listIndex + 1}`,
    tricks: [] as TrickContent[],
  }));
  for (let trickIndex = 0; trickIndex < 500 * scale; trickIndex++) {
    // The stride is coprime to the catalog's length, so that neighbouring rows differ in kind.
    const { siteswap, handPreset, customHands } =
      catalogTricks[(trickIndex * 101) % catalogTricks.length];
    const listIndex = trickIndex < 100 * scale ? 0 : 1 + (trickIndex % (lists.length - 1));
    const name = `Trick ${trickIndex + 1}`;
    lists[listIndex].tricks.push({ name, siteswap, handPreset, customHands });
  }
  return {
    lists,
    favouriteIds: Array.from({ length: 50 * scale }, (_, index) => `trick-0-${2 * index}`),
    doneStepIdsByGoalId: Object.fromEntries(
      Array.from({ length: 10 * scale }, (_, index) => [`trick-0-${index + 1}`, ['cascade']]),
    ),
  };
}

function buildStoredData(content: DataSetContent): StoredData {
  const lists = content.lists.map(({ name }, order) => ({
    id: `list-${order}`,
    name,
    order,
    createdAt: TIMESTAMP,
  }));
  const tricks = content.lists.flatMap((list, listIndex) =>
    list.tricks.map((trick, sortIndex): StoredTrick => ({
      ...trick,
      id: `trick-${listIndex}-${sortIndex}`,
      listId: lists[listIndex].id,
      sortIndex,
      source: 'user',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    })),
  );
  const favourites = content.favouriteIds.map(trickId => ({ trickId, addedAt: TIMESTAMP }));
  const goals = Object.entries(content.doneStepIdsByGoalId).map(([targetTrickId, doneStepIds]) => ({
    targetTrickId,
    doneStepIds,
    lastPractisedAt: TIMESTAMP,
  }));
  return {
    ...EMPTY_STORED_DATA,
    listsById: indexBy(lists, list => list.id),
    tricksById: indexBy(tricks, trick => trick.id),
    favouritesByTrickId: indexBy(favourites, favourite => favourite.trickId),
    progressByTrickId: indexBy(goals, goal => goal.targetTrickId),
  };
}

export function createDataSet(name: DataSetName): StoredData {
  switch (name) {
    case 'empty':
      return EMPTY_STORED_DATA;
    case 'sample':
      return buildStoredData(SAMPLE_CONTENT);
    case 'longText':
      return buildStoredData(LONG_TEXT_CONTENT);
    case 'invalidTrick':
      return buildStoredData(INVALID_TRICK_CONTENT);
    case 'small':
      return buildStoredData(createScaledContent(1));
    case 'large':
      return buildStoredData(createScaledContent(10));
  }
}
