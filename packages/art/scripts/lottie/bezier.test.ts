import { expect, it } from 'vitest';
import { convertToBeziers } from './bezier';

it('converts a quadratic curve to cubic tangents', () => {
  const [bezier] = convertToBeziers('M0 0Q3 6 9 0');
  expect(bezier?.o[0]).toEqual([2, 4]);
  expect(bezier?.i[1]).toEqual([-4, 4]);
});

it('returns one path for each subpath, closed only by Z', () => {
  const beziers = convertToBeziers('M0 0H4V4ZM8 8l1 1');
  expect(beziers.map(({ c, v }) => [c, v.length])).toEqual([
    [true, 3],
    [false, 2],
  ]);
});
