import {DecodeUTF8, Gunzip, Gzip, strToU8} from 'fflate';
import {AppError} from '../utils/app_error';
import {concatenateBytes} from '../utils/bytes';
import {MAX_FILE_BYTES} from './file_format';

// The input that Hermes processes in a few milliseconds.
const COMPRESSION_STEP_BYTES = 8192;
const DECOMPRESSION_STEP_BYTES = 2048;
// A gzip file is a series of members. Gunzip's buffer grows until a member ends.
const MEMBER_BYTES = 65536;
// With a fixed mtime, equal text gives equal bytes and therefore the same file name.
const GZIP_OPTIONS = {level: 1, mem: 4, mtime: 0};
const HEADER_AND_TRAILER_BYTES = 18;
const SIZE_FIELD_BYTES = 4;

// lines is an iterable of strings. Resolves to the bytes of a gzip file.
export async function compressLines({yieldControl}, lines) {
  const chunks = [];
  const startMember = () => new Gzip(GZIP_OPTIONS, chunk => chunks.push(chunk));
  let gzip = startMember();
  let memberSize = 0;
  for (const line of lines) {
    if (memberSize >= MEMBER_BYTES) {
      gzip.push(new Uint8Array(0), true);
      gzip = startMember();
      memberSize = 0;
    }
    const bytes = strToU8(`${line}\n`);
    memberSize += bytes.length;
    for (let start = 0; start < bytes.length; start += COMPRESSION_STEP_BYTES) {
      await yieldControl();
      gzip.push(bytes.subarray(start, start + COMPRESSION_STEP_BYTES));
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

// A gzip member ends with the size of its content. Returns null if bytes is too short to hold it.
function readDeclaredSize(bytes) {
  return bytes.length <= HEADER_AND_TRAILER_BYTES
    ? null
    : new DataView(bytes.buffer, bytes.byteOffset).getUint32(
        bytes.length - SIZE_FIELD_BYTES,
        true,
      );
}

// Returns parseValue(the line's JSON value). Throws backup_damaged if either step fails.
export function parseLine(line, parseValue) {
  try {
    return parseValue(JSON.parse(line));
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('backup_damaged', error.message);
  }
}

// Calls handleLine(line) for each line. Rejects with backup_damaged if bytes fail to decompress.
export async function decompressLines({yieldControl}, bytes, handleLine) {
  const lines = [];
  const lineDecoder = createLineDecoder(line => lines.push(line));
  let byteCount = 0;
  const gunzip = new Gunzip(chunk => {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new RangeError(`The content exceeds ${MAX_FILE_BYTES} bytes`);
    }
    lineDecoder.push(chunk);
  });
  let memberOffset = 0;
  gunzip.onmember = () => {
    memberOffset = byteCount;
  };

  for (let start = 0; start < bytes.length; start += DECOMPRESSION_STEP_BYTES) {
    await yieldControl();
    const end = start + DECOMPRESSION_STEP_BYTES;
    try {
      gunzip.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (error) {
      throw new AppError('backup_damaged', error.message);
    }
    for (const line of lines.splice(0)) {
      await yieldControl();
      handleLine(line);
    }
  }

  // Gunzip accepts some truncated files without an error.
  const declaredSize = readDeclaredSize(bytes);
  const memberSize = byteCount - memberOffset;
  if (memberSize !== declaredSize) {
    throw new AppError(
      'backup_damaged',
      `memberSize ${memberSize} differs from declaredSize ${declaredSize}`,
    );
  }
}
