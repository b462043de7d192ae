import { japaneseLineSchema, type JapaneseLine } from '@tabimikan/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';

/** Whole lines, newest first, so that a bookmark outlives a content update. */
const bookmarksSchema = z.object({ lines: z.array(japaneseLineSchema) });

export interface BookmarksStore extends PersistedStore<z.infer<typeof bookmarksSchema>> {
  toggleBookmark(line: JapaneseLine): void;
}

export function createBookmarksStore(storage: KeyValueStorage): BookmarksStore {
  const record = openRecord(storage, 'bookmarks', { version: 1, schema: bookmarksSchema });
  const store = createPersistedStore(record, { lines: [] });
  return {
    ...store,
    toggleBookmark: ({ ja, kana, zh }) =>
      store.update(({ lines }) => {
        const otherLines = lines.filter((line) => line.ja !== ja);
        return {
          lines: otherLines.length < lines.length ? otherLines : [{ ja, kana, zh }, ...lines],
        };
      }),
  };
}
