import {gunzipSync, Gzip, strFromU8, strToU8} from 'fflate';
import {z} from 'zod';
import {AppError} from '../utils/app_error';

// docs/backup_format.md describes the format.
export const FORMAT_VERSION = 1;
// For one file of a snapshot, before and after decompression.
export const MAX_FILE_BYTES = 250e6;

// Hermes compresses this much in a few milliseconds.
const COMPRESSION_STEP_BYTES = 8192;
// With a fixed mtime, equal text gives equal bytes and therefore the same file name.
const GZIP_OPTIONS = {level: 1, mem: 4, mtime: 0};
const SEQUENCE_DIGITS = 10;

// The paths of a snapshot's files, relative to its directory. Each holds the file's SHA-256.
export const MANIFEST_PATH_PATTERN = /^manifests\/\d{10}-[0-9a-f]{64}\.bin$/;
export const NOTE_PATH_PATTERN = /^notes\/[0-9a-f]{64}\.bin$/;
export const IMAGE_PATH_PATTERN = /^images\/[0-9a-f]{64}\.(jpg|png)$/;

// Ids become parts of local file names.
export const ID_SCHEMA = z.string().regex(/^[\w-]{1,200}$/);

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

export async function readVerifiedFile({crypto}, directory, path) {
  const bytes = await directory.readFile(path);
  const hash = await crypto.computeSha256(bytes);
  if (!path.includes(hash)) {
    throw new AppError('backup_damaged', `${path} has SHA-256 ${hash}`);
  }
  return bytes;
}

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((length, chunk) => length + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function compressLines({yieldControl}, lines) {
  const chunks = [];
  const gzip = new Gzip(GZIP_OPTIONS, chunk => chunks.push(chunk));
  for (const line of lines) {
    const bytes = strToU8(`${line}\n`);
    for (let start = 0; start < bytes.length; start += COMPRESSION_STEP_BYTES) {
      await yieldControl();
      gzip.push(bytes.subarray(start, start + COMPRESSION_STEP_BYTES));
    }
  }
  gzip.push(new Uint8Array(0), true);
  return concatenateBytes(chunks);
}

function decompressLines(bytes) {
  // gzip ends with the decompressed size, which is all that gunzipSync allocates.
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const size = view.getUint32(bytes.length - 4, true);
  if (size > MAX_FILE_BYTES) {
    throw new RangeError(`size ${size} exceeds ${MAX_FILE_BYTES} bytes`);
  }
  return strFromU8(gunzipSync(bytes)).trimEnd().split('\n');
}

// Resolves to parseLines(lines). Content that fails to decompress or parse is backup_damaged.
export async function readCompressedFile(context, directory, path, parseLines) {
  const bytes = await readVerifiedFile(context, directory, path);
  await context.yieldControl();
  try {
    return parseLines(decompressLines(bytes));
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('backup_damaged', `${path}: ${error.message}`);
  }
}
