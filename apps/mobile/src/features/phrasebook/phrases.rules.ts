import type { JapaneseLine, Phrase, SubScene } from '@tabimikan/core';

/** A bookmark has no `speaker`. */
export type ListedPhrase = JapaneseLine & Partial<Pick<Phrase, 'speaker'>>;

export interface PhraseSection {
  title: string;
  data: readonly ListedPhrase[];
}

/** Keeps the first of the items that have the same Japanese text. */
export function removeDuplicates<Item extends Pick<Phrase, 'ja'>>(items: readonly Item[]): Item[] {
  const seenTexts = new Set<string>();
  return items.filter(({ ja }) => !seenTexts.has(ja) && seenTexts.add(ja));
}

export function isLearnerPhrase({ speaker }: Phrase): boolean {
  return speaker === 'learner';
}

/** The learner's phrases, then the other speaker's; within each, key phrases first. */
export function listPhrases({ keyPhrases, previewLines }: SubScene): Phrase[] {
  const phrases = [...keyPhrases, ...previewLines];
  return removeDuplicates([
    ...phrases.filter(isLearnerPhrase),
    ...phrases.filter((phrase) => !isLearnerPhrase(phrase)),
  ]);
}
