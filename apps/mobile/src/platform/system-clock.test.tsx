import { AppState } from 'react-native';
import { systemClock } from './system-clock';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59, 30) });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
});

test.each([
  [29_999, 0],
  [30_000, 1],
  [90_000, 2],
])('%i ms after 23:59:30 it has notified %i times', (elapsedMs, expectedCount) => {
  const listener = jest.fn();
  systemClock.subscribe(listener);

  jest.advanceTimersByTime(elapsedMs);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('notifies when the app returns to the foreground', () => {
  const listener = jest.fn();
  systemClock.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops notifying after unsubscribing', () => {
  const listener = jest.fn();

  systemClock.subscribe(listener)();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
