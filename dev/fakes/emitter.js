export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitValue(value) {
      listeners.forEach(listener => listener(value));
    },
  };
}
