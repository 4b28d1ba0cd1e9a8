import {strFromU8, strToU8} from 'fflate';
import {AppError} from '../utils/app_error';

// Writes regular files in the POSIX ustar format. Reads the GNU and pax variants too.
export const BLOCK_BYTES = 512;

// Each field's [offset, length] in a header block.
const FIELDS = {
  name: [0, 100],
  mode: [100, 8],
  size: [124, 12],
  modificationTime: [136, 12],
  checksum: [148, 8],
  type: [156, 1],
  magic: [257, 6],
  version: [263, 2],
  prefix: [345, 155],
};
const MAGIC = 'ustar';
const REGULAR_FILE_TYPE = '0';
// An entry of these types (GNU and pax) can hold the path of the entry that follows it.
const LONG_PATH_PATTERNS = {L: /^([^\0]+)/, x: /^\d+ path=(.+)$/m};
const MAX_LONG_PATH_ENTRY_BYTES = 65536;
const MAX_ENTRY_COUNT = 100000;

function readField(header, fieldName) {
  const [offset, length] = FIELDS[fieldName];
  const text = strFromU8(header.subarray(offset, offset + length), true);
  return text.split('\0')[0].trim();
}

function writeField(header, fieldName, text) {
  header.set(strToU8(text, true), FIELDS[fieldName][0]);
}

function writeOctalField(header, fieldName, value) {
  const digitCount = FIELDS[fieldName][1] - 1;
  const digits = value.toString(8).padStart(digitCount, '0');
  writeField(header, fieldName, `${digits}\0`);
}

// The sum of the header's bytes, with spaces in the checksum field.
function computeChecksum(header) {
  const blankedHeader = header.slice(0, BLOCK_BYTES);
  writeField(blankedHeader, 'checksum', ' '.repeat(FIELDS.checksum[1]));
  return blankedHeader.reduce((sum, byte) => sum + byte, 0);
}

// The bytes that a file of `size` bytes takes, with its header and padding.
function getEntryLength(size) {
  return BLOCK_BYTES * (1 + Math.ceil(size / BLOCK_BYTES));
}

export function encodeTarEntry(path, bytes, modifiedAtMs) {
  const entry = new Uint8Array(getEntryLength(bytes.length));
  writeField(entry, 'name', path);
  writeOctalField(entry, 'mode', 0o644);
  writeOctalField(entry, 'size', bytes.length);
  writeOctalField(entry, 'modificationTime', Math.floor(modifiedAtMs / 1000));
  writeField(entry, 'type', REGULAR_FILE_TYPE);
  writeField(entry, 'magic', MAGIC);
  writeField(entry, 'version', '00');
  writeOctalField(entry, 'checksum', computeChecksum(entry));
  entry.set(bytes, BLOCK_BYTES);
  return entry;
}

export function encodeTarEnd() {
  return new Uint8Array(2 * BLOCK_BYTES);
}

function isTarEnd(block) {
  return block.length === BLOCK_BYTES && block.every(byte => byte === 0);
}

// Returns {path, size, type}, or null unless block is a valid header.
function parseTarHeader(block) {
  const size = parseInt(readField(block, 'size'), 8);
  const isValid =
    block.length === BLOCK_BYTES &&
    readField(block, 'magic') === MAGIC &&
    parseInt(readField(block, 'checksum'), 8) === computeChecksum(block) &&
    size >= 0;
  const path = [readField(block, 'prefix'), readField(block, 'name')]
    .filter(Boolean)
    .join('/');
  return isValid ? {path, size, type: readField(block, 'type')} : null;
}

async function readLongPath(file, contentOffset, {size, type}) {
  if (!LONG_PATH_PATTERNS[type] || size > MAX_LONG_PATH_ENTRY_BYTES) {
    return undefined;
  }
  const text = strFromU8(await file.readRange(contentOffset, size), true);
  return text.match(LONG_PATH_PATTERNS[type])?.[1];
}

// file is {size, readRange(offset, length)}. Resolves to [{path, size, readContent()}].
export async function listTarEntries({yieldControl}, file) {
  const entries = [];
  let offset = 0;
  let longPath;
  while (entries.length <= MAX_ENTRY_COUNT) {
    await yieldControl();
    const block = await file.readRange(offset, BLOCK_BYTES);
    if (isTarEnd(block)) {
      return entries;
    }
    const header = parseTarHeader(block);
    if (!header) {
      throw new AppError(
        offset === 0 ? 'not_a_backup' : 'backup_damaged',
        `No valid tar header at offset ${offset}`,
      );
    }
    const contentOffset = offset + BLOCK_BYTES;
    entries.push({
      path: longPath ?? header.path,
      size: header.size,
      readContent: () => file.readRange(contentOffset, header.size),
    });
    longPath = await readLongPath(file, contentOffset, header);
    offset += getEntryLength(header.size);
  }
  throw new AppError('not_a_backup', `Over ${MAX_ENTRY_COUNT} entries`);
}
