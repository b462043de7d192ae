import type { Level } from '@tabimikan/core';
import { useEffect, useState } from 'react';
import { useClockValue } from '../../platform/services.context';
import { getLocalDate } from '../../state/allowance/allowance.rules';
import { useRuntime } from '../../state/runtime.context';
import { readPage, type HistoryEntry } from './history.rules';
import { HISTORY_STRINGS } from './history.strings';

interface HistoryItem extends HistoryEntry {
  level: Level | null;
  /** Set on the first session of each day. */
  dateHeading: string | null;
}

export function useHistory(): { items: HistoryItem[]; loadNextPage(): void } {
  const { catalog, history } = useRuntime();
  const today = useClockValue(getLocalDate);
  const [entries, setEntries] = useState(() =>
    readPage(history.readSession, history.getState().sessionCount),
  );

  useEffect(
    () =>
      history.subscribe(({ sessionCount }) =>
        setEntries(readPage(history.readSession, sessionCount)),
      ),
    [history],
  );

  const dates = entries.map(({ session }) => HISTORY_STRINGS.formatDate(session.endedAt, today));
  return {
    items: entries.map((entry, index) => ({
      ...entry,
      level: catalog.findSubSceneLevel(entry.session.subSceneId),
      dateHeading: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    })),
    loadNextPage() {
      const page = readPage(history.readSession, entries.at(-1)?.historyIndex ?? 0);
      if (page.length > 0) setEntries([...entries, ...page]);
    },
  };
}
