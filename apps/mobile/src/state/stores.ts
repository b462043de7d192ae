import type { KeyValueStorage } from '../platform/storage/key-value-storage';
import { createAllowanceStore, type AllowanceStore } from './allowance/allowance.store';
import { createBookmarksStore, type BookmarksStore } from './bookmarks/bookmarks.store';
import { createCatalog, type Catalog } from './content/catalog';
import { loadContent } from './content/content.repository';
import { createCorrectionsStore, type CorrectionsStore } from './corrections/corrections.store';
import { createEntitlementStore, type EntitlementStore } from './entitlement/entitlement.store';
import { createProgressStore, type ProgressStore } from './progress/progress.store';
import {
  createCurrentSessionStore,
  type CurrentSessionStore,
} from './sessions/current-session.store';
import { createHistoryStore, type HistoryStore } from './sessions/history.store';
import { createSettingsStore, type SettingsStore } from './settings/settings.store';

export interface Stores {
  allowance: AllowanceStore;
  bookmarks: BookmarksStore;
  catalog: Catalog;
  corrections: CorrectionsStore;
  currentSession: CurrentSessionStore;
  entitlement: EntitlementStore;
  history: HistoryStore;
  progress: ProgressStore;
  settings: SettingsStore;
}

export function createStores(storage: KeyValueStorage): Stores {
  return {
    allowance: createAllowanceStore(storage),
    bookmarks: createBookmarksStore(storage),
    catalog: createCatalog(loadContent(storage)),
    corrections: createCorrectionsStore(storage),
    currentSession: createCurrentSessionStore(storage),
    entitlement: createEntitlementStore(storage),
    history: createHistoryStore(storage),
    progress: createProgressStore(storage),
    settings: createSettingsStore(storage),
  };
}
