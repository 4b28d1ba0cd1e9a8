import {AppError} from '../../utils/app_error';
import {rethrowAsCloudError} from './cloud_errors';

const INDEX_POLL_INTERVAL_MS = 2000;
const EMPTY_INDEX_TIMEOUT_MS = 20000;
const UPLOAD_POLL_INTERVAL_MS = 2000;
const UPLOAD_STALL_TIMEOUT_MS = 120000;

export function createICloudStorage({container, fetchIsOnline, waitForDelay}) {
  let isIndexLoaded = false;

  async function getAccountStatus() {
    return (await container.isSignedIn()) ? 'available' : 'signed_out';
  }

  async function assertOnline() {
    if (!(await fetchIsOnline())) {
      throw new AppError('cloud_unreachable', 'The device is offline');
    }
  }

  async function queryIndex() {
    // Offline, iCloud answers from its local index, which is empty on a new device.
    await assertOnline();
    return container.listFiles().catch(rethrowAsCloudError);
  }

  // A new device downloads the index after the app first opens the container, and no API reports
  // the end of that download. Until then a query returns no files, or only some.
  async function waitForIndex() {
    let files = await queryIndex();
    let elapsedMs = 0;
    let isStable = false;
    while (!isStable) {
      await waitForDelay(INDEX_POLL_INTERVAL_MS);
      elapsedMs += INDEX_POLL_INTERVAL_MS;
      const previousCount = files.length;
      files = await queryIndex();
      isStable =
        files.length > 0
          ? files.length === previousCount
          : elapsedMs >= EMPTY_INDEX_TIMEOUT_MS;
    }
    isIndexLoaded = true;
    return files;
  }

  async function listFiles(pathPrefix) {
    const files = await (isIndexLoaded ? queryIndex() : waitForIndex());
    return files.filter(({path}) => path.startsWith(pathPrefix));
  }

  function filterPendingUploads(paths) {
    return container.filterPendingUploads(paths).catch(rethrowAsCloudError);
  }

  // writeFile only hands a file to the system, which uploads it later.
  async function confirmUploaded(paths) {
    let pendingPaths = await filterPendingUploads(paths);
    let stalledMs = 0;
    while (pendingPaths.length > 0) {
      if (stalledMs >= UPLOAD_STALL_TIMEOUT_MS) {
        throw new AppError(
          'cloud_unreachable',
          `iCloud uploaded none of ${pendingPaths.length} pending files within ${UPLOAD_STALL_TIMEOUT_MS} ms`,
        );
      }
      await assertOnline();
      await waitForDelay(UPLOAD_POLL_INTERVAL_MS);
      const previousCount = pendingPaths.length;
      pendingPaths = await filterPendingUploads(pendingPaths);
      stalledMs =
        pendingPaths.length < previousCount
          ? 0
          : stalledMs + UPLOAD_POLL_INTERVAL_MS;
    }
  }

  return {
    getAccountStatus,
    // The user signs in to iCloud in the system settings, so there is nothing to connect.
    connectAccount: getAccountStatus,
    listFiles,
    readFile: path => container.readFile(path).catch(rethrowAsCloudError),
    writeFile: (path, bytes) =>
      container.writeFile(path, bytes).catch(rethrowAsCloudError),
    confirmUploaded,
    deleteFile: path => container.deleteFile(path).catch(rethrowAsCloudError),
  };
}
