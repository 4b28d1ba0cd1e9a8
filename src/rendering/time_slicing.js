const SLICE_DURATION_MS = 6;

// Lets input events and frames run. React Native's setImmediate would not: it is a microtask.
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

// Returns a function to await between steps of work. It yields to the event loop once
// sliceDurationMs has passed since its last yield, and otherwise returns null.
export function createTimeSlicer(sliceDurationMs = SLICE_DURATION_MS) {
  let deadline;
  function beginSlice() {
    deadline = performance.now() + sliceDurationMs;
  }
  beginSlice();
  return () =>
    performance.now() > deadline ? yieldToEventLoop().then(beginSlice) : null;
}

// Calls processValue(value, index) for each value, awaiting it if it is asynchronous, and yields
// to the event loop every sliceDurationMs.
export async function forEachInTimeSlices(
  values,
  processValue,
  sliceDurationMs = SLICE_DURATION_MS,
) {
  const yieldIfDue = createTimeSlicer(sliceDurationMs);
  for (let index = 0; index < values.length; index++) {
    const pause = yieldIfDue();
    if (pause) {
      await pause;
    }
    const result = processValue(values[index], index);
    if (result) {
      await result;
    }
  }
}
