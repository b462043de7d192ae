import type { CardEntry, Summary } from './card.schema';

export const EMPTY_SUMMARY: Summary = { groups: [], totalCount: 0, dueCountsByMonth: {} };

export interface CorrectionCounts {
  dueCount: number;
  totalCount: number;
  /** The earliest local date after today on which a card is due. */
  nextDueDate: string | null;
}

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Newest first. Ties are ordered by id, so that a review or an undo moves no card. */
export function compareEntries(a: CardEntry, b: CardEntry): number {
  if (a.addedAt !== b.addedAt) return a.addedAt > b.addedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** Inserts `item` before the first of `items` that follows it, or else at the end. */
function insertSorted<Item>(items: Item[], item: Item, isAfter: (other: Item) => boolean): Item[] {
  const index = items.findIndex(isAfter);
  return index === -1 ? [...items, item] : items.slice(0, index).concat(item, items.slice(index));
}

export function insertEntry(entries: CardEntry[], entry: CardEntry): CardEntry[] {
  return insertSorted(entries, entry, (other) => compareEntries(entry, other) < 0);
}

/** Returns `summary` after one sub-scene's entries changed. `entries` is newest first. */
export function replaceGroup(summary: Summary, subSceneId: string, entries: CardEntry[]): Summary {
  const groups = summary.groups.filter((group) => group.subSceneId !== subSceneId);
  const [newestEntry] = entries;
  if (newestEntry === undefined) return { ...summary, groups };
  const { titleZh, addedAt } = newestEntry;
  const group = { subSceneId, titleZh, addedAt };
  return { ...summary, groups: insertSorted(groups, group, (other) => other.addedAt < addedAt) };
}

/** Adds `entry` to the counts, or with a `change` of -1 removes it. */
export function countEntry(summary: Summary, { dueDate }: CardEntry, change: 1 | -1): Summary {
  const month = getMonth(dueDate);
  const { [dueDate]: previousCount = 0, ...otherCounts } = summary.dueCountsByMonth[month] ?? {};
  const count = previousCount + change;
  return {
    ...summary,
    totalCount: summary.totalCount + change,
    dueCountsByMonth: {
      ...summary.dueCountsByMonth,
      [month]: count > 0 ? { ...otherCounts, [dueDate]: count } : otherCounts,
    },
  };
}

export function countCards(summary: Summary, today: string): CorrectionCounts {
  const { totalCount, dueCountsByMonth } = summary;
  const currentMonth = getMonth(today);
  const counts: CorrectionCounts = { dueCount: totalCount, totalCount, nextDueDate: null };
  for (const month of Object.keys(dueCountsByMonth).filter((key) => key >= currentMonth)) {
    for (const [dueDate, cardCount] of Object.entries(dueCountsByMonth[month] ?? {})) {
      if (dueDate <= today) continue;
      counts.dueCount -= cardCount;
      if (counts.nextDueDate === null || dueDate < counts.nextDueDate) counts.nextDueDate = dueDate;
    }
  }
  return counts;
}
