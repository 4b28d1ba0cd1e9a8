import {z} from 'zod';
import {AppError} from '../utils/app_error';
import {compressLines, decompressLines, parseLine} from './compressed_lines';
import {computeFileHash, ID_SCHEMA, readVerifiedFile} from './file_format';
import {assertValidIndex} from './stroke_index';

// A note file is the size of its page list, the page list as compressed JSON Lines, and the index
// and the points of each stroke batch. The points are compressed already, and the ids in an index are
// random, so gzip would spend most of a backup's time on them for little gain.
const SIZE_FIELD_BYTES = 4;
const MAX_INDEX_BYTES = 65536;
const FILE_NAME_PATTERN = /^\w+\.\w+$/;

function getImageFileName(element) {
  return JSON.parse(element.payload).fileName;
}

const ELEMENT_SCHEMA = z
  .object({
    id: z.string(),
    z: z.number(),
    kind: z.enum([
      'text',
      'image',
      'table',
      'shape',
      'sticky',
      'sticker',
      'timestamp',
    ]),
    x: z.number(),
    y: z.number(),
    w: z.number(),
    h: z.number(),
    rotation: z.number(),
    payload: z.string(),
    search_text: z.string(),
    video_id: z.string().nullable(),
    video_time_ms: z.number().nullable(),
  })
  // Also throws for any other kind whose payload is not JSON.
  .refine(element => {
    const fileName = getImageFileName(element);
    return element.kind !== 'image' || FILE_NAME_PATTERN.test(fileName);
  });

const STROKE_BATCH_SCHEMA = z.object({
  tool: z.string(),
  color: z.string(),
  width: z.number(),
  video_id: z.string().nullable(),
  stroke_count: z.int(),
  index_size: z.int().nonnegative().max(MAX_INDEX_BYTES),
  points_size: z.int().nonnegative(),
});

const PAGE_SCHEMA = z.object({
  id: ID_SCHEMA,
  position: z.int(),
  background: z.string(),
  elements: z.array(ELEMENT_SCHEMA),
  stroke_batches: z.array(STROKE_BATCH_SCHEMA),
});

// Returns readBytes(count), which returns a view of the next count bytes.
function createByteReader(path, bytes) {
  let offset = 0;
  return function readBytes(count) {
    offset += count;
    if (offset > bytes.length) {
      throw new AppError(
        'backup_damaged',
        `${path} ends before offset ${offset}`,
      );
    }
    return bytes.subarray(offset - count, offset);
  };
}

async function assertValidPages({yieldControl}, path, pages) {
  const idCount = new Set(pages.map(page => page.id)).size;
  if (idCount === 0 || idCount !== pages.length) {
    throw new AppError(
      'backup_damaged',
      `${path} has ${pages.length} pages with ${idCount} ids`,
    );
  }
  for (const batch of pages.flatMap(page => page.stroke_batches)) {
    await yieldControl();
    assertValidIndex(batch);
  }
}

// Resolves to the note's pages, in the form of stored_pages.js.
export async function readNoteFile(context, directory, path) {
  const readBytes = createByteReader(
    path,
    await readVerifiedFile(context, directory, path),
  );
  const sizeField = readBytes(SIZE_FIELD_BYTES);
  const pageListSize = new DataView(sizeField.buffer).getUint32(
    sizeField.byteOffset,
  );
  const pages = [];
  await decompressLines(context, readBytes(pageListSize), line => {
    const page = parseLine(line, PAGE_SCHEMA.parse);
    for (const batch of page.stroke_batches) {
      batch.index = readBytes(batch.index_size);
      batch.points = readBytes(batch.points_size);
    }
    pages.push(page);
  });
  await assertValidPages(context, path, pages);
  return pages;
}

function* generatePageLines(pages) {
  for (const page of pages) {
    yield JSON.stringify({
      ...page,
      stroke_batches: page.stroke_batches.map(({index, points, ...batch}) => ({
        ...batch,
        index_size: index.length,
        points_size: points.length,
      })),
    });
  }
}

async function concatenateInSteps({yieldControl}, parts) {
  const bytes = new Uint8Array(
    parts.reduce((size, part) => size + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    await yieldControl();
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

// Resolves to {path, bytes, imagePaths}.
export async function encodeNoteFile(context, pages) {
  const pageList = await compressLines(context, generatePageLines(pages));
  const sizeField = new Uint8Array(SIZE_FIELD_BYTES);
  new DataView(sizeField.buffer).setUint32(0, pageList.length);
  const strokeParts = pages
    .flatMap(page => page.stroke_batches)
    .flatMap(({index, points}) => [index, points]);
  const bytes = await concatenateInSteps(context, [
    sizeField,
    pageList,
    ...strokeParts,
  ]);
  const imagePaths = pages
    .flatMap(page => page.elements)
    .filter(element => element.kind === 'image')
    .map(element => `images/${getImageFileName(element)}`);
  return {
    path: `notes/${await computeFileHash(context, bytes)}.bin`,
    bytes,
    imagePaths: [...new Set(imagePaths)],
  };
}
