// Calls task(signal) and aborts signal unless the task settles within timeoutMs. Unlike
// AbortSignal.timeout, it leaves no timer running afterwards.
export async function runWithAbortTimeout(timeoutMs, task) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timeoutId);
  }
}
