import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

// Subdirectories, so that deleting a root never removes the database or a library's cache.
const ROOT_DIRECTORIES = new Map([
  ['documents', `${DocumentDirectoryPath}/scrawlback`],
  ['cache', `${CachesDirectoryPath}/scrawlback`],
]);

// The app stores relative paths, because iOS can move its container at every update.
export function getAbsolutePath(path) {
  const [rootName, ...segments] = path.split('/');
  if (!ROOT_DIRECTORIES.has(rootName) || segments.includes('..')) {
    throw new RangeError(`path "${path}" is outside documents/ and cache/`);
  }
  return [ROOT_DIRECTORIES.get(rootName), ...segments].join('/');
}

export function getFileUri(path) {
  const segments = getAbsolutePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

export function parseFileUri(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
