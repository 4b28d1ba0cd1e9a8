// Runs the synchronous task atomically and returns its result. A nested call joins the outer
// transaction. withTransactionSync is not used because it cannot nest, and because its
// unconditional ROLLBACK hides the original error after SQLite rolled back on a full disk.
export function runInTransaction(database, task) {
  if (database.isInTransactionSync()) {
    return task();
  }
  database.execSync('BEGIN');
  try {
    const result = task();
    database.execSync('COMMIT');
    return result;
  } catch (error) {
    if (database.isInTransactionSync()) {
      database.execSync('ROLLBACK');
    }
    throw error;
  }
}
