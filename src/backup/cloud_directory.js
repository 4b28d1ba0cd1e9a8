import {
  isUnreadableFileError,
  listManifestPaths,
  MANIFEST_PATH_PATTERN,
} from './file_format';
import {openManifest} from './manifest';

// One installation's files, addressed by relative paths. cloudFiles is a listing that includes them.
function createCloudDirectory(cloudStorage, installationId, cloudFiles) {
  const prefix = `${installationId}/`;
  const sizesByPath = new Map(
    cloudFiles
      .filter(({path}) => path.startsWith(prefix))
      .map(({path, size}) => [path.slice(prefix.length), size]),
  );

  async function deleteFile(path) {
    await cloudStorage.deleteFile(prefix + path);
    sizesByPath.delete(path);
  }

  return {
    installationId,
    sizesByPath,
    readFile: path => cloudStorage.readFile(prefix + path),
    async writeFile(path, bytes) {
      // A file of this name is a damaged copy, and the cloud never replaces a file.
      if (sizesByPath.has(path)) {
        await deleteFile(path);
      }
      await cloudStorage.writeFile(prefix + path, bytes);
      sizesByPath.set(path, bytes.length);
    },
    confirmUploaded: paths =>
      cloudStorage.confirmUploaded(paths.map(path => prefix + path)),
    // Manifests are deleted first, so that an interruption leaves none that names a deleted file.
    async deleteFiles(paths) {
      const manifestPaths = paths.filter(path =>
        MANIFEST_PATH_PATTERN.test(path),
      );
      for (const path of new Set([...manifestPaths, ...paths])) {
        await deleteFile(path);
      }
    },
  };
}

export async function openCloudDirectory({cloudStorage}, installationId) {
  const cloudFiles = await cloudStorage.listFiles(`${installationId}/`);
  return createCloudDirectory(cloudStorage, installationId, cloudFiles);
}

export async function listCloudDirectories({cloudStorage}) {
  const cloudFiles = await cloudStorage.listFiles('');
  const installationIds = new Set(
    cloudFiles
      .filter(({path}) => path.includes('/'))
      .map(({path}) => path.split('/')[0]),
  );
  return [...installationIds].map(installationId =>
    createCloudDirectory(cloudStorage, installationId, cloudFiles),
  );
}

// Resolves to the snapshot {directory, manifestPath, manifestFile} of the newest readable manifest
// that is not in excludedPaths, or to null.
export async function findNewestSnapshot(
  context,
  directory,
  excludedPaths = [],
) {
  const manifestPaths = listManifestPaths(directory).filter(
    path => !excludedPaths.includes(path),
  );
  for (const manifestPath of manifestPaths) {
    try {
      const manifestFile = await openManifest(context, directory, manifestPath);
      return {directory, manifestPath, manifestFile};
    } catch (error) {
      if (!isUnreadableFileError(error)) {
        throw error;
      }
    }
  }
  return null;
}
