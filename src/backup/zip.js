import {inflateSync, strFromU8} from 'fflate';
import {AppError} from '../utils/app_error';

// Reads a ZIP file through its central directory, one entry at a time. fflate's unzipSync needs
// the whole file in memory, and its Unzip stream cannot seek.
const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const LOCAL_HEADER_BYTES = 30;
const CENTRAL_HEADER_BYTES = 46;
// The end record is 22 bytes and a comment.
const MAX_END_RECORD_BYTES = 22 + 0xffff;
const MAX_CENTRAL_DIRECTORY_BYTES = 20e6;
const STORED_METHOD = 0;

// Little-endian. Bytes past the end count as 0.
function readInteger(bytes, offset, length) {
  return bytes
    .subarray(offset, offset + length)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

export async function isZipFile(file) {
  return strFromU8(await file.readRange(0, 4), true) === LOCAL_HEADER_SIGNATURE;
}

async function readCentralDirectory(file) {
  const tail = await file.readRange(
    Math.max(0, file.size - MAX_END_RECORD_BYTES),
    MAX_END_RECORD_BYTES,
  );
  const recordOffset = strFromU8(tail, true).lastIndexOf(END_RECORD_SIGNATURE);
  const length = readInteger(tail, recordOffset + 12, 4);
  if (recordOffset < 0 || length > MAX_CENTRAL_DIRECTORY_BYTES) {
    throw new AppError(
      'backup_damaged',
      'The ZIP file has no valid end record',
    );
  }
  return file.readRange(readInteger(tail, recordOffset + 16, 4), length);
}

function parseCentralHeader(bytes) {
  const pathEnd = CENTRAL_HEADER_BYTES + readInteger(bytes, 28, 2);
  return {
    method: readInteger(bytes, 10, 2),
    compressedSize: readInteger(bytes, 20, 4),
    size: readInteger(bytes, 24, 4),
    localOffset: readInteger(bytes, 42, 4),
    path: strFromU8(bytes.subarray(CENTRAL_HEADER_BYTES, pathEnd), true),
    // An extra field and a comment follow the path.
    length: pathEnd + readInteger(bytes, 30, 2) + readInteger(bytes, 32, 2),
  };
}

async function readContent(file, header) {
  const {method, compressedSize, size, localOffset, path} = header;
  const localHeader = await file.readRange(localOffset, LOCAL_HEADER_BYTES);
  const pathLength = readInteger(localHeader, 26, 2);
  const extraLength = readInteger(localHeader, 28, 2);
  const bytes = await file.readRange(
    localOffset + LOCAL_HEADER_BYTES + pathLength + extraLength,
    compressedSize,
  );
  try {
    return method === STORED_METHOD
      ? bytes
      : inflateSync(bytes, {out: new Uint8Array(size)});
  } catch (error) {
    throw new AppError('backup_damaged', `${path}: ${error.message}`);
  }
}

// file is {size, readRange(offset, length)}. Resolves to [{path, size, readContent()}].
export async function listZipEntries({yieldControl}, file) {
  const directoryBytes = await readCentralDirectory(file);
  const entries = [];
  let offset = 0;
  while (offset < directoryBytes.length) {
    await yieldControl();
    const header = parseCentralHeader(directoryBytes.subarray(offset));
    entries.push({
      path: header.path,
      size: Math.max(header.size, header.compressedSize),
      readContent: () => readContent(file, header),
    });
    offset += header.length;
  }
  return entries;
}
