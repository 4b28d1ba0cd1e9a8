// Columns named *_at hold Unix time in milliseconds. A video_id is a provider video id; it has no
// foreign key, because ink and chips keep their lecture whether or not its metadata is stored.
// A version_vector is a JSON object that maps an installation id to its change count.
// field_vectors and content_vector hold the row's version_vector at the last change to a part of it.
export const INITIAL_SCHEMA = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES folders (id) DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  version_vector TEXT NOT NULL,
  field_vectors TEXT NOT NULL DEFAULT '{}'
);

CREATE TABLE notebooks (
  id TEXT PRIMARY KEY,
  folder_id TEXT REFERENCES folders (id) DEFERRABLE INITIALLY DEFERRED,
  title TEXT NOT NULL,
  cover_color TEXT NOT NULL,
  locked INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  version_vector TEXT NOT NULL,
  field_vectors TEXT NOT NULL DEFAULT '{}'
);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  notebook_id TEXT NOT NULL REFERENCES notebooks (id),
  video_id TEXT,
  title TEXT NOT NULL,
  default_background TEXT NOT NULL,
  last_page_id TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  opened_at INTEGER,
  deleted_at INTEGER,
  version_vector TEXT NOT NULL,
  field_vectors TEXT NOT NULL DEFAULT '{}',
  content_vector TEXT NOT NULL
);
CREATE INDEX notes_by_notebook ON notes (notebook_id, deleted_at);
CREATE INDEX notes_by_video ON notes (video_id);
CREATE INDEX notes_by_opened_at ON notes (opened_at);
CREATE INDEX notes_by_deleted_at ON notes (deleted_at) WHERE deleted_at IS NOT NULL;

-- revision is a random token that every change replaces. Cached page images are keyed by it.
-- A page without a note_id is detached: a restore is still writing it, or has yet to delete it.
CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  note_id TEXT REFERENCES notes (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  background TEXT NOT NULL,
  revision TEXT NOT NULL DEFAULT (hex(randomblob(8)))
);
CREATE INDEX pages_by_note ON pages (note_id, position);

CREATE TABLE strokes (
  page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  z INTEGER NOT NULL,
  tool TEXT NOT NULL,
  color TEXT NOT NULL,
  width REAL NOT NULL,
  points BLOB NOT NULL,
  video_id TEXT,
  video_time_ms INTEGER,
  PRIMARY KEY (page_id, id)
) WITHOUT ROWID;

CREATE TABLE elements (
  page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  z INTEGER NOT NULL,
  kind TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  w REAL NOT NULL,
  h REAL NOT NULL,
  rotation REAL NOT NULL,
  payload TEXT NOT NULL,
  search_text TEXT NOT NULL,
  video_id TEXT,
  video_time_ms INTEGER,
  PRIMARY KEY (page_id, id)
);
CREATE INDEX elements_by_image ON elements (json_extract(payload, '$.fileName')) WHERE kind = 'image';

CREATE TABLE tombstones (
  id TEXT PRIMARY KEY,
  table_name TEXT NOT NULL,
  version_vector TEXT NOT NULL
);

CREATE TABLE videos (
  provider_video_id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  duration_sec INTEGER,
  available INTEGER NOT NULL DEFAULT 1,
  refreshed_at INTEGER NOT NULL,
  position_sec INTEGER NOT NULL DEFAULT 0,
  completed INTEGER NOT NULL DEFAULT 0,
  watched_at INTEGER
);
CREATE INDEX videos_by_refreshed_at ON videos (refreshed_at);

-- notebook_id has no foreign key: when the notebook is gone, the user chooses another.
CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  source_kind TEXT NOT NULL,
  source_id TEXT NOT NULL,
  title TEXT NOT NULL,
  notebook_id TEXT,
  import_state TEXT NOT NULL,
  imported_at INTEGER NOT NULL,
  refreshed_at INTEGER NOT NULL
);

CREATE TABLE course_videos (
  course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  provider_video_id TEXT NOT NULL REFERENCES videos (provider_video_id),
  position INTEGER NOT NULL,
  PRIMARY KEY (course_id, provider_video_id)
);
CREATE INDEX course_videos_by_video ON course_videos (provider_video_id);

CREATE TABLE pending_imports (
  id TEXT PRIMARY KEY,
  url TEXT NOT NULL,
  state TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  error_code TEXT,
  created_at INTEGER NOT NULL
);

-- Empty except during a restore. record is the JSON of a row or a tombstone of table_name.
CREATE TABLE manifest_records (
  table_name TEXT NOT NULL,
  id TEXT NOT NULL,
  notebook_id TEXT,
  record TEXT NOT NULL,
  PRIMARY KEY (table_name, id)
);
CREATE INDEX manifest_records_by_notebook ON manifest_records (notebook_id);

-- Keeps a restore from bringing a deleted course back. Importing it again gives a new imported_at.
CREATE TABLE deleted_courses (
  id TEXT NOT NULL,
  imported_at INTEGER NOT NULL,
  PRIMARY KEY (id, imported_at)
);
CREATE TRIGGER record_deleted_course AFTER DELETE ON courses BEGIN
  INSERT OR IGNORE INTO deleted_courses VALUES (OLD.id, OLD.imported_at);
END;
`;
