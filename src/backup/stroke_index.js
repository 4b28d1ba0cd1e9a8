import {strFromU8} from 'fflate';
import {parseLine} from './compressed_lines';

function isValidEntry(entry, expectedOffset) {
  const [id, z, videoTimeMs, offset, size] = entry;
  return (
    entry.length === 5 &&
    typeof id === 'string' &&
    Number.isFinite(z) &&
    (videoTimeMs === null || Number.isFinite(videoTimeMs)) &&
    offset === expectedOffset &&
    Number.isInteger(size) &&
    size >= 0
  );
}

function assertValidEntries(entries, {stroke_count, points}) {
  let offset = 0;
  for (const entry of entries) {
    if (!isValidEntry(entry, offset)) {
      throw new RangeError(`The stroke at offset ${offset} is invalid`);
    }
    offset += entry.at(-1);
  }
  if (entries.length !== stroke_count || offset !== points.length) {
    throw new RangeError(
      `The index has ${entries.length} strokes in ${offset} bytes, expected ${stroke_count} in ${points.length}`,
    );
  }
}

// Throws backup_damaged unless the index divides the batch's points exactly among its strokes. A
// library can have a million strokes, which is too many for a zod schema.
export function assertValidIndex(batch) {
  // Latin-1 decodes fastest, and the check does not read the characters of an id.
  const json = strFromU8(batch.index, true);
  parseLine(json, entries => assertValidEntries(entries, batch));
}
