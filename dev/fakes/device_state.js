import {createEmitter} from './emitter';

export function createFakeNetwork() {
  const emitter = createEmitter();
  const network = {
    isOnline: true,
    subscribe(listener) {
      listener(network.isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(isOnline) {
      network.isOnline = isOnline;
      emitter.emitValue(isOnline);
    },
  };
  return network;
}

export function createFakeLifecycle() {
  const {subscribe, emitValue} = createEmitter();
  return {subscribe, setState: emitValue};
}

// Runs with real time, plus the offsets that advanceTime and shiftWallTime add.
export function createFakeClock() {
  let elapsedOffsetMs = 0;
  let wallOffsetMs = 0;
  return {
    getWallTimeMs: () => Date.now() + elapsedOffsetMs + wallOffsetMs,
    getMonotonicTimeMs: () => Date.now() + elapsedOffsetMs,
    advanceTime(durationMs) {
      elapsedOffsetMs += durationMs;
    },
    shiftWallTime(differenceMs) {
      wallOffsetMs += differenceMs;
    },
  };
}
