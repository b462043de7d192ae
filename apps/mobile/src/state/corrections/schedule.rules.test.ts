import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { expect, test } from 'vitest';
import { cardSchema, type ReviewCard } from './card.schema';
import { REVIEW_GRADES, scheduleCard, type ReviewGrade } from './schedule.rules';

const NOW = new Date(2027, 2, 10, 12);
const NEW_CARD: ReviewCard = {
  id: 'wai',
  subSceneId: 'checkout',
  titleZh: '结账',
  addedAt: NOW.toISOString(),
  dueDate: '2027-03-10',
  schedule: null,
  content: {
    kind: 'hint',
    taskPromptZh: null,
    hint: { ja: 'はい。', kana: 'はい。', zh: '要。' },
  },
};

/** Reviews a new card on each due date, and returns the intervals in days. */
function listIntervals(grades: ReviewGrade[]) {
  let card = NEW_CARD;
  return grades.map((grade) => {
    const reviewedAt = parseISO(`${card.dueDate}T12:00`);
    card = cardSchema.parse(scheduleCard(card, grade, reviewedAt));
    return differenceInCalendarDays(parseISO(card.dueDate), reviewedAt);
  });
}

test('schedules a new card later for each better grade', () => {
  expect(REVIEW_GRADES.map((grade) => scheduleCard(NEW_CARD, grade, NOW).dueDate)).toEqual([
    '2027-03-11',
    '2027-03-12',
    '2027-03-13',
  ]);
});

test('lengthens the interval after a success and shortens it after a lapse', () => {
  const [firstDays = 0, secondDays = 0, lapseDays = 0] = listIntervals(['good', 'good', 'again']);

  expect(secondDays).toBeGreaterThan(firstDays);
  expect(lapseDays).toBeLessThan(secondDays);
});

test('keeps a card storable and due tomorrow through repeated lapses', () => {
  expect(new Set(listIntervals(Array<ReviewGrade>(40).fill('again')))).toEqual(new Set([1]));
});

test('accepts a review after the clock was set back', () => {
  const card = scheduleCard(NEW_CARD, 'good', NOW);

  expect(scheduleCard(card, 'again', new Date(2026, 0, 1)).dueDate).toBe('2027-03-11');
});
