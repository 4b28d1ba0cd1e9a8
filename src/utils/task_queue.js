// Returns enqueueTask(task), which runs task after every earlier one has settled, and settles with
// its result. A rejection reaches only the caller of that task.
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => {});
    return result;
  };
}
