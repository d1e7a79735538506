interface Run<Item, Key> {
  key: Key;
  items: Item[];
}

/** Groups consecutive items that have the same key. */
export function splitIntoRuns<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Run<Item, Key>[] {
  const runs: Run<Item, Key>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastRun = runs[runs.length - 1];
    if (lastRun && lastRun.key === key) {
      lastRun.items.push(item);
    } else {
      runs.push({ key, items: [item] });
    }
  }
  return runs;
}
