import {getEnv, getSnapshot} from 'mobx-state-tree';
import {MAX_FOLDER_LEVEL} from '../models/FolderTree';
import {applyValidProperties} from '../persistence';
import {createYieldControl} from './pacing';

const SETTINGS_STORE_NAMES = ['tools', 'settings'];

export function applySettings(root, settings) {
  for (const name of SETTINGS_STORE_NAMES) {
    applyValidProperties(root[name], settings[name] ?? {});
  }
}

// Whether the note is open or has changes that the database lacks.
function isNoteInUse({editor, note_storages}, noteId) {
  const saveState = note_storages.get(noteId)?.save_state ?? 'saved';
  return editor?.note_id === noteId || saveState !== 'saved';
}

// The first argument of the functions in src/backup.
export function createTaskContext(root, onProgress = () => {}) {
  const environment = getEnv(root);
  return {
    ...environment,
    deviceName: environment.appInfo.deviceName,
    settings: Object.fromEntries(
      SETTINGS_STORE_NAMES.map(name => [name, getSnapshot(root[name])]),
    ),
    maxFolderLevel: MAX_FOLDER_LEVEL,
    onProgress,
    yieldControl: createYieldControl(root),
    formatCopyTitle: title => environment.i18n.t('backup.copyTitle', {title}),
    isNoteInUse: noteId => isNoteInUse(root.workspace, noteId),
  };
}
