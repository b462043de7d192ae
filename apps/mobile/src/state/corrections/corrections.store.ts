import type { SubScene } from '@tabimikan/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import type { ClosedSession } from '../sessions/session.schema';
import { createSessionCards, mergeCards } from './card.rules';
import type { CardEntry, CardKey, ReviewCard, Summary } from './card.schema';
import { createCorrectionsRepository } from './corrections.repository';

/** The state is only the summary. Cards are read from storage on demand. */
export interface CorrectionsStore extends Omit<StoreApi<Summary>, 'setState'> {
  /** Adding the latest session again changes nothing. */
  addSession(session: ClosedSession, subScene: SubScene | null): void;
  /** Newest first. */
  listEntries(subSceneId: string): CardEntry[];
  /** Returns null for a damaged card, and drops it from the counts. */
  readCard(key: CardKey): ReviewCard | null;
  /** `today` is a local date. The most recently practised sub-scenes come first. */
  listDueCards(today: string, maxCount: number): ReviewCard[];
  saveCard(card: ReviewCard): void;
  removeCard(key: CardKey): void;
  reset(): void;
}

export function createCorrectionsStore(storage: KeyValueStorage): CorrectionsStore {
  const repository = createCorrectionsRepository(storage);
  const { setState, ...store } = createStore(repository.readSummary);

  function reloadSummary(): void {
    setState(repository.readSummary(), true);
  }

  function removeCard(key: CardKey): void {
    repository.writeCard(key, null);
    reloadSummary();
  }

  function readCard(key: CardKey): ReviewCard | null {
    const card = repository.readCard(key);
    // Deferred, because screens read cards while they render.
    if (card === null) queueMicrotask(() => removeCard(key));
    return card;
  }

  return {
    ...store,
    addSession(session, subScene) {
      for (const card of createSessionCards(session, subScene)) {
        repository.writeCard(card, mergeCards(repository.readCard(card), card));
      }
      reloadSummary();
    },
    listEntries: repository.readIndex,
    readCard,
    listDueCards(today, maxCount) {
      const cards: ReviewCard[] = [];
      for (const { subSceneId } of store.getState().groups) {
        for (const entry of repository.readIndex(subSceneId)) {
          const card = entry.dueDate <= today ? readCard(entry) : null;
          if (card !== null) cards.push(card);
          if (cards.length === maxCount) return cards;
        }
      }
      return cards;
    },
    saveCard(card) {
      repository.writeCard(card, card);
      reloadSummary();
    },
    removeCard,
    reset() {
      repository.clear();
      reloadSummary();
    },
  };
}
