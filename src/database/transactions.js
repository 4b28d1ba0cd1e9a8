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

// Like runInTransaction, but the commit does not wait for the disk. A power failure can undo it
// until the next ordinary commit, which syncs the whole write-ahead log.
export function runInUnsyncedTransaction(database, task) {
  if (database.isInTransactionSync()) {
    return task();
  }
  database.execSync('PRAGMA synchronous = NORMAL');
  try {
    return runInTransaction(database, task);
  } finally {
    database.execSync('PRAGMA synchronous = FULL');
  }
}
