import {Readable} from 'node:stream';
import {buffer as readIntoBuffer} from 'node:stream/consumers';

export function createMemoryMediaStorage() {
  const contentByName = new Map();

  return {
    async saveFile(name, stream) {
      contentByName.set(name, await readIntoBuffer(stream));
    },

    async openFile(name) {
      const content = contentByName.get(name);
      return content
        ? {stream: Readable.from(content), byteCount: content.length}
        : null;
    },

    async deleteFile(name) {
      contentByName.delete(name);
    },
  };
}
