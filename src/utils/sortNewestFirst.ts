/** Returns the values of `map` by descending ISO timestamp; of two equal ones, the later inserted. */
export function sortNewestFirst<Value>(
  map: ReadonlyMap<string, Value>,
  getTimestamp: (value: Value) => string,
): Value[] {
  return Array.from(map.values(), value => ({ value, time: Date.parse(getTimestamp(value)) }))
    .sort((left, right) => left.time - right.time)
    .reverse()
    .map(({ value }) => value);
}
