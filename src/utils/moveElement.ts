/** Returns a copy of `elements` in which the element at `fromIndex` has moved to `toIndex`. */
export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const movedElements = [...elements];
  movedElements.splice(toIndex, 0, ...movedElements.splice(fromIndex, 1));
  return movedElements;
}
