import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord, removeRecords, type StoredRecord } from '../../platform/storage/record';
import {
  cardEntrySchema,
  cardSchema,
  summarySchema,
  type CardEntry,
  type CardKey,
  type ReviewCard,
  type Summary,
} from './card.schema';
import { EMPTY_SUMMARY, replaceEntries, sortEntries } from './summary.rules';

const KEY_PREFIX = 'corrections/';
const CARD_KEY_PREFIX = `${KEY_PREFIX}card/`;
const INDEX_KEY_PREFIX = `${KEY_PREFIX}index/`;
const CARD_FORMAT = { version: 1, schema: cardSchema };
const INDEX_FORMAT = { version: 1, schema: z.array(cardEntrySchema) };
const SUMMARY_FORMAT = { version: 1, schema: summarySchema };

/**
 * Stores one record for each card, one index for each sub-scene, and one summary. The indexes and
 * the summary are rebuilt from the cards when unreadable, so a damaged value loses at most a card.
 */
export interface CorrectionsRepository {
  readSummary(): Summary;
  /** Newest first. */
  readIndex(subSceneId: string): CardEntry[];
  readCard(key: CardKey): ReviewCard | null;
  /** A null `card` removes the card at `key`. */
  writeCard(key: CardKey, card: ReviewCard | null): void;
  clear(): void;
}

export function createCorrectionsRepository(storage: KeyValueStorage): CorrectionsRepository {
  const summaryRecord = openRecord(storage, `${KEY_PREFIX}summary`, SUMMARY_FORMAT);

  function openCard({ subSceneId, id }: CardKey): StoredRecord<ReviewCard> {
    return openRecord(storage, `${CARD_KEY_PREFIX}${subSceneId}/${id}`, CARD_FORMAT);
  }

  function openIndex(subSceneId: string): StoredRecord<CardEntry[]> {
    return openRecord(storage, `${INDEX_KEY_PREFIX}${subSceneId}`, INDEX_FORMAT);
  }

  function scanEntries(keyPrefix: string): CardEntry[] {
    const cards = storage
      .getAllKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .flatMap((key) => openRecord(storage, key, CARD_FORMAT).read() ?? []);
    return sortEntries(cards.map((card) => cardEntrySchema.parse(card)));
  }

  function rebuildSummary(): Summary {
    const allEntries = scanEntries(CARD_KEY_PREFIX);
    let summary = EMPTY_SUMMARY;
    removeRecords(storage, INDEX_KEY_PREFIX);
    for (const subSceneId of new Set(allEntries.map((entry) => entry.subSceneId))) {
      const entries = allEntries.filter((entry) => entry.subSceneId === subSceneId);
      openIndex(subSceneId).write(entries);
      summary = replaceEntries(summary, subSceneId, [], entries);
    }
    summaryRecord.write(summary);
    return summary;
  }

  function readSummary(): Summary {
    return summaryRecord.read() ?? rebuildSummary();
  }

  function readIndex(subSceneId: string): CardEntry[] {
    return openIndex(subSceneId).read() ?? scanEntries(`${CARD_KEY_PREFIX}${subSceneId}/`);
  }

  return {
    readSummary,
    readIndex,
    readCard: (key) => openCard(key).read(),
    writeCard(key, card) {
      const summary = readSummary();
      const previousEntries = readIndex(key.subSceneId);
      const otherEntries = previousEntries.filter(({ id }) => id !== key.id);
      const nextEntries =
        card === null ? otherEntries : sortEntries([...otherEntries, cardEntrySchema.parse(card)]);

      // MMKV has no transactions. An interrupted write leaves no summary, which forces a rebuild.
      summaryRecord.remove();
      if (card === null) openCard(key).remove();
      else openCard(key).write(card);
      openIndex(key.subSceneId).write(nextEntries);
      summaryRecord.write(replaceEntries(summary, key.subSceneId, previousEntries, nextEntries));
    },
    clear() {
      summaryRecord.remove();
      removeRecords(storage, KEY_PREFIX);
    },
  };
}
