import type { Favourite, PatternList, PracticeProgress } from '../types/storedData';
import type { HandPreset, StoredTrick } from '../types/trick';
import type { SqlValue } from './SqlDatabase';
import type { PreferenceKey, Preferences } from './storageChanges';

/** Maps between a record and its row, whose property names are the column names. */
export interface Table<Value, Row extends Record<keyof Row, SqlValue>> {
  name: string;
  keyColumn: keyof Row & string;
  toRow(record: Value): Row;
  fromRow(row: Row): Value;
}

interface ListRow {
  id: string;
  name: string;
  sort_index: number;
  created_at: string;
}

export const LIST_TABLE: Table<PatternList, ListRow> = {
  name: 'lists',
  keyColumn: 'id',
  toRow: list => ({
    id: list.id,
    name: list.name,
    sort_index: list.order,
    created_at: list.createdAt,
  }),
  fromRow: row => ({
    id: row.id,
    name: row.name,
    order: row.sort_index,
    createdAt: row.created_at,
  }),
};

interface TrickRow {
  id: string;
  list_id: string | null;
  sort_index: number;
  name: string;
  siteswap: string;
  description: string | null;
  hand_preset: HandPreset;
  custom_hands: string | null;
  source: StoredTrick['source'];
  created_at: string;
  updated_at: string;
}

export const TRICK_TABLE: Table<StoredTrick, TrickRow> = {
  name: 'tricks',
  keyColumn: 'id',
  toRow: trick => ({
    id: trick.id,
    list_id: trick.listId ?? null,
    sort_index: trick.sortIndex,
    name: trick.name,
    siteswap: trick.siteswap,
    description: trick.description ?? null,
    hand_preset: trick.handPreset,
    custom_hands: trick.customHands ?? null,
    source: trick.source,
    created_at: trick.createdAt,
    updated_at: trick.updatedAt,
  }),
  fromRow: row => ({
    id: row.id,
    listId: row.list_id ?? undefined,
    sortIndex: row.sort_index,
    name: row.name,
    siteswap: row.siteswap,
    description: row.description ?? undefined,
    handPreset: row.hand_preset,
    customHands: row.custom_hands ?? undefined,
    source: row.source,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }),
};

interface FavouriteRow {
  trick_id: string;
  added_at: string;
}

export const FAVOURITE_TABLE: Table<Favourite, FavouriteRow> = {
  name: 'favourites',
  keyColumn: 'trick_id',
  toRow: favourite => ({ trick_id: favourite.trickId, added_at: favourite.addedAt }),
  fromRow: row => ({ trickId: row.trick_id, addedAt: row.added_at }),
};

interface ProgressRow {
  target_trick_id: string;
  done_step_ids_json: string;
  last_practised_at: string;
}

export const PROGRESS_TABLE: Table<PracticeProgress, ProgressRow> = {
  name: 'practice_progress',
  keyColumn: 'target_trick_id',
  toRow: progress => ({
    target_trick_id: progress.targetTrickId,
    done_step_ids_json: JSON.stringify(progress.doneStepIds),
    last_practised_at: progress.lastPractisedAt,
  }),
  fromRow: row => ({
    targetTrickId: row.target_trick_id,
    doneStepIds: JSON.parse(row.done_step_ids_json),
    lastPractisedAt: row.last_practised_at,
  }),
};

type PreferenceEntry = [key: string, value: Preferences[PreferenceKey]];

interface PreferenceRow {
  key: string;
  value_json: string;
}

export const PREFERENCE_TABLE: Table<PreferenceEntry, PreferenceRow> = {
  name: 'preferences',
  keyColumn: 'key',
  toRow: ([key, value]) => ({ key, value_json: JSON.stringify(value) }),
  fromRow: row => [row.key, JSON.parse(row.value_json)],
};
