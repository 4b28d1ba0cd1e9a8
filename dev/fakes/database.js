// expo-sqlite's synchronous API over a sql.js Database.
export function createFakeDatabase(connection) {
  function execSync(sql) {
    connection.exec(sql);
  }

  function getAllSync(sql, params = []) {
    const statement = connection.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execSync,
    getAllSync,
    getFirstSync: (sql, params) => getAllSync(sql, params)[0] ?? null,
    runSync(sql, params) {
      connection.run(sql, params);
      return {changes: connection.getRowsModified()};
    },
    // sql.js does not expose sqlite3_get_autocommit; BEGIN fails only inside a transaction.
    isInTransactionSync() {
      try {
        execSync('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
  };
}
