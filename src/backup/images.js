import {isUnreadableFileError, readVerifiedFile} from './file_format';

// An image has the same relative path in a snapshot and in the app's documents directory.
export function getLocalImagePath(snapshotPath) {
  return `documents/${snapshotPath}`;
}

export async function hasMissingImage({files}, note) {
  const results = await Promise.all(
    note.file.image_paths.map(path => files.hasFile(getLocalImagePath(path))),
  );
  return results.includes(false);
}

// Copies the images of the manifest's note that the device lacks. Resolves to false if one of them
// is unreadable.
export async function restoreImages(context, {directory, manifest}, note) {
  const {files} = context;
  let isComplete = true;
  for (const path of note.file.image_paths) {
    const localPath = getLocalImagePath(path);
    if (!(path in manifest.image_sizes) || (await files.hasFile(localPath))) {
      continue;
    }
    try {
      const bytes = await readVerifiedFile(context, directory, path);
      await context.yieldControl();
      await files.writeBytes(localPath, bytes);
    } catch (error) {
      if (!isUnreadableFileError(error)) {
        throw error;
      }
      isComplete = false;
    }
  }
  return isComplete;
}
