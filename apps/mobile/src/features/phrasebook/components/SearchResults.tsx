import type { Phrase } from '@tabimikan/core';
import type { ReactElement } from 'react';
import { EmptyPage } from '../../../components/EmptyPage';
import { PHRASEBOOK_STRINGS as STRINGS } from '../phrasebook.strings';
import { PhraseList } from './PhraseList';

export function SearchResults({ phrases }: { phrases: readonly Phrase[] }): ReactElement {
  return phrases.length === 0 ? (
    <EmptyPage pose="reading" title={STRINGS.noResultsTitle} body={STRINGS.noResultsBody} />
  ) : (
    <PhraseList sections={[{ title: STRINGS.formatResultsTitle(phrases.length), data: phrases }]} />
  );
}
