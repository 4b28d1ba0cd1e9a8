// The columns of folders, notebooks and notes that merge one by one. A row's field_vectors maps
// each of them to the row's version vector at its last change.
const VERSIONED_FIELDS = [
  'name',
  'parent_id',
  'title',
  'cover_color',
  'folder_id',
  'locked',
  'notebook_id',
  'video_id',
];

export function listVersionedFields(row) {
  return VERSIONED_FIELDS.filter(field => field in row);
}
