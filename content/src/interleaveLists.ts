/** Returns the first item of every list, then the second of every list, and so on. */
export function interleaveLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const length = Math.max(0, ...lists.map(list => list.length));
  return Array.from({ length }, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
}
