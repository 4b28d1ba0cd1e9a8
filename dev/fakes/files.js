import {concatenateBytes} from '../../src/utils/bytes';

// bytesByPath is a Map. onChange(path, bytes) reports each write, with undefined for a deletion.
export function createFakeFiles(bytesByPath = new Map(), onChange = () => {}) {
  function getBytes(path) {
    if (!bytesByPath.has(path)) {
      throw new Error(`No file at path ${path}`);
    }
    return bytesByPath.get(path);
  }

  function setBytes(path, bytes) {
    bytesByPath.set(path, bytes);
    return onChange(path, bytes);
  }

  function listPathsUnder(directory) {
    return [...bytesByPath.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  return {
    bytesByPath,
    readBytes: async path => getBytes(path).slice(),
    readByteRange: async (path, offset, length) =>
      getBytes(path).slice(offset, offset + length),
    writeBytes: async (path, bytes) => setBytes(path, new Uint8Array(bytes)),
    async appendBytes(path, bytes) {
      const existingBytes = bytesByPath.get(path) ?? new Uint8Array();
      await setBytes(path, concatenateBytes([existingBytes, bytes]));
    },
    hasFile: async path => bytesByPath.has(path),
    getFileSize: async path => getBytes(path).length,
    async listFiles(directory) {
      const names = listPathsUnder(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async deletePath(path) {
      for (const deletedPath of [path, ...listPathsUnder(path)]) {
        bytesByPath.delete(deletedPath);
        await onChange(deletedPath, undefined);
      }
    },
    getUri: path => `file:///${path}`,
  };
}
