import type { Clock } from '@tabimikan/mobile/src/platform/clock';

export interface TestClock extends Clock {
  setTime(time: Date): void;
}

/** Starts at local noon, and moves only through `setTime`. */
export function createTestClock(initialTime = new Date(2027, 2, 10, 12)): TestClock {
  let currentTime = initialTime;
  const listeners = new Set<() => void>();
  return {
    now: () => currentTime,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setTime(time) {
      currentTime = time;
      listeners.forEach((listener) => listener());
    },
  };
}
