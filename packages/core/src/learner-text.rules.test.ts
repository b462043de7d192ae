import { describe, expect, it } from 'vitest';
import cases from '../test/japanese-text-cases.json';
import {
  getLearnerTextLength,
  isValidLearnerText,
  normalizeLearnerText,
} from './learner-text.rules';

describe('learner text length', () => {
  it.each(cases.length)('counts $description', ({ input, expectedLength, expectedValid }) => {
    expect(getLearnerTextLength(input)).toBe(expectedLength);
    expect(isValidLearnerText(input)).toBe(expectedValid);
  });

  it.each([
    ['あ', 199, true],
    ['あ', 200, true],
    ['あ', 201, false],
    ['𠮷', 200, true],
    ['𠮷', 201, false],
  ])('%s repeated %i times is valid: %s', (character, count, expected) => {
    expect(getLearnerTextLength(character.repeat(count))).toBe(count);
    expect(isValidLearnerText(character.repeat(count))).toBe(expected);
  });
});

describe('normalizeLearnerText', () => {
  it('composes dakuten, drops zero-width characters and keeps the width', () => {
    expect(normalizeLearnerText('\uFEFF か\u3099\u200Bｶ５ ')).toBe('がｶ５');
  });
});
