import type { KeyValueStorage } from '@tabimikan/mobile/src/platform/storage/key-value-storage';
import { openRecord } from '@tabimikan/mobile/src/platform/storage/record';
import {
  createPersistedStore,
  type PersistedStore,
} from '@tabimikan/mobile/src/state/persisted-store';
import { z } from 'zod';

export const devSettingsSchema = z.object({
  connection: z.enum(['online', 'offline', 'server-unreachable']).default('online'),
  modelFault: z.enum(['none', 'timeout', 'malformed', 'refusal']).default('none'),
  storeMode: z.enum(['normal', 'unreachable', 'cancel', 'pending']).default('normal'),
  voice: z.enum(['available', 'missing']).default('available'),
  microphone: z.enum(['works', 'denied', 'unavailable', 'silence', 'interrupted']).default('works'),
  clockOffsetMs: z.number().default(0),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export interface DevSettingsStore extends PersistedStore<DevSettings> {
  changeSettings(changes: Partial<DevSettings>): void;
}

export function createDevSettingsStore(storage: KeyValueStorage): DevSettingsStore {
  const record = openRecord(storage, 'dev-settings', { version: 1, schema: devSettingsSchema });
  const store = createPersistedStore(record, devSettingsSchema.parse({}));
  return {
    ...store,
    changeSettings: (changes) => store.update((settings) => ({ ...settings, ...changes })),
  };
}
