// Stores each draft under its own key, because Android cannot read an AsyncStorage row above 2 MB.
import {addDisposer, getEnv, getSnapshot, onSnapshot} from 'mobx-state-tree';

const KEY_PREFIX = 'classroom_draft:';

// Loads the PostDrafts store from key-value storage. An unreadable draft does not affect the others.
export async function restoreDrafts(drafts) {
  const storage = getEnv(drafts).keyValueStorage;

  async function restoreDraft(key) {
    drafts.addDraft(JSON.parse(await storage.getItem(key)));
  }

  await Promise.all(
    (await storage.getAllKeys())
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => restoreDraft(key).catch(console.error)),
  );
}

// Saves each draft of the PostDrafts store when it changes, and deletes the discarded ones.
export function persistDrafts(drafts) {
  const storage = getEnv(drafts).keyValueStorage;
  let savedSnapshots = getSnapshot(drafts.drafts_by_classroom_id);

  function saveChanges(snapshots) {
    for (const classroomId of Object.keys({...savedSnapshots, ...snapshots})) {
      const key = KEY_PREFIX + classroomId;
      const snapshot = snapshots[classroomId];
      if (!snapshot) {
        storage.removeItem(key).catch(console.error);
      } else if (snapshot !== savedSnapshots[classroomId]) {
        storage.setItem(key, JSON.stringify(snapshot)).catch(console.error);
      }
    }
    savedSnapshots = snapshots;
  }

  addDisposer(drafts, onSnapshot(drafts.drafts_by_classroom_id, saveChanges));
}
