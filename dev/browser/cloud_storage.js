import {AppError} from '../../src/utils/app_error';
import {createFakeCloudStorage} from '../fakes/cloud_storage';

// Keeps the files in the preview server. Browser profiles that open the page with the same
// cloudAccount parameter act as devices of one person.
export function createPreviewCloudStorage(fetch) {
  const account =
    new URLSearchParams(location.search).get('cloudAccount') || 'default';

  async function sendRequest(route, options) {
    const url = `/cloud/${encodeURIComponent(account)}/${route}`;
    const response = await fetch(url, options).catch(error => {
      throw new AppError('cloud_unreachable', error.message);
    });
    if (!response.ok && response.status !== 404) {
      throw new AppError(
        'cloud_unreachable',
        `${url} returned status ${response.status}`,
      );
    }
    return response;
  }

  return createFakeCloudStorage({
    listFiles: async () => (await sendRequest('files')).json(),
    async readFile(path) {
      const response = await sendRequest(`files/${path}`);
      return response.ok
        ? new Uint8Array(await response.arrayBuffer())
        : undefined;
    },
    writeFile: (path, bytes) =>
      sendRequest(`files/${path}`, {
        method: 'PUT',
        headers: {'Content-Type': 'application/octet-stream'},
        body: bytes,
      }),
    deleteFile: path => sendRequest(`files/${path}`, {method: 'DELETE'}),
  });
}
