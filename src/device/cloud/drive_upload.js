import {randomUUID} from 'expo-crypto';

import {AppError} from '../../utils/app_error';
import {concatenateBytes} from '../../utils/bytes';
import {
  CHUNK_BYTES,
  MAX_RETRY_COUNT,
  createResponseError,
  isSuccess,
  isTransientFailure,
} from './drive_client';

const UPLOAD_PATH = '/upload/drive/v3/files';
const JSON_CONTENT_TYPE = 'application/json; charset=UTF-8';
const FILE_CONTENT_TYPE = 'application/octet-stream';
const RESUME_INCOMPLETE_STATUS = 308;

// With either upload type, the file appears only once Drive holds all of its bytes.
export function uploadDriveFile(client, metadata, bytes) {
  return bytes.length > CHUNK_BYTES
    ? uploadResumable(client, metadata, bytes)
    : uploadMultipart(client, metadata, bytes);
}

async function uploadMultipart(client, metadata, bytes) {
  const boundary = randomUUID();
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${boundary}\r\nContent-Type: ${JSON_CONTENT_TYPE}\r\n\r\n${JSON.stringify(metadata)}\r\n` +
      `--${boundary}\r\nContent-Type: ${FILE_CONTENT_TYPE}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--`);

  await client.sendRequest({
    url: client.buildUrl(UPLOAD_PATH, {uploadType: 'multipart'}),
    method: 'POST',
    headers: {'Content-Type': `multipart/related; boundary=${boundary}`},
    body: concatenateBytes([prefix, bytes, suffix]),
  });
}

async function uploadResumable(client, metadata, bytes) {
  const sessionUrl = await createUploadSession(client, metadata, bytes.length);
  let offset = 0;
  let retryIndex = 0;
  while (offset < bytes.length) {
    if (retryIndex > MAX_RETRY_COUNT) {
      throw new AppError(
        'cloud_unreachable',
        `The upload of ${metadata.name} stalled at byte ${offset} of ${bytes.length}`,
      );
    }
    let response = await client.sendOnce(
      createChunkRequest(sessionUrl, bytes, offset),
    );
    if (isTransientFailure(response)) {
      // Drive may have stored any part of the chunk.
      await client.waitBeforeRetry(response, retryIndex);
      response = await client.sendOnce(
        createStatusRequest(sessionUrl, bytes.length),
      );
    }
    const storedByteCount = isTransientFailure(response)
      ? offset
      : getStoredByteCount(response, bytes.length);
    retryIndex = storedByteCount > offset ? 0 : retryIndex + 1;
    offset = storedByteCount;
  }
}

async function createUploadSession(client, metadata, byteCount) {
  const response = await client.sendRequest({
    url: client.buildUrl(UPLOAD_PATH, {uploadType: 'resumable'}),
    method: 'POST',
    headers: {
      'Content-Type': JSON_CONTENT_TYPE,
      'X-Upload-Content-Type': FILE_CONTENT_TYPE,
      'X-Upload-Content-Length': String(byteCount),
    },
    body: JSON.stringify(metadata),
  });
  return response.headers.get('Location');
}

function createChunkRequest(sessionUrl, bytes, offset) {
  const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
  const lastIndex = offset + chunk.length - 1;
  return {
    url: sessionUrl,
    method: 'PUT',
    headers: {'Content-Range': `bytes ${offset}-${lastIndex}/${bytes.length}`},
    body: chunk,
  };
}

function createStatusRequest(sessionUrl, byteCount) {
  return {
    url: sessionUrl,
    method: 'PUT',
    headers: {'Content-Range': `bytes */${byteCount}`},
    body: new Uint8Array(0),
  };
}

function getStoredByteCount(response, totalByteCount) {
  if (isSuccess(response)) {
    return totalByteCount;
  }
  if (response.status !== RESUME_INCOMPLETE_STATUS) {
    throw createResponseError(response);
  }
  // "bytes=0-<last stored index>", absent while nothing is stored.
  const range = response.headers.get('Range');
  return range ? Number(range.split('-')[1]) + 1 : 0;
}
