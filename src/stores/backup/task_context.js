import {getEnv, getSnapshot} from 'mobx-state-tree';
import {listRecoveryCopyIds} from '../../database/recovery_copies';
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
    onProgress,
    yieldControl: createYieldControl(root),
  };
}

// Adds what only a restore needs. A recovery copy that the launch could not apply still refers to
// its note's pages by id, so those must not be replaced.
export async function createRestoreContext(root, context) {
  const recoveryCopyIds = await listRecoveryCopyIds(context.files);
  return {
    ...context,
    maxFolderLevel: MAX_FOLDER_LEVEL,
    onLibraryChange: root.notifyDataChanged,
    formatCopyTitle: title => context.i18n.t('backup.copyTitle', {title}),
    isNoteInUse: noteId =>
      recoveryCopyIds.includes(noteId) || isNoteInUse(root.workspace, noteId),
  };
}
