// Page content is what rendering takes in place of a page record:
//   background  one of BACKGROUND_NAMES
//   items       strokes and elements in ascending z order
//   hiddenIds   optional Set of the ids of items to leave out
//   hidesChips  optional; leaves out timestamp elements
//   fade        optional {videoId, timeMs}; fades the items written later in that video

export const FADED_OPACITY = 0.2;

// An item written with no video, or with another video, is never faded. fade may be null.
function isItemFaded(item, fade) {
  return (
    Boolean(fade) &&
    item.video_id === fade.videoId &&
    item.video_time_ms > fade.timeMs
  );
}

// Returns 0 for an item that content leaves out.
export function getItemOpacity(item, {hiddenIds, hidesChips, fade}) {
  if (hiddenIds?.has(item.id) || (hidesChips && item.kind === 'timestamp')) {
    return 0;
  }
  return isItemFaded(item, fade) ? FADED_OPACITY : 1;
}

export function hasSameFade(before, after) {
  return (
    before.fade?.videoId === after.fade?.videoId &&
    before.fade?.timeMs === after.fade?.timeMs
  );
}

function hasSameHiddenIds(before, after) {
  return (
    before.hiddenIds === after.hiddenIds ||
    (!before.hiddenIds?.size && !after.hiddenIds?.size)
  );
}

export function selectVisibleItems(items, content) {
  return items.filter(item => getItemOpacity(item, content) > 0);
}

// Compares two contents of one page by item identity. Returns the items that stopped showing
// (removedItems) and those that started to (addedItems). An item whose fading changed is in both.
export function compareContents(before, after) {
  const oldItems = before.items;
  const newItems = after.items;
  const areOptionsSame =
    hasSameHiddenIds(before, after) && hasSameFade(before, after);
  if (areOptionsSame && oldItems === newItems) {
    return {removedItems: [], addedItems: []};
  }

  const oldCount = oldItems.length;
  const oldChangedItems = [];
  const newChangedItems = [];
  let oldIndex = 0;
  let newIndex = 0;
  while (oldIndex < oldCount) {
    const oldItem = oldItems[oldIndex];
    const newItem = newItems[newIndex];
    if (oldItem === newItem) {
      if (
        !areOptionsSame &&
        getItemOpacity(oldItem, before) !== getItemOpacity(newItem, after)
      ) {
        oldChangedItems.push(oldItem);
        newChangedItems.push(newItem);
      }
      oldIndex++;
      newIndex++;
    } else if (newItem && newItem.z < oldItem.z) {
      newChangedItems.push(newItem);
      newIndex++;
    } else {
      oldChangedItems.push(oldItem);
      oldIndex++;
    }
  }
  return {
    removedItems: selectVisibleItems(oldChangedItems, before),
    addedItems: selectVisibleItems(
      newChangedItems.concat(newItems.slice(newIndex)),
      after,
    ),
  };
}
