import {z} from 'zod';
import {AppError} from '../utils/app_error';

// docs/backup_format.md describes the format.
export const FORMAT_VERSION = 1;
// For one file of a snapshot, before and after decompression.
export const MAX_FILE_BYTES = 250e6;

const SEQUENCE_DIGITS = 10;
const HASH_CHUNK_BYTES = 2 ** 20;

// The paths of a snapshot's files, relative to its directory. Each holds the file's hash.
export const MANIFEST_PATH_PATTERN = /^manifests\/\d{10}-[0-9a-f]{64}\.bin$/;
export const NOTE_PATH_PATTERN = /^notes\/[0-9a-f]{64}\.bin$/;
export const IMAGE_PATH_PATTERN = /^images\/[0-9a-f]{64}\.(jpg|png)$/;

// Ids become parts of local file names. Each conflict over a conflict copy makes its id longer.
export const ID_SCHEMA = z.string().regex(/^[\w-]+$/);

export function buildManifestPath(sequenceNumber, hash) {
  return `manifests/${String(sequenceNumber).padStart(SEQUENCE_DIGITS, '0')}-${hash}.bin`;
}

export function getSequenceNumber(manifestPath) {
  return Number(manifestPath.match(/\d+/)[0]);
}

// Newest first.
export function listManifestPaths(directory) {
  return [...directory.sizesByPath.keys()]
    .filter(path => MANIFEST_PATH_PATTERN.test(path))
    .sort()
    .reverse();
}

export function isUnreadableFileError(error) {
  return ['backup_damaged', 'cloud_file_not_found'].includes(error.code);
}

// The SHA-256 of the hexadecimal SHA-256 of each chunk. The platform hashes on the JavaScript thread
// and cannot resume, so one hash of a long note would delay the pen.
export async function computeFileHash({crypto, yieldControl}, bytes) {
  let chunkHashes = '';
  for (let start = 0; start < bytes.length; start += HASH_CHUNK_BYTES) {
    await yieldControl();
    chunkHashes += await crypto.computeSha256(
      bytes.subarray(start, start + HASH_CHUNK_BYTES),
    );
  }
  return crypto.computeSha256(new TextEncoder().encode(chunkHashes));
}

// An image keeps its local name, which is its plain SHA-256.
export async function readVerifiedFile(context, directory, path) {
  const bytes = await directory.readFile(path);
  await context.yieldControl();
  const hash = await (IMAGE_PATH_PATTERN.test(path)
    ? context.crypto.computeSha256(bytes)
    : computeFileHash(context, bytes));
  if (!path.includes(hash)) {
    throw new AppError('backup_damaged', `${path} has hash ${hash}`);
  }
  return bytes;
}
