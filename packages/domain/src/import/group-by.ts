/** Each group keeps the order of `items`. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groupsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key) ?? [];
    group.push(item);
    groupsByKey.set(key, group);
  }
  return groupsByKey;
}
