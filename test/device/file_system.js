// Mirrors the native half of @dr.pogodin/react-native-fs, with its platform differences.
import {dirname} from 'node:path';

import {Platform} from 'react-native';

// Absolute path to Buffer.
export const disk = new Map();
// The uploads and downloads that have started: {options, resolve, reject}. A test settles them.
export const transfers = [];

const directories = new Set();
const progressListeners = new Set();

export function resetFileSystem() {
  disk.clear();
  directories.clear();
  progressListeners.clear();
  transfers.length = 0;
}

export function emitTransferProgress(transfer, event) {
  progressListeners.forEach(listener =>
    listener({jobId: transfer.options.jobId, ...event}),
  );
}

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), {code});
}

function getContent(path) {
  if (!disk.has(path)) {
    throw createFileError('ENOENT', path);
  }
  return disk.get(path);
}

function setContent(path, content) {
  if (!directories.has(dirname(path))) {
    throw createFileError('ENOENT', path);
  }
  disk.set(path, content);
}

function listPaths() {
  return [...directories, ...disk.keys()];
}

function assertPathExists(path) {
  if (!listPaths().includes(path)) {
    throw createFileError('ENOENT', path);
  }
}

function startTransfer(options) {
  return new Promise((resolve, reject) =>
    transfers.push({options, resolve, reject}),
  );
}

function addProgressListener(listener) {
  progressListeners.add(listener);
  return {remove: () => progressListeners.delete(listener)};
}

export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: '/app/Documents',
    CachesDirectoryPath: '/app/Caches',
  }),
  exists: async path => listPaths().includes(path),
  stat: async path => ({size: getContent(path).length}),
  readFile: async path => getContent(path).toString('base64'),
  writeFile: jest.fn(async (path, base64) =>
    setContent(path, Buffer.from(base64, 'base64')),
  ),
  uploadFiles: startTransfer,
  downloadFile: startTransfer,
  onUploadProgress: addProgressListener,
  onDownloadProgress: addProgressListener,
  onDownloadResumable: jest.fn(() => ({remove() {}})),
  stopUpload: jest.fn(),
  stopDownload: jest.fn(),

  async read(path, length, position) {
    const remainder = getContent(path).subarray(position);
    if (Platform.OS === 'android' && length > 0 && remainder.length === 0) {
      throw createFileError('RNFS', path);
    }
    const readsToEnd = Platform.OS === 'ios' && length === 0;
    return (readsToEnd ? remainder : remainder.subarray(0, length)).toString(
      'base64',
    );
  },

  async appendFile(path, base64) {
    setContent(
      path,
      Buffer.concat([
        disk.get(path) ?? Buffer.alloc(0),
        Buffer.from(base64, 'base64'),
      ]),
    );
  },

  async moveFile(source, destination) {
    if (Platform.OS === 'ios' && disk.has(destination)) {
      throw createFileError('EEXIST', destination);
    }
    setContent(destination, getContent(source));
    disk.delete(source);
  },

  async mkdir(path) {
    for (
      let directory = path;
      directory !== '/';
      directory = dirname(directory)
    ) {
      directories.add(directory);
    }
  },

  async readDir(directory) {
    assertPathExists(directory);
    return listPaths()
      .filter(path => dirname(path) === directory)
      .map(path => ({path, name: path.slice(directory.length + 1)}));
  },

  async unlink(targetPath) {
    assertPathExists(targetPath);
    for (const path of listPaths()) {
      if (`${path}/`.startsWith(`${targetPath}/`)) {
        disk.delete(path);
        directories.delete(path);
      }
    }
  },
};
