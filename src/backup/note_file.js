import {z} from 'zod';
import {AppError} from '../utils/app_error';
import {compressLines, decompressLines} from './compressed_lines';
import {ID_SCHEMA, readVerifiedFile} from './file_format';

const STROKES_PER_BATCH = 200;
const HEX_PATTERN = /^[0-9A-F]+$/;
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
  .refine(element => {
    const fileName = getImageFileName(element);
    return element.kind !== 'image' || FILE_NAME_PATTERN.test(fileName);
  });

const PAGE_SCHEMA = z.object({
  id: ID_SCHEMA,
  position: z.int(),
  background: z.string(),
  elements: z.array(ELEMENT_SCHEMA),
});

// Not a zod schema, which would take longer than the rest of a restore.
function isValidStroke(stroke) {
  const [id, zIndex, tool, color, width, pointsHex] = stroke;
  return (
    [id, tool, color].every(value => typeof value === 'string') &&
    [zIndex, width].every(Number.isFinite) &&
    HEX_PATTERN.test(pointsHex) &&
    pointsHex.length % 2 === 0
  );
}

// Resolves to the note's pages, each {id, position, background, elements, strokeBatches}.
export async function readNoteFile(context, directory, path) {
  const bytes = await readVerifiedFile(context, directory, path);
  const pages = [];
  await decompressLines(context, bytes, line => {
    const value = JSON.parse(line);
    if (!Array.isArray(value)) {
      pages.push({...PAGE_SCHEMA.parse(value), strokeBatches: []});
    } else if (value.every(isValidStroke)) {
      pages.at(-1).strokeBatches.push(line);
    } else {
      throw new TypeError(`${path} has an invalid stroke`);
    }
  });
  if (pages.length === 0) {
    throw new AppError('backup_damaged', `${path} has no pages`);
  }
  return pages;
}

// Resolves to {path, bytes, imagePaths}.
export async function encodeNoteFile(context, pages) {
  const lines = pages.flatMap(({strokeBatches, ...page}) => [
    JSON.stringify(page),
    ...strokeBatches,
  ]);
  const bytes = await compressLines(context, lines);
  const imagePaths = pages
    .flatMap(page => page.elements)
    .filter(element => element.kind === 'image')
    .map(element => `images/${getImageFileName(element)}`);
  return {
    path: `notes/${await context.crypto.computeSha256(bytes)}.bin`,
    bytes,
    imagePaths: [...new Set(imagePaths)],
  };
}

async function readPageItems({repositories, yieldControl}, pageId) {
  const {snapshots} = repositories;
  const strokeBatches = [];
  let row = snapshots.readStrokeBatch(pageId, '', STROKES_PER_BATCH);
  while (row.last_id !== null) {
    strokeBatches.push(row.stroke_batch);
    await yieldControl();
    row = snapshots.readStrokeBatch(pageId, row.last_id, STROKES_PER_BATCH);
  }
  return {elements: snapshots.listElementRows(pageId), strokeBatches};
}

// Resolves to {note, pages} as they were at one instant, although the user may write between the
// steps: a page whose revision changes is read again. note is undefined if it has been purged.
export async function readStoredNote(context, noteId) {
  const {snapshots, pages} = context.repositories;
  const itemsByPageId = new Map();
  const isStale = row => itemsByPageId.get(row.id)?.revision !== row.revision;

  let pageRows = pages.listPages(noteId);
  while (pageRows.some(isStale)) {
    for (const {id, revision} of pageRows.filter(isStale)) {
      itemsByPageId.set(id, {
        revision,
        items: await readPageItems(context, id),
      });
    }
    pageRows = pages.listPages(noteId);
  }
  return {
    note: snapshots.getNote(noteId),
    pages: pageRows.map(({id, position, background}) => ({
      id,
      position,
      background,
      ...itemsByPageId.get(id).items,
    })),
  };
}
