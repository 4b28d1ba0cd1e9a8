// An item list holds a page's items in ascending z order.

// Returns a new list without removedItems and with addedItems, which replace items of the same id.
// Items below the change are only copied, so a new stroke on a full page stays cheap.
export function replaceItems(items, removedItems, addedItems) {
  const changedItems = removedItems.concat(addedItems);
  const changedIds = new Set(changedItems.map(item => item.id));
  const minZ = changedItems.reduce((z, item) => Math.min(z, item.z), Infinity);
  let splitIndex = items.length;
  while (splitIndex > 0 && items[splitIndex - 1].z >= minZ) {
    splitIndex -= 1;
  }
  const upperItems = items
    .slice(splitIndex)
    .filter(item => !changedIds.has(item.id))
    .concat(addedItems)
    .sort((first, second) => first.z - second.z);
  return items.slice(0, splitIndex).concat(upperItems);
}

export function getNextZ(items) {
  return (items.at(-1)?.z ?? 0) + 1;
}

export function findItemsByIds(items, ids) {
  const idSet = new Set(ids);
  return items.filter(item => idSet.has(item.id));
}

export function listItemIds(items) {
  return items.map(item => item.id);
}
