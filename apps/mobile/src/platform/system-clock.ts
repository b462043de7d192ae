import { AppState } from 'react-native';
import type { Clock } from './clock';

const MINUTE_MS = 60_000;

/** Notifies at the start of each minute, and on foreground since timers stop in the background. */
export const systemClock: Clock = {
  now: () => new Date(),
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      timer = setTimeout(
        () => {
          scheduleNextMinute();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleNextMinute();
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
