import type { Phrase } from '@tabimikan/core';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../state/runtime.context';
import { PHRASEBOOK_STRINGS } from './phrasebook.strings';
import { buildSearchIndex } from './search-index';
import { searchPhrases } from './search.rules';

const ANNOUNCEMENT_DELAY_MS = 800;

type PhraseSearch =
  { kind: 'idle' } | { kind: 'indexing' } | { kind: 'results'; query: string; phrases: Phrase[] };

/** The first use starts to build the index, which is then kept until the app exits. */
export function usePhraseSearch(text: string): PhraseSearch {
  const { catalog } = useRuntime();
  const query = useDeferredValue(text.trim());
  const { data: entries } = useQuery({
    queryKey: ['phrase-search-index'],
    queryFn: () => buildSearchIndex(catalog.subScenes),
    staleTime: Infinity,
  });

  const search = useMemo((): PhraseSearch => {
    if (query === '') return { kind: 'idle' };
    if (entries === undefined) return { kind: 'indexing' };
    return { kind: 'results', query, phrases: searchPhrases(entries, query) };
  }, [entries, query]);

  useEffect(() => {
    if (search.kind !== 'results') return;
    const message = PHRASEBOOK_STRINGS.formatResultsTitle(search.phrases.length);
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [search]);

  return search;
}
