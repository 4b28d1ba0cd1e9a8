const MAX_HISTORY_LENGTH = 100;

export const EMPTY_HISTORY = {undoEdits: [], redoEdits: []};

// An edit is {op, before, after, coalescingKey?}, where before and after list items. Consecutive
// edits with the same coalescingKey become one, or none if they add and then remove an item.
export function recordEdit({undoEdits}, edit) {
  const lastEdit = undoEdits.at(-1);
  const isCoalesced =
    edit.coalescingKey && edit.coalescingKey === lastEdit?.coalescingKey;
  const edits = isCoalesced
    ? [...undoEdits.slice(0, -1), {...lastEdit, after: edit.after}]
    : [...undoEdits, edit];
  return {
    undoEdits: edits.filter(hasChanges).slice(-MAX_HISTORY_LENGTH),
    redoEdits: [],
  };
}

export function hasChanges({before, after}) {
  return before.length > 0 || after.length > 0;
}

// A step is {edit, history}: the edit to apply, and the history after it. Undefined if there is none.
export function getUndoStep({undoEdits, redoEdits}) {
  const edit = undoEdits.at(-1);
  return (
    edit && {
      edit: {...edit, before: edit.after, after: edit.before},
      history: {
        undoEdits: undoEdits.slice(0, -1),
        redoEdits: [...redoEdits, edit],
      },
    }
  );
}

export function getRedoStep({undoEdits, redoEdits}) {
  const edit = redoEdits.at(-1);
  return (
    edit && {
      edit,
      history: {
        undoEdits: [...undoEdits, edit],
        redoEdits: redoEdits.slice(0, -1),
      },
    }
  );
}
