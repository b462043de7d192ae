import type { CardEntry, Summary } from './card.schema';

export const EMPTY_SUMMARY: Summary = { groups: [], cardCountByDueDate: {} };

export interface CorrectionCounts {
  dueCount: number;
  totalCount: number;
  /** The earliest local date after today on which a card is due. */
  nextDueDate: string | null;
}

function sortNewestFirst<Item extends { addedAt: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));
}

/** Newest first. Ties are ordered by id, so that a review or an undo moves no card. */
export function sortEntries(entries: CardEntry[]): CardEntry[] {
  return sortNewestFirst([...entries].sort((a, b) => (a.id < b.id ? -1 : 1)));
}

/** Returns `summary` after one sub-scene's entries changed. `nextEntries` is newest first. */
export function replaceEntries(
  summary: Summary,
  subSceneId: string,
  previousEntries: CardEntry[],
  nextEntries: CardEntry[],
): Summary {
  const counts = { ...summary.cardCountByDueDate };
  for (const { dueDate } of previousEntries) counts[dueDate] = (counts[dueDate] ?? 0) - 1;
  for (const { dueDate } of nextEntries) counts[dueDate] = (counts[dueDate] ?? 0) + 1;

  const groups = summary.groups.filter((group) => group.subSceneId !== subSceneId);
  const [newestEntry] = nextEntries;
  if (newestEntry !== undefined) {
    groups.push({ subSceneId, titleZh: newestEntry.titleZh, addedAt: newestEntry.addedAt });
  }
  return {
    groups: sortNewestFirst(groups),
    cardCountByDueDate: Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0)),
  };
}

export function countCards(summary: Summary, today: string): CorrectionCounts {
  const counts: CorrectionCounts = { dueCount: 0, totalCount: 0, nextDueDate: null };
  for (const [dueDate, cardCount] of Object.entries(summary.cardCountByDueDate)) {
    counts.totalCount += cardCount;
    if (dueDate <= today) counts.dueCount += cardCount;
    else if (counts.nextDueDate === null || dueDate < counts.nextDueDate) {
      counts.nextDueDate = dueDate;
    }
  }
  return counts;
}
