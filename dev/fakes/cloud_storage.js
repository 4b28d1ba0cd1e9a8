import {AppError} from '../../src/utils/app_error';

// The files of one cloud account. Devices that are given the same one share their backups.
export function createFakeCloud() {
  const bytesByPath = new Map();
  return {
    bytesByPath,
    listFiles: async () =>
      Array.from(bytesByPath, ([path, bytes]) => ({path, size: bytes.length})),
    readFile: async path => bytesByPath.get(path)?.slice(),
    writeFile: async (path, bytes) => bytesByPath.set(path, bytes.slice()),
    deleteFile: async path => bytesByPath.delete(path),
  };
}

// One device's connection to cloud, whose readFile resolves to undefined for an absent file.
export function createFakeCloudStorage(cloud = createFakeCloud()) {
  let condition = 'available';

  async function getAccountStatus() {
    return condition === 'full' ? 'available' : condition;
  }

  async function assertSignedIn() {
    if ((await getAccountStatus()) !== 'available') {
      throw new AppError('cloud_signed_out', `condition is ${condition}`);
    }
  }

  return {
    // newCondition is 'available', 'signed_out', 'needs_connection' or 'full'.
    setCondition(newCondition) {
      condition = newCondition;
    },
    getAccountStatus,
    connectAccount() {
      if (condition === 'needs_connection') {
        condition = 'available';
      }
      return getAccountStatus();
    },
    async listFiles(pathPrefix) {
      await assertSignedIn();
      const files = await cloud.listFiles();
      return files.filter(({path}) => path.startsWith(pathPrefix));
    },
    async readFile(path) {
      await assertSignedIn();
      const bytes = await cloud.readFile(path);
      if (!bytes) {
        throw new AppError('cloud_file_not_found', `No file at path ${path}`);
      }
      return bytes;
    },
    async writeFile(path, bytes) {
      await assertSignedIn();
      if (condition === 'full') {
        throw new AppError('cloud_quota_exceeded', 'condition is full');
      }
      await cloud.writeFile(path, bytes);
    },
    confirmUploaded: assertSignedIn,
    async deleteFile(path) {
      await assertSignedIn();
      await cloud.deleteFile(path);
    },
  };
}
