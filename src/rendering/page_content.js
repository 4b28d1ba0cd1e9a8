// Page content is what rendering takes in place of a page record:
//   background  one of BACKGROUND_NAMES
//   items       strokes and elements in ascending z order
//   hiddenIds   optional Set of the ids of items to leave out
//   hidesChips  optional; leaves out timestamp elements
//   fade        optional {videoId, timeMs}; fades the items written later in that video

export const FADED_OPACITY = 0.2;

// An item written with no video, or with another video, is never faded. fade may be null.
export function isItemFaded(item, fade) {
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

function hasSameOptions(before, after) {
  return (
    (before.hiddenIds === after.hiddenIds ||
      (!before.hiddenIds?.size && !after.hiddenIds?.size)) &&
    before.fade?.videoId === after.fade?.videoId &&
    before.fade?.timeMs === after.fade?.timeMs
  );
}

// Compares two contents of one page by item identity. Returns the visible items that were added
// above all earlier ones (appendedItems), and every other item that looks different (changedItems).
export function compareContents(before, after) {
  const oldItems = before.items;
  const newItems = after.items;
  const oldCount = oldItems.length;
  const areOptionsSame = hasSameOptions(before, after);
  const changedItems = [];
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
        changedItems.push(oldItem);
      }
      oldIndex++;
      newIndex++;
    } else if (newItem && newItem.z < oldItem.z) {
      if (getItemOpacity(newItem, after) > 0) {
        changedItems.push(newItem);
      }
      newIndex++;
    } else {
      if (getItemOpacity(oldItem, before) > 0) {
        changedItems.push(oldItem);
      }
      oldIndex++;
    }
  }
  const appendedItems = newItems
    .slice(newIndex)
    .filter(item => getItemOpacity(item, after) > 0);
  return {changedItems, appendedItems};
}
