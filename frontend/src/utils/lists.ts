/** Returns `items` without `item` if it holds it, and otherwise with it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the items of each key, in the order of first appearance. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function moveItem<Item>(items: Item[], item: Item, newIndex: number): Item[] {
  const otherItems = items.filter((otherItem) => otherItem !== item);
  return [...otherItems.slice(0, newIndex), item, ...otherItems.slice(newIndex)];
}
