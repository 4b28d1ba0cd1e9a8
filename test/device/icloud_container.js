// Mirrors modules/cloud-storage/ios for one device. A write stays on the device until the system
// uploads it, which here happens after each filterPendingUploads call.
// account is {bytesByPath, isFull}, and devices that are given the same one share their files.
export function createFakeICloudContainer(account) {
  const pendingBytesByPath = new Map();

  function createNativeError(code, path) {
    return Object.assign(new Error(`${code}: ${path}`), {code});
  }

  function getVisibleFiles() {
    return new Map([...account.bytesByPath, ...pendingBytesByPath]);
  }

  function isPending(path) {
    if (!getVisibleFiles().has(path)) {
      throw createNativeError('ERR_UNEXPECTED', path);
    }
    if (pendingBytesByPath.has(path) && account.isFull) {
      throw createNativeError('cloud_quota_exceeded', path);
    }
    return pendingBytesByPath.has(path);
  }

  return {
    isSignedIn: async () => true,
    listFiles: async () =>
      Array.from(getVisibleFiles(), ([path, bytes]) => ({
        path,
        size: bytes.length,
      })),
    async readFile(path) {
      const bytes = getVisibleFiles().get(path);
      if (!bytes) {
        throw createNativeError('cloud_file_not_found', path);
      }
      return bytes.slice();
    },
    async writeFile(path, bytes) {
      pendingBytesByPath.set(path, bytes.slice());
    },
    async deleteFile(path) {
      pendingBytesByPath.delete(path);
      account.bytesByPath.delete(path);
    },
    async filterPendingUploads(paths) {
      const pendingPaths = paths.filter(isPending);
      if (!account.isFull) {
        account.bytesByPath = getVisibleFiles();
        pendingBytesByPath.clear();
      }
      return pendingPaths;
    },
  };
}
