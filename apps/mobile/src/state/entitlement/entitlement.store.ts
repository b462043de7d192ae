import { entitlementSchema, type Entitlement } from '@tabimikan/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';
import { createPersistedStore, type PersistedStore } from '../persisted-store';

const stateSchema = z.object({ entitlement: entitlementSchema.nullable() });

export interface EntitlementStore extends PersistedStore<z.infer<typeof stateSchema>> {
  saveEntitlement(entitlement: Entitlement): void;
}

export function createEntitlementStore(storage: KeyValueStorage): EntitlementStore {
  const record = openRecord(storage, 'entitlement', { version: 1, schema: stateSchema });
  const store = createPersistedStore(record, { entitlement: null });
  return { ...store, saveEntitlement: (entitlement) => store.update(() => ({ entitlement })) };
}
