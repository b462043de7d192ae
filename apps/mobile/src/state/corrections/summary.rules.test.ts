import { expect, test } from 'vitest';
import type { CardEntry } from './card.schema';
import { countCards, countEntry, EMPTY_SUMMARY, insertEntry } from './summary.rules';

function buildEntry(overrides: Partial<CardEntry>): CardEntry {
  const addedAt = '2026-12-01T00:00:00.000Z';
  return {
    id: 'a',
    subSceneId: 'a',
    titleZh: '结账',
    addedAt,
    dueDate: '2026-12-01',
    ...overrides,
  };
}

const SUMMARY = ['2027-02-01', '2026-12-31', '2027-01-15', '2027-01-15'].reduce(
  (summary, dueDate) => countEntry(summary, buildEntry({ dueDate }), 1),
  EMPTY_SUMMARY,
);

test.each([
  ['2026-12-30', 0, '2026-12-31'],
  ['2026-12-31', 1, '2027-01-15'],
  ['2027-01-01', 1, '2027-01-15'],
  ['2027-01-31', 3, '2027-02-01'],
  ['2027-02-01', 4, null],
])('counts cards across months on %s', (today, dueCount, nextDueDate) => {
  expect(countCards(SUMMARY, today)).toEqual({ dueCount, nextDueDate, totalCount: 4 });
});

test('does not report the date of a removed card as the next due date', () => {
  const summary = countEntry(SUMMARY, buildEntry({ dueDate: '2027-02-01' }), -1);

  expect(countCards(summary, '2027-01-31')).toEqual({
    dueCount: 3,
    nextDueDate: null,
    totalCount: 3,
  });
});

test('inserts entries newest first, and ties by id', () => {
  const entries = [
    buildEntry({ id: 'c' }),
    buildEntry({ id: 'oldest', addedAt: '2026-11-01T00:00:00.000Z' }),
    buildEntry({ id: 'newest', addedAt: '2027-01-01T00:00:00.000Z' }),
    buildEntry({ id: 'b' }),
  ].reduce(insertEntry, []);

  expect(entries.map(({ id }) => id)).toEqual(['newest', 'b', 'c', 'oldest']);
});
