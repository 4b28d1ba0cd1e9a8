import {insertRow} from '../rows';
import {createVersionedTable} from '../versioned_table';

export function createPageRepository(context) {
  const {database} = context;
  const noteTable = createVersionedTable(context, 'notes');

  function listPages(noteId) {
    return database.getAllSync(
      'SELECT * FROM pages WHERE note_id = ? ORDER BY position',
      [noteId],
    );
  }

  function insertPage({id, note_id, position, background}) {
    insertRow(database, 'pages', {id, note_id, position, background});
  }

  function renewRevision(pageId) {
    database.runSync(
      'UPDATE pages SET revision = hex(randomblob(8)) WHERE id = ?',
      [pageId],
    );
  }

  function updatePage(storedPage, {position, background}) {
    const hasNewBackground = background !== storedPage.background;
    if (hasNewBackground || position !== storedPage.position) {
      database.runSync(
        'UPDATE pages SET position = ?, background = ? WHERE id = ?',
        [position, background, storedPage.id],
      );
    }
    if (hasNewBackground) {
      renewRevision(storedPage.id);
    }
  }

  return {
    listPages,
    insertPage,
    renewRevision,

    // Returns [{id, background, revision}] in order. For a long note, reading one JSON value is
    // faster than reading a row per page.
    listPageSummaries(noteId) {
      const {pages_json} = database.getFirstSync(
        `SELECT json_group_array(
           json_object('id', id, 'background', background, 'revision', revision) ORDER BY position
         ) AS pages_json FROM pages WHERE note_id = ?`,
        [noteId],
      );
      return JSON.parse(pages_json);
    },

    // A restore detaches a page from its note before it deletes the page.
    getPage(pageId) {
      return database.getFirstSync(
        'SELECT * FROM pages WHERE id = ? AND note_id IS NOT NULL',
        [pageId],
      );
    },

    // pages is [{id, background}] in order. Stored pages that it omits are kept, after the others.
    savePageList(noteId, pages) {
      const storedPages = listPages(noteId);
      const storedPagesById = new Map(storedPages.map(page => [page.id, page]));
      const listedIds = new Set(pages.map(page => page.id));
      pages
        .concat(storedPages.filter(page => !listedIds.has(page.id)))
        .forEach(({id, background}, position) => {
          if (storedPagesById.has(id)) {
            updatePage(storedPagesById.get(id), {position, background});
          } else {
            insertPage({id, note_id: noteId, position, background});
          }
        });
    },

    // Sets the background of the pages that are added to the note later.
    setDefaultBackground(noteId, background) {
      noteTable.updateRow(noteId, {default_background: background});
    },

    // Deletes the page's items too.
    deletePage(pageId) {
      database.runSync('DELETE FROM pages WHERE id = ?', [pageId]);
    },
  };
}
