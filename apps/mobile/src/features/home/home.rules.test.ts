import { expect, test } from 'vitest';
import { getDayPeriod, getStageGoal } from './home.rules';

test.each([
  [4, 'evening'],
  [5, 'morning'],
  [10, 'morning'],
  [11, 'daytime'],
  [17, 'daytime'],
  [18, 'evening'],
])('hour %i is in the %s period', (hour, expectedPeriod) => {
  expect(getDayPeriod(new Date(2027, 2, 10, hour, 30))).toBe(expectedPeriod);
});

test.each([
  [0, { nextStage: 1, remainingPoints: 30, fraction: 0 }],
  [29, { nextStage: 1, remainingPoints: 1, fraction: 29 / 30 }],
  [30, { nextStage: 2, remainingPoints: 60, fraction: 0 }],
  [31, { nextStage: 2, remainingPoints: 59, fraction: 1 / 60 }],
  [135, { nextStage: 3, remainingPoints: 45, fraction: 0.5 }],
  [299, { nextStage: 4, remainingPoints: 1, fraction: 119 / 120 }],
  [300, null],
  [301, null],
])('the goal at %i points is %o', (points, expectedGoal) => {
  expect(getStageGoal(points)).toEqual(expectedGoal);
});
