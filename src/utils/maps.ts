/** Returns a map from `getKey(value)` to `value`. */
export function indexBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Map<string, Value> {
  const valuesByKey = new Map<string, Value>();
  values.forEach(value => valuesByKey.set(getKey(value), value));
  return valuesByKey;
}

/** Groups `values` by key, in their order. A value whose key is undefined belongs to no group. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key | undefined,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  values.forEach(value => {
    const key = getKey(value);
    if (key === undefined) {
      return;
    }
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  });
  return groups;
}

export type Groups<Value> = ReadonlyMap<string, readonly Value[]>;

/**
 * Returns a copy of `groups` without `removedValues` and with `addedValues`. A value whose key is
 * undefined belongs to no group. A group that does not change keeps its identity.
 */
export function updateGroups<Value>(
  groups: Groups<Value>,
  removedValues: readonly Value[],
  addedValues: readonly Value[],
  getKey: (value: Value) => string | undefined,
): Groups<Value> {
  const updatedGroups = new Map(groups);
  const removedSet = new Set(removedValues);
  groupBy(removedValues, getKey).forEach((_group, key) => {
    updatedGroups.set(key, groups.get(key)?.filter(value => !removedSet.has(value)) ?? []);
  });
  groupBy(addedValues, getKey).forEach((group, key) => {
    updatedGroups.set(key, updatedGroups.get(key)?.concat(group) ?? group);
  });
  return updatedGroups;
}

/** Returns a copy of `map` without `keys`, or `map` itself when it has none of them. */
export function omitKeys<Value>(
  map: ReadonlyMap<string, Value>,
  keys: readonly string[],
): ReadonlyMap<string, Value> {
  if (!keys.some(key => map.has(key))) {
    return map;
  }
  const remainingMap = new Map(map);
  keys.forEach(key => remainingMap.delete(key));
  return remainingMap;
}
