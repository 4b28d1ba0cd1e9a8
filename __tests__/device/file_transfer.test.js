import '../../test/device/native_modules';

import {readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

import {waitFor} from '@testing-library/react-native/pure';

import {fileTransfer} from '../../src/device/file_transfer';
import {files} from '../../src/device/files';
import {
  disk,
  emitTransferProgress,
  nativeFileSystem,
  transfers,
} from '../../test/device/file_system';

const REQUEST = {
  url: 'https://api.example.com/media',
  headers: {Authorization: 'Bearer token'},
  path: 'cache/media/a.pdf',
};

function startUpload(options) {
  const result = fileTransfer.uploadFile({
    ...REQUEST,
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    ...options,
  });
  return {result, transfer: transfers.at(-1)};
}

async function startDownload(options) {
  const result = fileTransfer.downloadFile({...REQUEST, ...options});
  await waitFor(() => expect(transfers).toHaveLength(1));
  return {result, transfer: transfers[0]};
}

describe('uploadFile', () => {
  it('sends the file as the multipart field "file"', () => {
    expect(startUpload().transfer.options).toMatchObject({
      toUrl: REQUEST.url,
      method: 'POST',
      headers: REQUEST.headers,
      files: [
        {
          name: 'file',
          filepath: '/app/Caches/scrawlback/media/a.pdf',
          filetype: 'application/pdf',
        },
      ],
    });
  });

  it('percent-encodes a file name that would break its header', () => {
    const {transfer} = startUpload({fileName: 'é"\r\n.pdf'});

    expect(transfer.options.files[0].filename).toBe('%C3%A9%22%0D%0A.pdf');
  });

  it.each([201, 401, 413, 503])(
    'resolves with status %i and the body',
    async status => {
      const {result, transfer} = startUpload();

      transfer.resolve({statusCode: status, body: '{}'});

      expect(await result).toEqual({status, body: '{}'});
    },
  );

  it('rejects for the result without a status that iOS gives after a network error', async () => {
    const {result, transfer} = startUpload();

    transfer.resolve({body: ''});

    await expect(result).rejects.toThrow('received no response');
  });

  it('rejects with the network error that Android gives', async () => {
    const {result, transfer} = startUpload();

    transfer.reject(new Error('Unable to resolve host'));

    await expect(result).rejects.toThrow('Unable to resolve host');
  });

  it('reports only its own progress', () => {
    const onProgress = jest.fn();
    const {transfer} = startUpload({onProgress});
    const {transfer: otherTransfer} = startUpload();

    emitTransferProgress(transfer, {
      totalBytesSent: 1,
      totalBytesExpectedToSend: 4,
    });
    emitTransferProgress(otherTransfer, {
      totalBytesSent: 3,
      totalBytesExpectedToSend: 4,
    });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('rejects on abort although the native upload never settles', async () => {
    const controller = new AbortController();
    const {result, transfer} = startUpload({signal: controller.signal});

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(nativeFileSystem.stopUpload).toHaveBeenCalledWith(
      transfer.options.jobId,
    );
  });

  it('removes its progress listener when the native upload fails', async () => {
    const onProgress = jest.fn();
    const {result, transfer} = startUpload({onProgress});
    transfer.reject(new Error('Upload has been aborted'));
    await Promise.allSettled([result]);

    emitTransferProgress(transfer, {
      totalBytesSent: 1,
      totalBytesExpectedToSend: 4,
    });

    expect(onProgress).not.toHaveBeenCalled();
  });

  // Jest cannot run Kotlin. This fails if an upgrade of the library drops the patch.
  it("has an Android implementation that reads stopUpload's abort flag", () => {
    const uploaderPath = join(
      dirname(require.resolve('@dr.pogodin/react-native-fs/package.json')),
      'android/src/main/java/com/drpogodin/reactnativefs/Uploader.kt',
    );

    expect(readFileSync(uploaderPath, 'utf8')).toContain('mAbort.get()');
  });
});

describe('downloadFile', () => {
  it('stores the body of a 200 response at the path', async () => {
    const {result, transfer} = await startDownload();

    disk.set(transfer.options.toFile, Buffer.of(1, 2));
    transfer.resolve({statusCode: 200});

    expect(await result).toEqual({status: 200});
    expect(await files.readBytes(REQUEST.path)).toEqual(Uint8Array.of(1, 2));
  });

  it('resolves with an error status and creates no file', async () => {
    const {result, transfer} = await startDownload();

    transfer.resolve({statusCode: 403, body: '{}'});

    expect(await result).toEqual({status: 403});
    expect(disk.size).toBe(0);
  });

  it('removes the partial file after a network error', async () => {
    const {result, transfer} = await startDownload();

    disk.set(transfer.options.toFile, Buffer.of(1));
    transfer.reject(new Error('Connection reset'));

    await expect(result).rejects.toThrow('Connection reset');
    expect(disk.size).toBe(0);
  });

  it('rejects when iOS suspends an interrupted download', async () => {
    const {result, transfer} = await startDownload();
    const [notifyResumable] =
      nativeFileSystem.onDownloadResumable.mock.lastCall;

    notifyResumable({jobId: transfer.options.jobId});

    await expect(result).rejects.toThrow('interrupted');
  });

  it('reports a fraction of 0 while the length is unknown', async () => {
    const onProgress = jest.fn();
    const {transfer} = await startDownload({onProgress});

    emitTransferProgress(transfer, {bytesWritten: 100, contentLength: -1});

    expect(onProgress).toHaveBeenCalledWith(0);
  });

  it('starts no transfer when the signal has already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(
      fileTransfer.downloadFile({...REQUEST, signal: controller.signal}),
    ).rejects.toThrow('aborted');
    expect(transfers).toEqual([]);
  });
});
