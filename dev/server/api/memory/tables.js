import {randomUUID} from 'node:crypto';

// A condition is a predicate, or an object of column values that must all be equal.
function createPredicate(condition) {
  if (typeof condition === 'function') {
    return condition;
  }
  const entries = Object.entries(condition);
  return row => entries.every(([column, value]) => row[column] === value);
}

class Table {
  constructor(onDelete = () => {}) {
    this.rows = [];
    this.onDelete = onDelete;
  }

  insertRow(columns) {
    const row = {id: randomUUID(), created_at: new Date(), ...columns};
    this.rows.push(row);
    return row;
  }

  insertRowIfAbsent(columns) {
    return this.findRow(columns) ?? this.insertRow(columns);
  }

  findRow(condition) {
    return this.rows.find(createPredicate(condition)) ?? null;
  }

  // Returns the rows in insertion order.
  listRows(condition) {
    return this.rows.filter(createPredicate(condition));
  }

  updateRow(condition, columns) {
    const row = this.findRow(condition);
    return row && Object.assign(row, columns);
  }

  deleteRows(condition) {
    const deletedRows = new Set(this.listRows(condition));
    this.rows = this.rows.filter(row => !deletedRows.has(row));
    deletedRows.forEach(row => this.onDelete(row));
  }
}

// The tables of server/migrations/. The callbacks are their cascades and triggers.
export function createTables() {
  const tables = {
    accounts: new Table(({id}) => {
      tables.sessions.deleteRows({account_id: id});
      tables.classrooms.deleteRows({owner_id: id});
      tables.memberships.deleteRows({account_id: id});
      tables.removals.deleteRows({account_id: id});
      tables.idempotencyKeys.deleteRows({author_id: id});
      tables.media.deleteRows({uploader_id: id});
      tables.reports.deleteRows({reporter_id: id});
      tables.blocks.deleteRows({blocker_id: id});
      tables.blocks.deleteRows({blocked_id: id});
    }),
    sessions: new Table(({id}) =>
      tables.refreshTokens.deleteRows({session_id: id}),
    ),
    refreshTokens: new Table(),
    classrooms: new Table(({id}) => {
      tables.memberships.deleteRows({classroom_id: id});
      tables.removals.deleteRows({classroom_id: id});
      tables.posts.deleteRows({classroom_id: id});
      tables.idempotencyKeys.deleteRows({classroom_id: id});
      tables.postDeletions.deleteRows({classroom_id: id});
    }),
    memberships: new Table(),
    removals: new Table(),
    posts: new Table(({id}) => {
      tables.media.deleteRows({post_id: id});
      tables.reports.deleteRows({post_id: id});
    }),
    idempotencyKeys: new Table(),
    postDeletions: new Table(),
    media: new Table(({id}) =>
      tables.mediaPurgeQueue.insertRow({media_id: id}),
    ),
    mediaPurgeQueue: new Table(),
    reports: new Table(),
    blocks: new Table(),
  };
  return tables;
}
