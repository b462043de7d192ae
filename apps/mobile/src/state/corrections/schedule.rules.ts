import { max } from 'date-fns/max';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { getLocalDate } from '../allowance/allowance.rules';
import type { ReviewCard } from './card.schema';

export const REVIEW_GRADES = ['again', 'hard', 'good'] as const;

export type ReviewGrade = (typeof REVIEW_GRADES)[number];

const RATING_BY_GRADE = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good } as const;
const MAX_INTERVAL_DAYS = 180;

/** With no short-term steps every interval is whole days, so cards can be counted by date. */
const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAYS });

export function scheduleCard(card: ReviewCard, grade: ReviewGrade, now: Date): ReviewCard {
  // ts-fsrs throws on a review before `last_review`, which setting the clock back would cause.
  const reviewedAt = max([now, card.schedule?.last_review ?? now]);
  const schedule = scheduler.next(
    card.schedule ?? createEmptyCard(reviewedAt),
    reviewedAt,
    RATING_BY_GRADE[grade],
  ).card;
  return {
    ...card,
    dueDate: getLocalDate(schedule.due),
    schedule: {
      ...schedule,
      due: schedule.due.toISOString(),
      last_review: reviewedAt.toISOString(),
    },
  };
}
