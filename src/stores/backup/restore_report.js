import {getEnv} from 'mobx-state-tree';

const MAX_LISTED_TITLES = 10;

// A locked notebook shows its own title but not those of its notes.
function getVisibleTitle(root, note) {
  const notebook = root.library.getStoredNotebook(note.notebook_id);
  return notebook && !root.lock.canAccess(notebook.id)
    ? getEnv(root).i18n.t('backup.lockedNote', {notebook: notebook.title})
    : note.title;
}

function describeNotes(root, heading, notes) {
  const uniqueNotes = [...new Map(notes.map(note => [note.id, note])).values()];
  const lines = uniqueNotes
    .slice(0, MAX_LISTED_TITLES)
    .map(note => `• ${getVisibleTitle(root, note)}`);
  const count = uniqueNotes.length - lines.length;
  if (count > 0) {
    lines.push(getEnv(root).i18n.t('backup.moreNotes', {count}));
  }
  return notes.length > 0 ? [heading, ...lines].join('\n') : null;
}

// Shows a toast, or a dialog if something needs the user's attention.
export function reportRestoreResult(root, result) {
  const {i18n, repositories} = getEnv(root);
  const {updatedNoteIds, conflictNoteIds, skippedNotes, refusals = []} = result;
  const listSkippedNotes = reason =>
    skippedNotes.filter(entry => entry.reason === reason).map(({note}) => note);
  const sections = [
    [
      i18n.t('backup.conflicts'),
      conflictNoteIds.map(repositories.notes.getNote).filter(Boolean),
    ],
    [i18n.t('backup.unreadableNotes'), listSkippedNotes('unreadable')],
    [i18n.t('backup.unreadableImages'), listSkippedNotes('image_unreadable')],
    [i18n.t('backup.notesInUse'), listSkippedNotes('in_use')],
  ];
  const paragraphs = [
    ...sections.map(([heading, notes]) => describeNotes(root, heading, notes)),
    ...refusals.map(error =>
      i18n.t('backup.skippedBackup', {
        reason: root.feedback.getErrorMessage(error),
      }),
    ),
  ].filter(Boolean);

  const title = i18n.t('backup.restored', {count: updatedNoteIds.length});
  if (paragraphs.length > 0) {
    root.feedback.showAlert({title, message: paragraphs.join('\n\n')});
  } else {
    root.feedback.showToast(
      updatedNoteIds.length > 0 ? title : i18n.t('backup.upToDate'),
    );
  }
}
