import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(checkCondition) {
  while (!(await checkCondition())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
