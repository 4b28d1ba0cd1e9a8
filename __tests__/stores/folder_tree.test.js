import fc from 'fast-check';
import {launchTestStore, terminateStore} from '../../test/store';

let app;
let library;
let tree;

beforeEach(async () => {
  app = await launchTestStore();
  library = app.store.library;
  tree = library.folder_tree;
});

// Returns the ids of levelCount nested folders, outermost first.
function createNestedFolders(levelCount) {
  const ids = [];
  for (let level = 1; level <= levelCount; level++) {
    ids.push(tree.createFolder({name: `Level ${level}`, parentId: ids.at(-1)}));
  }
  return ids;
}

function matchErrorCode(code) {
  return expect.objectContaining({code});
}

describe('creating a folder', () => {
  it('allows five levels', () => {
    createNestedFolders(5);

    expect(tree.folders.map(({level}) => level)).toEqual([1, 2, 3, 4, 5]);
  });

  it('refuses a sixth level', () => {
    expect(() => createNestedFolders(6)).toThrow(
      matchErrorCode('folder_too_deep'),
    );
  });

  it('trims the name', () => {
    const folderId = tree.createFolder({name: '  Physics \n'});

    expect(tree.getFolder(folderId).name).toBe('Physics');
  });

  it('accepts a name of 60 emoji', () => {
    expect(() => tree.createFolder({name: '📐'.repeat(60)})).not.toThrow();
  });

  it.each([
    ['name_required', '   '],
    ['name_too_long', 'a'.repeat(61)],
  ])('refuses an invalid name with %s', (code, name) => {
    expect(() => tree.createFolder({name})).toThrow(matchErrorCode(code));
  });
});

describe('moving a folder', () => {
  it.each([
    ['itself', 0],
    ['its child', 1],
    ['its grandchild', 2],
  ])('refuses %s as the parent', (_title, parentIndex) => {
    const ids = createNestedFolders(3);

    expect(() => tree.moveFolder(ids[0], ids[parentIndex])).toThrow(
      matchErrorCode('folder_inside_itself'),
    );
  });

  it('allows its subtree to end at level 5', () => {
    const subtreeIds = createNestedFolders(3);

    tree.moveFolder(subtreeIds[0], createNestedFolders(2).at(-1));

    expect(tree.getFolder(subtreeIds[2]).level).toBe(5);
  });

  it('refuses a parent that puts its subtree past level 5', () => {
    const [folderId] = createNestedFolders(3);
    const parentId = createNestedFolders(3).at(-1);

    expect(() => tree.moveFolder(folderId, parentId)).toThrow(
      matchErrorCode('folder_too_deep'),
    );
  });

  it('keeps every folder reachable within five levels after any sequence of moves', () => {
    const ids = [...createNestedFolders(4), ...createNestedFolders(4)];
    const folderIds = fc.constantFrom(...ids);

    fc.assert(
      fc.property(folderIds, fc.option(folderIds), (folderId, parentId) => {
        try {
          tree.moveFolder(folderId, parentId);
        } catch (error) {
          return error.code.startsWith('folder_');
        }
        return (
          tree.folders.filter(({level}) => level <= 5).length === ids.length
        );
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('deleting a folder', () => {
  it('moves the notebooks of all nested folders to the root', () => {
    const ids = createNestedFolders(3);
    ids.forEach(folderId => library.createNotebook({title: 'Notes', folderId}));

    tree.deleteFolder(ids[0]);

    expect(library.listNotebooks(null)).toHaveLength(3);
  });

  it('deletes its descendants and keeps its ancestors', () => {
    const ids = createNestedFolders(3);

    tree.deleteFolder(ids[1]);

    expect(tree.folders.map(({id}) => id)).toEqual([ids[0]]);
  });

  it('lets a notebook that was deleted from it be restored to the root', async () => {
    const [folderId] = createNestedFolders(1);
    const id = library.createNotebook({title: 'Notes', folderId});
    await library.deleteNotebook(id);

    tree.deleteFolder(folderId);
    library.recently_deleted.restoreItem({kind: 'notebook', id});

    expect(library.listNotebooks(null)).toMatchObject([{id}]);
  });

  it('selects the root if the selected folder was inside it', () => {
    const ids = createNestedFolders(2);
    tree.selectFolder(ids[1]);

    tree.deleteFolder(ids[0]);

    expect(tree.selected_id).toBeNull();
  });
});

describe('the folder tree', () => {
  it('sorts names by letter and by number, ignoring case', () => {
    ['week 10', 'Week 2', 'Élan'].forEach(name => tree.createFolder({name}));

    expect(tree.folders.map(({name}) => name)).toEqual([
      'Élan',
      'Week 2',
      'week 10',
    ]);
  });

  it('hides all descendants of a collapsed folder', () => {
    const ids = createNestedFolders(3);

    tree.toggleExpanded(ids[0]);

    expect(tree.visible_folders.map(({id}) => id)).toEqual([ids[0]]);
  });

  it('keeps the selected folder after a restart', async () => {
    const [folderId] = createNestedFolders(1);
    tree.selectFolder(folderId);

    terminateStore(app.store);
    const {store} = await launchTestStore(app.services);

    expect(store.library.folder_tree.selected_id).toBe(folderId);
  });
});
