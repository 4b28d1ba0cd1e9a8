import {AppError} from '../../utils/app_error';
import {rethrowAsCloudError} from './cloud_errors';
import {CHUNK_BYTES, createDriveClient, parseJsonBody} from './drive_client';
import {uploadDriveFile} from './drive_upload';

const APP_DATA_FOLDER = 'appDataFolder';
const FILES_PATH = '/drive/v3/files';
const PARTIAL_CONTENT_STATUS = 206;
const LIST_PARAMETERS = {
  spaces: APP_DATA_FOLDER,
  fields: 'nextPageToken,incompleteSearch,files(id,name,size)',
  orderBy: 'modifiedTime',
  pageSize: '1000',
};

// Every file is a direct child of the app data folder, and its name is its whole path. Drive allows
// duplicate names, which a retried upload produces; the newest file of a name is the one that counts.
export function createDriveStorage({account, apiOrigin, fetch, waitForDelay}) {
  const client = createDriveClient({account, apiOrigin, fetch, waitForDelay});

  async function fetchListPage(parameters) {
    const response = await client.sendRequest({
      url: client.buildUrl(FILES_PATH, {...LIST_PARAMETERS, ...parameters}),
      method: 'GET',
    });
    const page = parseJsonBody(response);
    if (page.incompleteSearch) {
      throw new AppError(
        'cloud_unreachable',
        'Drive returned a listing with incompleteSearch set',
      );
    }
    return page;
  }

  // Oldest first.
  async function searchFiles(parameters) {
    let page = await fetchListPage(parameters);
    const files = page.files;
    while (page.nextPageToken) {
      page = await fetchListPage({
        ...parameters,
        pageToken: page.nextPageToken,
      });
      files.push(...page.files);
    }
    return files;
  }

  function findFilesByPath(path) {
    return searchFiles({q: `name = '${path.replace(/['\\]/g, '\\$&')}'`});
  }

  async function downloadFile(fileId, size) {
    const bytes = new Uint8Array(size);
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
      const lastIndex = Math.min(offset + CHUNK_BYTES, size) - 1;
      const response = await client.sendRequest({
        url: client.buildUrl(`${FILES_PATH}/${fileId}`, {alt: 'media'}),
        method: 'GET',
        headers: {Range: `bytes=${offset}-${lastIndex}`},
      });
      // HTTP lets a server ignore Range and send the whole file.
      if (response.status !== PARTIAL_CONTENT_STATUS) {
        return response.bytes;
      }
      bytes.set(response.bytes, offset);
    }
    return bytes;
  }

  async function deleteFileById(fileId) {
    try {
      await client.sendRequest({
        url: client.buildUrl(`${FILES_PATH}/${fileId}`),
        method: 'DELETE',
      });
    } catch (error) {
      if (error.code !== 'cloud_file_not_found') {
        throw error;
      }
    }
  }

  return {
    getAccountStatus: () => account.getAccountStatus(),

    connectAccount: () => account.connectAccount().catch(rethrowAsCloudError),

    async listFiles(pathPrefix) {
      // Drive's `name contains` matches the start of any word, so the prefix is tested here.
      const files = await searchFiles({});
      const sizesByPath = new Map(
        files
          .filter(({name}) => name.startsWith(pathPrefix))
          .map(({name, size}) => [name, Number(size)]),
      );
      return Array.from(sizesByPath, ([path, size]) => ({path, size}));
    },

    async readFile(path) {
      const newestFile = (await findFilesByPath(path)).at(-1);
      if (!newestFile) {
        throw new AppError(
          'cloud_file_not_found',
          `Drive has no file named ${path}`,
        );
      }
      return downloadFile(newestFile.id, Number(newestFile.size));
    },

    writeFile(path, bytes) {
      return uploadDriveFile(
        client,
        {name: path, parents: [APP_DATA_FOLDER]},
        bytes,
      );
    },

    // writeFile resolves only after Drive has stored the file, so nothing is ever pending.
    async confirmUploaded() {},

    async deleteFile(path) {
      for (const {id} of await findFilesByPath(path)) {
        await deleteFileById(id);
      }
    },
  };
}
