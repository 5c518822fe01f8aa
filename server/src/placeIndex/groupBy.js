/**
 * Groups items by key, as `Map.groupBy` does from Node 21.
 * @template Item, Key
 * @param {Iterable<Item>} items
 * @param {(item: Item) => Key} getKey
 * @returns {Map<Key, Item[]>}
 */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}
