const MAX_BATCH_SIZE = 100;

// Returns a function that resolves to the rows for its parameters. The calls of one event loop
// iteration share one query, because round trips dominate the cost of a poll.
//
// `text` receives each parameter as an array with one element per call. Each row lists the calls
// that it answers in `call_numbers`, counted from 1 as by `unnest … WITH ORDINALITY`.
export function createBatchedQuery(database, text) {
  const pendingCalls = [];

  async function runBatch(calls) {
    const parameterArrays = calls[0].parameters.map((_, index) =>
      calls.map(call => call.parameters[index]),
    );
    try {
      for (const row of await database.queryRows(text, parameterArrays)) {
        row.call_numbers.forEach(number => calls[number - 1].rows.push(row));
      }
      calls.forEach(call => call.resolve(call.rows));
    } catch (error) {
      calls.forEach(call => call.reject(error));
    }
  }

  function runPendingCalls() {
    while (pendingCalls.length > 0) {
      runBatch(pendingCalls.splice(0, MAX_BATCH_SIZE));
    }
  }

  return (...parameters) =>
    new Promise((resolve, reject) => {
      if (pendingCalls.length === 0) {
        setImmediate(runPendingCalls);
      }
      pendingCalls.push({parameters, rows: [], resolve, reject});
    });
}
