import {getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError} from '../../utils/app_error';
import {parseName} from '../../utils/names';
import {readData, writeData} from '../repository_access';

export const MAX_FOLDER_LEVEL = 5;
const MAX_FOLDER_NAME_LENGTH = 60;

function flattenTree(folders) {
  const childrenByParentId = new Map();
  for (const folder of folders) {
    if (!childrenByParentId.has(folder.parent_id)) {
      childrenByParentId.set(folder.parent_id, []);
    }
    childrenByParentId.get(folder.parent_id).push(folder);
  }

  function listDescendants(parentId, parentPath) {
    return (childrenByParentId.get(parentId) ?? []).flatMap(folder => {
      const path = [...parentPath, folder.id];
      const has_children = childrenByParentId.has(folder.id);
      return [
        {...folder, path, level: path.length, has_children},
        ...listDescendants(folder.id, path),
      ];
    });
  }
  return listDescendants(null, []);
}

function assertLevelAllowed(level) {
  if (level > MAX_FOLDER_LEVEL) {
    throw new AppError(
      'folder_too_deep',
      `Folder level ${level} exceeds ${MAX_FOLDER_LEVEL}`,
      {maxLevel: MAX_FOLDER_LEVEL},
    );
  }
}

// A folder id of null is the root, at level 0.
export const FolderTree = types
  .model('FolderTree', {
    last_selected_id: types.maybeNull(types.string),
    expanded_ids: types.array(types.string),
    // Applies to the narrow layout, where the tree is above the notebooks.
    is_panel_expanded: true,
  })
  .views(self => ({
    // In depth-first order. A folder's path holds its ancestors' ids, then its own.
    get folders() {
      const folders = readData(self, repositories =>
        repositories.folders.listFolders(),
      );
      const collator = new Intl.Collator(getEnv(self).i18n.language, {
        numeric: true,
      });
      folders.sort((first, second) =>
        collator.compare(first.name, second.name),
      );
      return flattenTree(folders);
    },
    get visible_folders() {
      return self.folders.filter(({path}) =>
        path.slice(0, -1).every(self.isExpanded),
      );
    },
    // Falls back to the root when the selected folder no longer exists.
    get selected_id() {
      return self.getFolder(self.last_selected_id)?.id ?? null;
    },
    getFolder(folderId) {
      return self.folders.find(({id}) => id === folderId);
    },
    getPath(folderId) {
      return self.getFolder(folderId)?.path ?? [];
    },
    isExpanded(folderId) {
      return self.expanded_ids.includes(folderId);
    },
    // The folder and its descendants.
    listSubtree(folderId) {
      return self.folders.filter(({path}) => path.includes(folderId));
    },
    assertCanAddFolder(parentId) {
      assertLevelAllowed(self.getPath(parentId).length + 1);
    },
    isEmpty(folderId) {
      return (
        !self.getFolder(folderId).has_children &&
        getRoot(self).library.listNotebooks(folderId).length === 0
      );
    },
  }))
  .actions(self => {
    function expandPath(path) {
      self.expanded_ids = [...new Set([...self.expanded_ids, ...path])];
      self.is_panel_expanded = true;
    }

    return {
      selectFolder(folderId) {
        self.last_selected_id = folderId;
      },

      togglePanel() {
        self.is_panel_expanded = !self.is_panel_expanded;
      },

      toggleExpanded(folderId) {
        if (self.isExpanded(folderId)) {
          self.expanded_ids.remove(folderId);
        } else {
          self.expanded_ids.push(folderId);
        }
      },

      // Returns the new folder's id.
      createFolder({name, parentId = null}) {
        self.assertCanAddFolder(parentId);
        expandPath(self.getPath(parentId));
        return writeData(self, ({folders}) =>
          folders.createFolder({
            name: parseName(name, MAX_FOLDER_NAME_LENGTH),
            parent_id: parentId,
          }),
        );
      },

      renameFolder(folderId, name) {
        writeData(self, ({folders}) =>
          folders.updateFolder(folderId, {
            name: parseName(name, MAX_FOLDER_NAME_LENGTH),
          }),
        );
      },

      moveFolder(folderId, parentId) {
        const parentPath = self.getPath(parentId);
        if (parentPath.includes(folderId)) {
          throw new AppError(
            'folder_inside_itself',
            `parentId ${parentId} is in the subtree of folderId ${folderId}`,
          );
        }
        const levels = self.listSubtree(folderId).map(({level}) => level);
        const subtreeHeight = Math.max(...levels) - Math.min(...levels) + 1;
        assertLevelAllowed(parentPath.length + subtreeHeight);
        expandPath(parentPath);
        writeData(self, ({folders}) =>
          folders.updateFolder(folderId, {parent_id: parentId}),
        );
      },

      // Deletes the folder's whole subtree and moves the notebooks in it to the root.
      deleteFolder(folderId) {
        writeData(self, ({folders, notebooks}) => {
          for (const {id} of self.listSubtree(folderId)) {
            notebooks.moveNotebooksToRoot(id);
            folders.purgeFolder(id);
          }
        });
      },
    };
  });
