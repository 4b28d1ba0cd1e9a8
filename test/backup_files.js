import {openCloudDirectory} from '../src/backup/cloud_directory';
import {restoreFromCloud} from '../src/backup/cloud_restore';
import {listManifestPaths} from '../src/backup/file_format';
import {
  loadManifest,
  openManifest,
  writeManifest,
} from '../src/backup/manifest';
import {interceptCalls} from './backup_devices';

async function readCloudManifest(device) {
  const directory = await openCloudDirectory(device, device.installationId);
  const [path] = listManifestPaths(directory);
  return loadManifest(await openManifest(device, directory, path));
}

export async function rewriteCloudManifest(device, changes) {
  const manifest = {...(await readCloudManifest(device)), ...changes};
  const directory = await openCloudDirectory(device, device.installationId);
  await directory.deleteFiles(listManifestPaths(directory));
  await writeManifest(device, directory, manifest, 1);
}

// Resolves to the cloud path of the file that holds the note in the device's backup.
export async function findNotePath(device, noteId) {
  const {notes} = await readCloudManifest(device);
  const {file} = notes.find(note => note.id === noteId);
  return `${device.installationId}/${file.path}`;
}

// A second call repairs the file.
export function flipCloudByte(cloud, path) {
  cloud.bytesByPath.get(path)[1] ^= 1;
}

// Awaits task() just before the restore's first read of a path that has pathPart.
export function restoreWithTaskBeforeRead(device, pathPart, task) {
  const runTaskOnce = jest.fn().mockImplementationOnce(task);
  const cloudStorage = interceptCalls(
    device.cloudStorage,
    (_methodName, path) => path.includes(pathPart) && runTaskOnce(),
  );
  return restoreFromCloud({...device, cloudStorage});
}
