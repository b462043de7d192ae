import { describe, expect, it } from 'vitest';
import { getNextStage, getPracticePoints, getStage } from './points.rules';

describe('getStage', () => {
  it.each([
    [0, 0],
    [1, 0],
    [29, 0],
    [30, 1],
    [31, 1],
    [89, 1],
    [90, 2],
    [91, 2],
    [179, 2],
    [180, 3],
    [181, 3],
    [299, 3],
    [300, 4],
    [301, 4],
    [100_000, 4],
  ])('%i points is stage %i', (points, expected) => {
    expect(getStage(points)).toBe(expected);
  });
});

describe('getNextStage', () => {
  it.each([
    [0, 1],
    [3, 4],
    [4, null],
  ] as const)('stage %i is followed by %s', (stage, expected) => {
    expect(getNextStage(stage)).toBe(expected);
  });
});

describe('getPracticePoints', () => {
  it.each([
    [0, 10],
    [9, 10],
    [10, 11],
    [11, 11],
    [50, 15],
    [91, 19],
    [99, 19],
    [100, 20],
  ])('a score of %i earns %i points', (score, expected) => {
    expect(getPracticePoints(score)).toBe(expected);
  });

  it('grants nothing for a session with no learner turn', () => {
    expect(getPracticePoints(null)).toBe(0);
  });
});
