/** Returns a map from `getKey(value)` to `value`. */
export function indexBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Map<string, Value> {
  const valuesByKey = new Map<string, Value>();
  values.forEach(value => valuesByKey.set(getKey(value), value));
  return valuesByKey;
}

/** Groups the values of `map` by `getKey(value)`, and skips those whose key is undefined. */
export function groupValuesBy<Value>(
  map: ReadonlyMap<string, Value>,
  getKey: (value: Value) => string | undefined,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  map.forEach(value => {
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
