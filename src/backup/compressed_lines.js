import {DecodeUTF8, Gunzip, Gzip, strToU8} from 'fflate';
import {AppError} from '../utils/app_error';
import {concatenateBytes} from '../utils/bytes';
import {MAX_FILE_BYTES} from './file_format';

// Hermes compresses or decompresses this much in a few milliseconds.
const STEP_BYTES = 8192;
// With a fixed mtime, equal text gives equal bytes and therefore the same file name.
const GZIP_OPTIONS = {level: 1, mem: 4, mtime: 0};
const HEADER_AND_TRAILER_BYTES = 18;
const SIZE_FIELD_BYTES = 4;

// lines is an iterable of strings. Resolves to the bytes of a gzip file.
export async function compressLines({yieldControl}, lines) {
  const chunks = [];
  const gzip = new Gzip(GZIP_OPTIONS, chunk => chunks.push(chunk));
  for (const line of lines) {
    const bytes = strToU8(`${line}\n`);
    for (let start = 0; start < bytes.length; start += STEP_BYTES) {
      await yieldControl();
      gzip.push(bytes.subarray(start, start + STEP_BYTES));
    }
  }
  gzip.push(new Uint8Array(0), true);
  return concatenateBytes(chunks);
}

// Returns a stream that takes UTF-8 bytes and calls handleLine(line) for each complete line.
function createLineDecoder(handleLine) {
  let partialLine = '';
  return new DecodeUTF8(text => {
    const lines = text.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    lines.forEach(line => handleLine(line));
  });
}

// A gzip file ends with the size of its content. Returns null if bytes is too short to hold it.
function readDeclaredSize(bytes) {
  return bytes.length <= HEADER_AND_TRAILER_BYTES
    ? null
    : new DataView(bytes.buffer, bytes.byteOffset).getUint32(
        bytes.length - SIZE_FIELD_BYTES,
        true,
      );
}

// Rejects with backup_damaged if bytes fail to decompress or handleLine(line) throws.
export async function decompressLines({yieldControl}, bytes, handleLine) {
  const lineDecoder = createLineDecoder(handleLine);
  let byteCount = 0;
  const gunzip = new Gunzip(chunk => {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new RangeError(`The content exceeds ${MAX_FILE_BYTES} bytes`);
    }
    lineDecoder.push(chunk);
  });

  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    await yieldControl();
    const end = start + STEP_BYTES;
    try {
      gunzip.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (error) {
      throw error instanceof AppError
        ? error
        : new AppError('backup_damaged', error.message);
    }
  }

  // Gunzip accepts some truncated files without an error.
  const declaredSize = readDeclaredSize(bytes);
  if (byteCount !== declaredSize) {
    throw new AppError(
      'backup_damaged',
      `byteCount ${byteCount} differs from declaredSize ${declaredSize}`,
    );
  }
}
