import {runWithAbortTimeout} from '../../src/utils/abort_timeout';

const TIMEOUT_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPendingTask() {
  const task = jest.fn(() => new Promise(() => {}));
  runWithAbortTimeout(TIMEOUT_MS, task);
  return task.mock.calls[0][0];
}

it('does not abort the signal before the timeout', () => {
  const signal = startPendingTask();

  jest.advanceTimersByTime(TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

it('aborts the signal at the timeout', () => {
  const signal = startPendingTask();

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

it('does not abort the signal of a task that has settled', async () => {
  const signal = await runWithAbortTimeout(TIMEOUT_MS, async value => value);

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(signal.aborted).toBe(false);
});
