const SLICE_DURATION_MS = 6;

// Lets input events and frames run. React Native's setImmediate would not: it is a microtask.
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

// Calls processValue(value, index) for each value, awaiting it if it is asynchronous, and yields
// to the event loop every sliceDurationMs.
export async function forEachInTimeSlices(
  values,
  processValue,
  sliceDurationMs = SLICE_DURATION_MS,
) {
  let deadline = performance.now() + sliceDurationMs;
  for (let index = 0; index < values.length; index++) {
    if (performance.now() > deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + sliceDurationMs;
    }
    const result = processValue(values[index], index);
    if (result) {
      await result;
    }
  }
}
