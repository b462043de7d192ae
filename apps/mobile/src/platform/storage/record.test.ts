import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { openRecord, removeRecords } from './record';

const FORMAT = { version: 1, schema: z.object({ count: z.int() }) };

function createStorage(entries: Record<string, string> = {}) {
  const valueByKey = new Map(Object.entries(entries));
  return {
    getString: (key) => valueByKey.get(key),
    set: (key, value) => valueByKey.set(key, value),
    remove: (key) => valueByKey.delete(key),
    getAllKeys: () => [...valueByKey.keys()],
  };
}

test('reads what was written', () => {
  const record = openRecord(createStorage(), 'counter', FORMAT);

  record.write({ count: 2 });

  expect(record.read()).toEqual({ count: 2 });
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a schema violation', '{"version":1,"data":{"count":"2"}}'],
  ['an unknown version', '{"version":2,"data":{"count":2}}'],
])('a record with %s', (_description, json) => {
  test('reads as absent', () => {
    expect(openRecord(createStorage({ counter: json }), 'counter', FORMAT).read()).toBeNull();
  });

  test('is quarantined beside earlier copies', () => {
    const storage = createStorage({ counter: json, 'quarantine/counter/0': 'earlier' });

    openRecord(storage, 'counter', FORMAT).read();

    expect(storage.getString('quarantine/counter/0')).toBe('earlier');
    expect(storage.getString('quarantine/counter/1')).toBe(json);
  });
});

test('removeRecords removes the matching records and their quarantined copies', () => {
  const storage = createStorage({ 'a/1': '', 'quarantine/a/2/0': '', 'b/1': '' });

  removeRecords(storage, 'a/');

  expect(storage.getAllKeys()).toEqual(['b/1']);
});
