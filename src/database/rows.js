// tableName and the keys of row come from code or a schema, never from a file or user input.
export function insertRow(database, tableName, row, conflictClause = '') {
  const columns = Object.keys(row);
  database.runSync(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ${conflictClause}`,
    Object.values(row),
  );
}

// Inserts row, or updates the row that has its primary key. INSERT OR REPLACE would cascade to the
// row's children.
export function upsertRow(database, tableName, row) {
  const assignments = Object.keys(row).map(
    column => `${column} = excluded.${column}`,
  );
  insertRow(
    database,
    tableName,
    row,
    `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
  );
}

export function selectIds(database, sql, params) {
  return database.getAllSync(sql, params).map(row => row.id);
}

export function parseElementRow(row) {
  return {...row, payload: JSON.parse(row.payload)};
}
