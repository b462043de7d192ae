import { expect, test } from 'vitest';
import { getPlanNote } from './plan.rules';

test.each([
  { price: 168, currency: 'CNY', expected: '约 ¥14 / 月' },
  { price: 198, currency: 'CNY', expected: '约 ¥16.50 / 月' },
  { price: 29.99, currency: 'USD', expected: '约 US$2.50 / 月' },
  { price: 3800, currency: 'JPY', expected: '约 JP¥317 / 月' },
  { price: null, currency: 'CNY', expected: '适合常去日本的你' },
])('the note of a yearly plan at $price $currency is $expected', ({ expected, ...amount }) => {
  expect(getPlanNote({ productId: 'unlimited.yearly', displayPrice: '', ...amount })).toBe(
    expected,
  );
});
