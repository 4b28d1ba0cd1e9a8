import {createStore, del, entries, set} from 'idb-keyval';
import {createFakeFiles} from '../fakes/files';

export async function openPersistentFiles() {
  const fileStore = createStore('files', 'files');
  const objectUrls = new WeakMap();
  const files = createFakeFiles(
    new Map(await entries(fileStore)),
    (path, bytes) =>
      bytes ? set(path, bytes, fileStore) : del(path, fileStore),
  );
  return {
    ...files,
    getUri(path) {
      const bytes = files.bytesByPath.get(path) ?? new Uint8Array();
      if (!objectUrls.has(bytes)) {
        objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrls.get(bytes);
    },
  };
}
