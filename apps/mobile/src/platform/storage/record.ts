import { z } from 'zod';
import type { KeyValueStorage } from './key-value-storage';

const QUARANTINE_PREFIX = 'quarantine/';

export interface RecordFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredRecord<Value> {
  /** Returns null when the record is absent or unreadable. An unreadable one is quarantined. */
  read(): Value | null;
  write(value: Value): void;
  remove(): void;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

function parseRecord<Value>(json: string, format: RecordFormat<Value>): Value | null {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json));
    return envelope.version === format.version ? format.schema.parse(envelope.data) : null;
  } catch {
    return null;
  }
}

function quarantineRecord(storage: KeyValueStorage, key: string, json: string): void {
  let copyIndex = 0;
  while (storage.getString(`${QUARANTINE_PREFIX}${key}/${copyIndex}`) !== undefined) copyIndex += 1;
  storage.set(`${QUARANTINE_PREFIX}${key}/${copyIndex}`, json);
  storage.remove(key);
}

export function openRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Value>,
): StoredRecord<Value> {
  return {
    read() {
      const json = storage.getString(key);
      if (json === undefined) return null;
      const value = parseRecord(json, format);
      if (value === null) quarantineRecord(storage, key, json);
      return value;
    },
    write: (value) => storage.set(key, JSON.stringify({ version: format.version, data: value })),
    remove: () => storage.remove(key),
  };
}

/** Removes every record whose key starts with `keyPrefix`, quarantined copies included. */
export function removeRecords(storage: KeyValueStorage, keyPrefix: string): void {
  storage
    .getAllKeys()
    .filter((key) => key.startsWith(keyPrefix) || key.startsWith(QUARANTINE_PREFIX + keyPrefix))
    .forEach((key) => storage.remove(key));
}
