import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';

const settingsSchema = z.object({
  showRomaji: z.boolean(),
  shouldReadRepliesAloud: z.boolean(),
  isListeningMode: z.boolean(),
  hasSeenTypingTip: z.boolean(),
  /** The AI provider that the learner agreed to. A different provider needs consent again. */
  consentedProviderName: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends PersistedStore<Settings> {
  changeSettings(changes: Partial<Settings>): void;
}

const DEFAULT_SETTINGS: Settings = {
  showRomaji: false,
  shouldReadRepliesAloud: true,
  isListeningMode: false,
  hasSeenTypingTip: false,
  consentedProviderName: null,
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const record = openRecord(storage, 'settings', { version: 1, schema: settingsSchema });
  const store = createPersistedStore(record, DEFAULT_SETTINGS);
  return {
    ...store,
    changeSettings: (changes) => store.update((settings) => ({ ...settings, ...changes })),
  };
}
