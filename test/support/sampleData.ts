import type { PatternList, StoredData } from '../../src/types/storedData';
import type { StoredTrick } from '../../src/types/trick';
import { indexBy } from '../../src/utils/maps';

const LISTS: PatternList[] = [
  { id: 'list-warmups', name: 'Warmups', order: 0, createdAt: '2027-01-01T10:00:00.000Z' },
  { id: 'list-show', name: 'Übungen 🤹', order: 1, createdAt: '2027-01-02T10:00:00.000Z' },
];

export const TOWER_TRICK: StoredTrick = {
  id: 'trick-tower',
  listId: 'list-warmups',
  sortIndex: 0,
  name: 'Tower',
  siteswap: '531',
  handPreset: 'normal',
  source: 'user',
  createdAt: '2027-01-03T10:00:00.000Z',
  updatedAt: '2027-01-04T10:00:00.000Z',
};

export const WIDE_NAME = "Ann's wide one";

const TRICKS: StoredTrick[] = [
  TOWER_TRICK,
  {
    id: 'trick-wide',
    listId: 'list-warmups',
    sortIndex: 1,
    name: WIDE_NAME,
    siteswap: '3',
    description: 'Throw outside.\nCatch inside.',
    handPreset: 'custom',
    customHands: 'hands=(32)(10).',
    source: 'user',
    createdAt: '2027-01-05T10:00:00.000Z',
    updatedAt: '2027-01-05T10:00:00.000Z',
  },
  {
    id: 'trick-unlisted',
    sortIndex: 0,
    name: '7531',
    siteswap: '7531',
    handPreset: 'reverse',
    source: 'generated',
    createdAt: '2027-01-06T10:00:00.000Z',
    updatedAt: '2027-01-06T10:00:00.000Z',
  },
];

const FAVOURITES = [
  { trickId: 'trick-tower', addedAt: '2027-01-07T10:00:00.000Z' },
  { trickId: 'trick-unlisted', addedAt: '2027-01-08T10:00:00.000Z' },
  { trickId: 'id-absent-from-catalog', addedAt: '2027-01-09T10:00:00.000Z' },
];

/** The content of test/db/fixtures/version1.sql. It uses every field of the model. */
export const SAMPLE_DATA: StoredData = {
  listsById: indexBy(LISTS, list => list.id),
  tricksById: indexBy(TRICKS, trick => trick.id),
  favouritesByTrickId: indexBy(FAVOURITES, favourite => favourite.trickId),
  progressByTrickId: new Map([
    [
      'trick-tower',
      {
        targetTrickId: 'trick-tower',
        doneStepIds: ['step-a', 'step-b'],
        lastPractisedAt: '2027-01-10T10:00:00.000Z',
      },
    ],
  ]),
  settings: {
    bgColor: '#000000',
    propColor: '#FFFFFF',
    jugglerColor: '#7FE7FF',
    floorColor: '#FF0000',
    defaultSpeed: 1.5,
  },
  generatorPrefs: {
    balls: 4,
    maxThrow: 9,
    period: 5,
    jugglers: 1,
    sync: false,
    multiplex: true,
    groundOnly: false,
    excluded: '0 2',
    limit: 50,
  },
  draft: {
    name: 'Tower ',
    siteswap: '532',
    description: '',
    handPreset: 'windmill',
    customHands: '(10',
    editedTrickId: 'trick-tower',
  },
};
