import { useState } from 'react';
import { useServices } from '../../platform/services.context';
import { getLocalDate } from '../../state/allowance/allowance.rules';
import type { ReviewCard } from '../../state/corrections/card.schema';
import { scheduleCard, type ReviewGrade } from '../../state/corrections/schedule.rules';
import { useRuntime } from '../../state/runtime.context';
import { REVIEW_STRINGS } from './corrections.strings';

const ROUND_SIZE = 10;

interface Review {
  /** Null when the round is over. */
  card: ReviewCard | null;
  cardCount: number;
  /** One for each card of the round so far. */
  grades: ReviewGrade[];
  /** When `card` would be due after `grade`, as text. */
  formatInterval(card: ReviewCard, grade: ReviewGrade): string;
  gradeCard(card: ReviewCard, grade: ReviewGrade): void;
  startNextRound(): void;
}

/** Each grade is saved at once, so leaving in the middle of a round loses nothing. */
export function useReview(): Review {
  const { clock } = useServices();
  const { corrections } = useRuntime();

  function createRound(): { cards: ReviewCard[]; grades: ReviewGrade[] } {
    return { cards: corrections.listDueCards(getLocalDate(clock.now()), ROUND_SIZE), grades: [] };
  }

  const [{ cards, grades }, setRound] = useState(createRound);

  return {
    card: cards[grades.length] ?? null,
    cardCount: cards.length,
    grades,
    formatInterval(card, grade) {
      const now = clock.now();
      return REVIEW_STRINGS.formatDueDate(
        scheduleCard(card, grade, now).dueDate,
        getLocalDate(now),
      );
    },
    gradeCard(card, grade) {
      corrections.saveCard(scheduleCard(card, grade, clock.now()));
      setRound({ cards, grades: [...grades, grade] });
    },
    startNextRound: () => setRound(createRound()),
  };
}
