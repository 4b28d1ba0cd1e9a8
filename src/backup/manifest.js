import {z} from 'zod';
import {AppError} from '../utils/app_error';
import {compressLines, decompressLines, parseLine} from './compressed_lines';
import {
  buildManifestPath,
  computeFileHash,
  FORMAT_VERSION,
  ID_SCHEMA,
  IMAGE_PATH_PATTERN,
  NOTE_PATH_PATTERN,
  readVerifiedFile,
} from './file_format';

// Parsing drops unknown keys, so the keys of a row are safe to use as SQL column names.
const FLAG = z.literal([0, 1]);
const TIME = z.number().min(0).max(8e15);
const VECTOR = z.record(ID_SCHEMA, z.int().positive());
const RECORD = z.object({id: ID_SCHEMA, version_vector: VECTOR});
const ROW = RECORD.extend({field_vectors: z.record(z.string(), VECTOR)});

const FOLDER = ROW.extend({
  parent_id: ID_SCHEMA.nullable(),
  name: z.string(),
  created_at: TIME,
});

const NOTEBOOK = ROW.extend({
  folder_id: ID_SCHEMA.nullable(),
  title: z.string(),
  cover_color: z.string(),
  locked: FLAG,
  created_at: TIME,
  updated_at: TIME,
  deleted_at: TIME.nullable(),
});

const NOTE = ROW.extend({
  notebook_id: ID_SCHEMA,
  video_id: z.string().nullable(),
  title: z.string(),
  default_background: z.string(),
  last_page_id: z.string().nullable(),
  created_at: TIME,
  updated_at: TIME,
  opened_at: TIME.nullable(),
  deleted_at: TIME.nullable(),
  content_vector: VECTOR,
  file: z.object({
    path: z.string().regex(NOTE_PATH_PATTERN),
    size: z.int(),
    image_paths: z.array(z.string().regex(IMAGE_PATH_PATTERN)),
  }),
});

const TOMBSTONE = RECORD.extend({
  table_name: z.enum(['folders', 'notebooks', 'notes']),
});

const VIDEO = z.object({
  provider_video_id: ID_SCHEMA,
  title: z.string(),
  duration_sec: z.number().nullable(),
  available: FLAG,
  refreshed_at: TIME,
  position_sec: z.number(),
  completed: FLAG,
  watched_at: TIME.nullable(),
});

const COURSE = z.object({
  id: z.string(),
  source_kind: z.string(),
  source_id: z.string(),
  title: z.string(),
  notebook_id: z.string().nullable(),
  import_state: z.literal('done'),
  imported_at: TIME,
  refreshed_at: TIME,
  video_ids: z.array(z.string()),
});

// In the order of the file, where a row follows the rows that it refers to.
const ROW_SCHEMAS = {
  tombstones: TOMBSTONE,
  folders: FOLDER,
  notebooks: NOTEBOOK,
  notes: NOTE,
  videos: VIDEO,
  deleted_courses: z.object({id: z.string(), imported_at: TIME}),
  courses: COURSE,
};
const TABLE_NAMES = Object.keys(ROW_SCHEMAS);

const HEADER = z.object({
  format_version: z.literal(FORMAT_VERSION),
  created_at: TIME,
  device_name: z.string().nullable(),
  settings: z.record(z.string(), z.record(z.string(), z.unknown())),
  image_sizes: z.record(z.string().regex(IMAGE_PATH_PATTERN), z.int()),
});

function parseHeader(header) {
  if (header.format_version > FORMAT_VERSION) {
    throw new AppError(
      'backup_too_new',
      `format_version ${header.format_version} is newer than ${FORMAT_VERSION}`,
    );
  }
  return HEADER.parse(header);
}

function parseRow([tableName, row]) {
  return [tableName, ROW_SCHEMAS[tableName].parse(row)];
}

// Calls handleRow(tableName, row) for each row. Resolves to the header, if there is one.
async function parseManifest(context, bytes, handleRow) {
  let header;
  await decompressLines(context, bytes, line => {
    if (header) {
      handleRow(...parseLine(line, parseRow));
    } else {
      header = parseLine(line, parseHeader);
    }
  });
  return header;
}

// Returns a handleRow that throws for a reference to a row that it has not been given.
function createReferenceCheck(path) {
  const notebookIds = new Set();
  const videoIds = new Set();
  function assertKnownId(ids, id) {
    if (!ids.has(id)) {
      throw new AppError('backup_damaged', `${path} lacks the row ${id}`);
    }
  }
  return function checkReferences(tableName, row) {
    if (tableName === 'notebooks') {
      notebookIds.add(row.id);
    } else if (tableName === 'notes') {
      assertKnownId(notebookIds, row.notebook_id);
    } else if (tableName === 'videos') {
      videoIds.add(row.provider_video_id);
    } else if (tableName === 'courses') {
      row.video_ids.forEach(id => assertKnownId(videoIds, id));
    }
  };
}

// Validates the whole file, and resolves to {header, forEachRow(handleRow)}. The rows stay compressed,
// and each call of forEachRow parses them again.
export async function openManifest(context, directory, path) {
  const bytes = await readVerifiedFile(context, directory, path);
  const forEachRow = handleRow => parseManifest(context, bytes, handleRow);
  const header = await forEachRow(createReferenceCheck(path));
  if (!header) {
    throw new AppError('backup_damaged', `${path} has no header`);
  }
  return {header, forEachRow};
}

// Resolves to the manifest as writeManifest takes it: the header, and an array for each table.
export async function loadManifest({header, forEachRow}) {
  const tables = Object.fromEntries(TABLE_NAMES.map(name => [name, []]));
  await forEachRow((tableName, row) => tables[tableName].push(row));
  return {...header, ...tables};
}

// Rejects if a restore would refuse manifest for one of its values, so that it replaces no usable one.
export async function assertValidValues({yieldControl}, manifest) {
  HEADER.parse(manifest);
  for (const tableName of TABLE_NAMES) {
    for (const row of manifest[tableName]) {
      await yieldControl();
      parseRow([tableName, row]);
    }
  }
}

// Each row has its own line, so that neither a step nor a string grows with the library.
function* generateLines(manifest) {
  const headerEntries = Object.keys(HEADER.shape).map(key => [
    key,
    manifest[key],
  ]);
  yield JSON.stringify(Object.fromEntries(headerEntries));
  for (const tableName of TABLE_NAMES) {
    for (const row of manifest[tableName]) {
      yield JSON.stringify([tableName, row]);
    }
  }
}

// Resolves to the manifest's path.
export async function writeManifest(
  context,
  directory,
  manifest,
  sequenceNumber,
) {
  const bytes = await compressLines(context, generateLines(manifest));
  const hash = await computeFileHash(context, bytes);
  const path = buildManifestPath(sequenceNumber, hash);
  await directory.writeFile(path, bytes);
  return path;
}

export function listReferencedPaths(manifest) {
  return [
    ...manifest.notes.map(note => note.file.path),
    ...Object.keys(manifest.image_sizes),
  ];
}
