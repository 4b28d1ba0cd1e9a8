const cleanupTasks = [];

// Tasks run after the current test, last registered first.
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export async function runCleanupTasks() {
  while (cleanupTasks.length > 0) {
    await cleanupTasks.pop()();
  }
}
