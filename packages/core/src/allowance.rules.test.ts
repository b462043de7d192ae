import { describe, expect, it } from 'vitest';
import { getRemainingSessionCount } from './allowance.rules';

describe('getRemainingSessionCount', () => {
  it.each([
    [0, 3],
    [2, 1],
    [3, 0],
    [4, 0],
  ])('%i counted sessions leave %i', (countedSessionCount, expected) => {
    expect(getRemainingSessionCount(countedSessionCount)).toBe(expected);
  });
});
