import {ApiError} from '../api_error.js';

const FOREIGN_KEY_VIOLATION = '23503';

const statementNameByText = new Map();

// A named statement is parsed and planned once per connection.
function getStatementName(text) {
  if (!statementNameByText.has(text)) {
    statementNameByText.set(text, `statement_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
}

function createQueryMethods(poolOrClient) {
  async function queryRows(text, values) {
    try {
      const name = getStatementName(text);
      return (await poolOrClient.query({name, text, values})).rows;
    } catch (error) {
      if (error.code === FOREIGN_KEY_VIOLATION) {
        throw new ApiError(
          'not_found',
          'A concurrent request deleted a record that this request refers to',
          {cause: error},
        );
      }
      throw error;
    }
  }

  async function queryFirstRow(text, values) {
    return (await queryRows(text, values))[0] ?? null;
  }

  return {queryRows, queryFirstRow};
}

export function createDatabase(pool) {
  return {
    ...createQueryMethods(pool),

    // `task` receives the query methods, bound to the transaction's connection.
    async runTransaction(task) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await task(createQueryMethods(client));
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back, and works even if the connection is broken.
        client.release(true);
        throw error;
      }
    },
  };
}
