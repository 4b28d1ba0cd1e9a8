import * as fileSystem from '@dr.pogodin/react-native-fs';

import {getAbsolutePath} from './file_paths';
import {writeFileAtomically} from './files';

const PROGRESS_INTERVAL_MS = 100;

export const fileTransfer = {
  async uploadFile({
    url,
    headers,
    path,
    fileName,
    mimeType,
    onProgress,
    signal,
  }) {
    throwIfAborted(signal);
    const upload = fileSystem.uploadFiles({
      toUrl: url,
      headers,
      files: [
        {
          name: 'file',
          // The library copies the name into a header unescaped, and on Android it computes a
          // wrong Content-Length for a name that is not ASCII.
          filename: encodeURIComponent(fileName),
          filepath: getAbsolutePath(path),
          filetype: mimeType,
        },
      ],
      progress: event => {
        // Every upload's listener receives the events of all uploads.
        if (event.jobId === upload.jobId) {
          onProgress?.(
            computeFraction(
              event.totalBytesSent,
              event.totalBytesExpectedToSend,
            ),
          );
        }
      },
    });
    const {statusCode, body} = await waitForTransfer({
      completion: upload.promise.catch(extractHttpErrorResult),
      stopTransfer: () => fileSystem.stopUpload(upload.jobId),
      signal,
    });
    // iOS reports a network error as a result without a status.
    if (!statusCode) {
      throw new Error(`The upload to ${url} received no response`);
    }
    return {status: statusCode, body};
  },

  async downloadFile({path, ...request}) {
    const {statusCode} = await writeFileAtomically(path, temporaryPath =>
      downloadToAbsolutePath(temporaryPath, request),
    );
    return {status: statusCode};
  },
};

// The library creates the file only for a 2xx response.
function downloadToAbsolutePath(
  absolutePath,
  {url, headers, onProgress, signal},
) {
  throwIfAborted(signal);
  let download;
  const completion = new Promise((resolve, reject) => {
    download = fileSystem.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      // A copy in the system's URL cache would outlive a sign-out.
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress?.(computeFraction(bytesWritten, contentLength)),
      // iOS reports an interrupted download only here, and leaves its promise pending.
      resumable: () =>
        reject(new Error(`The download of ${url} was interrupted`)),
    });
    download.promise.then(resolve, reject);
  });
  return waitForTransfer({
    completion,
    stopTransfer: () => fileSystem.stopDownload(download.jobId),
    signal,
  });
}

// Rejects as soon as `signal` aborts, because a stopped native transfer may never settle.
function waitForTransfer({completion, stopTransfer, signal}) {
  return new Promise((resolve, reject) => {
    function handleAbort() {
      reject(createAbortError());
      stopTransfer();
    }
    signal?.addEventListener('abort', handleAbort);
    completion
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

// uploadFiles rejects for a status of 400 or more, and attaches the response.
function extractHttpErrorResult(error) {
  if (!error.result) {
    throw error;
  }
  return error.result;
}

// totalBytes is -1 when a response has no Content-Length.
function computeFraction(transferredBytes, totalBytes) {
  return totalBytes > 0 ? Math.min(transferredBytes / totalBytes, 1) : 0;
}

function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}

function createAbortError() {
  return new Error('The file transfer was aborted');
}
