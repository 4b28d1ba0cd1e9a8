import {getImagePath} from '../utils/image_paths';
import {isUnreadableFileError, readVerifiedFile} from './file_format';

function getFileName(snapshotPath) {
  return snapshotPath.split('/')[1];
}

export function getLocalImagePath(snapshotPath) {
  return getImagePath(getFileName(snapshotPath));
}

// Returns those of paths that an element of the local library shows.
function filterReferencedImages({repositories}, paths) {
  const unreferencedNames = repositories.deletedItems.filterUnreferencedImages(
    paths.map(getFileName),
  );
  return paths.filter(path => !unreferencedNames.includes(getFileName(path)));
}

export async function filterMissingImages({files}, paths) {
  const hasFiles = await Promise.all(
    paths.map(path => files.hasFile(getLocalImagePath(path))),
  );
  return paths.filter((_path, index) => !hasFiles[index]);
}

// Copies the readable images among paths that the device lacks.
export async function restoreImages(context, directory, paths) {
  for (const path of await filterMissingImages(context, paths)) {
    try {
      const bytes = await readVerifiedFile(context, directory, path);
      await context.yieldControl();
      await context.files.writeBytes(getLocalImagePath(path), bytes);
    } catch (error) {
      if (!isUnreadableFileError(error)) {
        throw error;
      }
    }
  }
}

// Copies the images among paths that local notes show but the device lacks, as after a restore that
// could not read them. Resolves to the paths that are still missing.
export async function repairImages(context, directory, paths) {
  const missingPaths = await filterMissingImages(context, paths);
  if (missingPaths.length === 0) {
    return [];
  }
  const neededPaths = filterReferencedImages(context, missingPaths);
  await restoreImages(context, directory, neededPaths);
  return filterMissingImages(context, neededPaths);
}
