import type { Level } from '@tabimikan/core';
import { useToast } from '@tabimikan/ui';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useClockValue } from '../../platform/services.context';
import { getLocalDate } from '../../state/allowance/allowance.rules';
import type { CardEntry, ReviewCard } from '../../state/corrections/card.schema';
import { useRuntime } from '../../state/runtime.context';
import { CORRECTIONS_STRINGS } from './corrections.strings';

/** Groups are read until the list has this many more cards. */
const PAGE_SIZE = 20;

interface CardSection {
  key: string;
  title: string;
  level: Level | null;
  data: CardEntry[];
}

interface Corrections {
  sections: CardSection[];
  today: string;
  loadNextPage(): void;
  removeCard(card: ReviewCard): void;
}

export function useCorrections(): Corrections {
  const { catalog, corrections } = useRuntime();
  const { showToast, hideToast } = useToast();
  const today = useClockValue(getLocalDate);
  const { groups } = useStore(corrections);
  const [minCardCount, setMinCardCount] = useState(PAGE_SIZE);

  // An undo that outlived this screen could restore a card after a progress reset.
  useEffect(() => hideToast, [hideToast]);

  const { sections, cardCount } = useMemo(() => {
    const page: { sections: CardSection[]; cardCount: number } = { sections: [], cardCount: 0 };
    for (const { subSceneId, titleZh } of groups) {
      if (page.cardCount >= minCardCount) break;
      const level = catalog.findSubSceneLevel(subSceneId);
      const data = corrections.listEntries(subSceneId);
      page.sections.push({ key: subSceneId, title: titleZh, level, data });
      page.cardCount += data.length;
    }
    return page;
  }, [catalog, corrections, groups, minCardCount]);

  return {
    sections,
    today,
    loadNextPage: () => setMinCardCount(cardCount + PAGE_SIZE),
    removeCard(card) {
      corrections.removeCard(card);
      showToast({
        message: CORRECTIONS_STRINGS.removed,
        action: { label: CORRECTIONS_STRINGS.undo, onPress: () => corrections.saveCard(card) },
      });
    },
  };
}
