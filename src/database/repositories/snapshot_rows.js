// Inserts row, or updates the row that has its primary key. INSERT OR REPLACE would cascade to the
// row's children. tableName and the keys of row come from code or a schema, never from a file.
export function upsertRow(database, tableName, row) {
  const columns = Object.keys(row);
  database.runSync(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
}
