import * as fileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {randomUUID} from 'expo-crypto';

import {DeviceSupport} from '../../modules/device-support';
import {getAbsolutePath, getFileUri} from './file_paths';

const TEMPORARY_FILE_SUFFIX = '.incomplete';

export const files = {
  async readBytes(path) {
    return toByteArray(
      await fileSystem.readFile(getAbsolutePath(path), 'base64'),
    );
  },

  async readByteRange(path, offset, length) {
    // iOS treats a length of 0 as "to the end", and Android rejects an offset at the end.
    const byteCount = Math.min(
      length,
      (await files.getFileSize(path)) - offset,
    );
    if (byteCount <= 0) {
      return new Uint8Array(0);
    }
    return toByteArray(
      await fileSystem.read(getAbsolutePath(path), byteCount, offset, 'base64'),
    );
  },

  writeBytes(path, bytes) {
    return writeFileAtomically(path, temporaryPath =>
      fileSystem.writeFile(temporaryPath, fromByteArray(bytes), 'base64'),
    );
  },

  async appendBytes(path, bytes) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await fileSystem.appendFile(absolutePath, fromByteArray(bytes), 'base64');
  },

  async hasFile(path) {
    return fileSystem.exists(getAbsolutePath(path));
  },

  async getFileSize(path) {
    const {size} = await fileSystem.stat(getAbsolutePath(path));
    return size;
  },

  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    if (!(await fileSystem.exists(absolutePath))) {
      return [];
    }
    const names = await fileSystem.readdir(absolutePath);
    return names.filter(name => !name.endsWith(TEMPORARY_FILE_SUFFIX));
  },

  async deletePath(path) {
    await deleteAbsolutePath(getAbsolutePath(path));
  },

  getUri: getFileUri,
};

// Calls createFile with an absolute temporary path, then renames the file to `path` if createFile
// produced one. Resolves with the result of createFile.
export async function writeFileAtomically(path, createFile) {
  const absolutePath = getAbsolutePath(path);
  const directory = await createParentDirectory(absolutePath);
  const temporaryPath = `${directory}/${randomUUID()}${TEMPORARY_FILE_SUFFIX}`;
  try {
    const result = await createFile(temporaryPath);
    if (await fileSystem.exists(temporaryPath)) {
      // react-native-fs's moveFile refuses an existing destination on iOS.
      await DeviceSupport.renameFile(temporaryPath, absolutePath);
    }
    return result;
  } catch (error) {
    await deleteAbsolutePath(temporaryPath);
    throw error;
  }
}

export async function deleteAbsolutePath(absolutePath) {
  if (await fileSystem.exists(absolutePath)) {
    await fileSystem.unlink(absolutePath);
  }
}

async function createParentDirectory(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await fileSystem.mkdir(directory);
  return directory;
}
