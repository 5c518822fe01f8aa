import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls `checkCondition` until it returns a truthy value, and returns that value. */
export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition is still false after ${TIMEOUT_MS} ms: ${checkCondition}`);
}
