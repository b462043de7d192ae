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
import {
  compareEntries,
  countEntry,
  EMPTY_SUMMARY,
  insertEntry,
  replaceGroup,
} from './summary.rules';

const KEY_PREFIX = 'corrections/';
const CARD_KEY_PREFIX = `${KEY_PREFIX}card/`;
const INDEX_KEY_PREFIX = `${KEY_PREFIX}index/`;
const CARD_FORMAT = { version: 1, schema: cardSchema };
/** Entries are validated when written. Validating each read would slow a list by its length. */
const INDEX_FORMAT = { version: 1, schema: z.custom<CardEntry[]>(Array.isArray) };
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
  let cachedSummary: Summary | null = null;

  function writeSummary(summary: Summary): void {
    summaryRecord.write(summary);
    cachedSummary = summary;
  }

  function removeSummary(): void {
    cachedSummary = null;
    summaryRecord.remove();
  }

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
    return cards.map((card) => cardEntrySchema.parse(card)).sort(compareEntries);
  }

  function rebuildSummary(): Summary {
    const allEntries = scanEntries(CARD_KEY_PREFIX);
    let summary = EMPTY_SUMMARY;
    removeRecords(storage, INDEX_KEY_PREFIX);
    for (const subSceneId of new Set(allEntries.map((entry) => entry.subSceneId))) {
      const entries = allEntries.filter((entry) => entry.subSceneId === subSceneId);
      openIndex(subSceneId).write(entries);
      summary = replaceGroup(summary, subSceneId, entries);
      for (const entry of entries) summary = countEntry(summary, entry, 1);
    }
    writeSummary(summary);
    return summary;
  }

  function readSummary(): Summary {
    cachedSummary ??= summaryRecord.read() ?? rebuildSummary();
    return cachedSummary;
  }

  function readIndex(subSceneId: string): CardEntry[] {
    return openIndex(subSceneId).read() ?? scanEntries(`${CARD_KEY_PREFIX}${subSceneId}/`);
  }

  return {
    readSummary,
    readIndex,
    readCard: (key) => openCard(key).read(),
    writeCard(key, card) {
      let summary = readSummary();
      let entries = readIndex(key.subSceneId);
      const previousEntry = entries.find(({ id }) => id === key.id);
      if (previousEntry !== undefined) {
        entries = entries.filter((entry) => entry !== previousEntry);
        summary = countEntry(summary, previousEntry, -1);
      }
      if (card !== null) {
        entries = insertEntry(entries, cardEntrySchema.parse(card));
        summary = countEntry(summary, card, 1);
      }

      // MMKV has no transactions. An interrupted write leaves no summary, which forces a rebuild.
      removeSummary();
      if (card === null) openCard(key).remove();
      else openCard(key).write(card);
      openIndex(key.subSceneId).write(entries);
      writeSummary(replaceGroup(summary, key.subSceneId, entries));
    },
    clear() {
      removeSummary();
      removeRecords(storage, KEY_PREFIX);
    },
  };
}
