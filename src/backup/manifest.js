import {z} from 'zod';
import {AppError} from '../utils/app_error';
import {compressLines, decompressLines} from './compressed_lines';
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

function hasValidReferences({notebooks, notes, videos, courses}) {
  const notebookIds = new Set(notebooks.map(notebook => notebook.id));
  const videoIds = new Set(videos.map(video => video.provider_video_id));
  return (
    notes.every(note => notebookIds.has(note.notebook_id)) &&
    courses.every(course => course.video_ids.every(id => videoIds.has(id)))
  );
}

const HEADER = z.object({
  format_version: z.literal(FORMAT_VERSION),
  created_at: TIME,
  device_name: z.string().nullable(),
  settings: z.record(z.string(), z.record(z.string(), z.unknown())),
  folders: z.array(FOLDER),
  notebooks: z.array(NOTEBOOK),
  tombstones: z.array(TOMBSTONE),
  videos: z.array(VIDEO),
  courses: z.array(COURSE),
  deleted_courses: z.array(z.object({id: z.string(), imported_at: TIME})),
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

export async function readManifest(context, directory, path) {
  const bytes = await readVerifiedFile(context, directory, path);
  let manifest = null;
  await decompressLines(context, bytes, line => {
    if (manifest) {
      manifest.notes.push(NOTE.parse(JSON.parse(line)));
    } else {
      manifest = {...parseHeader(JSON.parse(line)), notes: []};
    }
  });
  if (!manifest || !hasValidReferences(manifest)) {
    throw new AppError('backup_damaged', `${path} lacks a required record`);
  }
  return manifest;
}

// Each note has its own line, so that neither a step nor a string grows with the number of notes.
function* generateLines({notes, ...header}) {
  yield JSON.stringify(header);
  for (const note of notes) {
    yield JSON.stringify(note);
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
