import { afterEach, beforeEach, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs every timer, so that each deadline passes, and returns the value of `promise`. */
export async function runToCompletion<Value>(promise: Promise<Value>) {
  await vi.runAllTimersAsync();
  return promise;
}
