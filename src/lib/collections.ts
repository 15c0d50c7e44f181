export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Groups are in order of first appearance. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Whether both lists have the same keys in the same order. */
export function haveSameKeys<Item>(
  left: readonly Item[],
  right: readonly Item[],
  getKey: (item: Item) => string,
): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => right[index] && getKey(item) === getKey(right[index]))
  );
}

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}

/** Compares by code unit, which sorts ISO 8601 times and is much faster than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
