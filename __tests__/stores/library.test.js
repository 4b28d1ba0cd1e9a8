import {COVER_COLORS} from '../../src/components/theme/palette';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {launchTestStore} from '../../test/store';

let app;
let library;

beforeEach(async () => {
  app = await launchTestStore();
  library = app.store.library;
});

describe('notebooks', () => {
  it('trims the title', () => {
    const notebookId = library.createNotebook({title: '  Algebra  '});

    expect(library.getNotebook(notebookId).title).toBe('Algebra');
  });

  it.each([
    ['name_required', ' \t'],
    ['name_required', '\u200b\u200e'],
    ['name_too_long', 'a'.repeat(81)],
  ])('refuses an invalid new title with %s', (code, title) => {
    const notebookId = library.createNotebook({title: 'a'.repeat(80)});

    expect(() => library.renameNotebook(notebookId, title)).toThrow(
      expect.objectContaining({code}),
    );
  });

  it('uses every cover colour before repeating one', () => {
    const colorNames = Object.keys(COVER_COLORS);

    colorNames.forEach(() => library.createNotebook({title: 'Notes'}));

    expect(
      library.notebooks.map(({cover_color}) => cover_color).sort(),
    ).toEqual(colorNames.sort());
  });

  it('lists a moved notebook only in its new folder', () => {
    const id = library.createNotebook({title: 'Algebra'});
    const folderId = library.folder_tree.createFolder({name: 'Maths'});

    library.moveNotebook(id, folderId);

    expect(library.listNotebooks(folderId)).toMatchObject([{id}]);
    expect(library.listNotebooks(null)).toEqual([]);
  });
});

describe('notes', () => {
  it('starts with one page in the default background', () => {
    app.store.settings.updateSettings({default_background: 'dotGrid'});
    const notebookId = library.createNotebook({title: 'Algebra'});

    const noteId = library.createNote({notebookId});

    expect(app.repositories.pages.listPages(noteId)).toMatchObject([
      {background: 'dotGrid'},
    ]);
  });

  it('refuses a new note in a deleted notebook', async () => {
    const notebookId = library.createNotebook({title: 'Algebra'});
    await library.deleteNotebook(notebookId);

    expect(() => library.createNote({notebookId})).toThrow(
      expect.objectContaining({code: 'notebook_not_found'}),
    );
  });

  it('lists the last modified note first', () => {
    const {notebookId, noteId} = seedNote(app.repositories);
    seedNote(app.repositories, {notebookId, title: 'Week 2'});
    app.services.clock.advanceTime(1000);

    app.repositories.notes.markNoteChanged(noteId);

    expect(library.listNotes(notebookId).map(({title}) => title)).toEqual([
      'Week 1',
      'Week 2',
    ]);
  });

  it('moves a note to another notebook', async () => {
    const {notebookId, noteId} = seedNote(app.repositories);
    const targetId = library.createNotebook({title: 'Archive'});

    await library.moveNote(noteId, targetId);

    expect([notebookId, targetId].map(library.countNotes)).toEqual([0, 1]);
  });

  it('lists a note with the title of the lecture that was linked to it', () => {
    const {notebookId, noteId} = seedNote(app.repositories);
    app.repositories.videos.saveVideo(TEST_VIDEO);

    library.linkLecture(noteId, TEST_VIDEO.provider_video_id);

    expect(library.listNotes(notebookId)).toMatchObject([
      {video_title: TEST_VIDEO.title},
    ]);
  });
});
