import {constants, createWriteStream} from 'node:fs';
import {access, mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

// Throws unless `directory` can be created and written.
export async function createDiskStorage(directory) {
  await mkdir(directory, {recursive: true});
  await access(directory, constants.W_OK);

  // Names start with a random UUID, so files spread evenly over 256 subdirectories.
  function getFilePath(name) {
    return path.join(directory, name.slice(0, 2), name);
  }

  return {
    async saveFile(name, stream) {
      const filePath = getFilePath(name);
      await mkdir(path.dirname(filePath), {recursive: true});
      await pipeline(stream, createWriteStream(filePath, {flush: true}));
    },

    // Returns {stream, byteCount}, or null if the file does not exist.
    async openFile(name) {
      try {
        const file = await open(getFilePath(name));
        const {size} = await file.stat();
        return {stream: file.createReadStream(), byteCount: size};
      } catch (error) {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    deleteFile(name) {
      return rm(getFilePath(name), {force: true});
    },
  };
}
