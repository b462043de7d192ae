import { drawTravelTip } from '@tabimikan/mobile/src/features/preview/travel-tip.repository';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import { expect, test } from 'vitest';
import { createTestDevice } from '../support/test-device';
import storedRecords from './storage-v1.json';

// The fixture is what installed apps hold. Never edit it to pass a test: migrate the record.
const RECORDS: Record<string, { version: number; data: unknown }> = storedRecords;

function createDevice(records = RECORDS) {
  const device = createTestDevice();
  for (const [key, record] of Object.entries(records)) {
    device.services.storage.set(key, JSON.stringify(record));
  }
  return device;
}

/** Returns every value that the stores expose, under the key of its record. */
function readValuesByKey(runtime: Runtime) {
  const { corrections, currentSession, history } = runtime;
  const valuesByKey: Record<string, unknown> = {
    allowance: runtime.allowance.getState(),
    bookmarks: runtime.bookmarks.getState(),
    'corrections/summary': corrections.getState(),
    entitlement: runtime.entitlement.getState(),
    history: history.getState(),
    progress: runtime.progress.getState(),
    session: currentSession.getState(),
    'session/draft': currentSession.readDraft(),
    settings: runtime.settings.getState(),
  };
  for (let historyIndex = 0; historyIndex < history.getState().sessionCount; historyIndex += 1) {
    valuesByKey[`history/session/${historyIndex}`] = history.readSession(historyIndex);
  }
  for (const { subSceneId } of corrections.getState().groups) {
    const entries = corrections.listEntries(subSceneId);
    valuesByKey[`corrections/index/${subSceneId}`] = entries;
    for (const entry of entries) {
      valuesByKey[`corrections/card/${subSceneId}/${entry.id}`] = corrections.readCard(entry);
    }
  }
  return valuesByKey;
}

const {
  'last-travel-tip': travelTipRecord,
  'progress/backup': backupRecord,
  ...storeRecords
} = storedRecords;

test.each(Object.entries(storeRecords))('the version 1 record %s opens whole', (key, { data }) => {
  expect(readValuesByKey(createDevice().launchRuntime())).toMatchObject({ [key]: data });
});

test('opening a version 1 install quarantines nothing', () => {
  const device = createDevice();

  readValuesByKey(device.launchRuntime());

  const keys = device.services.storage.getAllKeys();
  expect(keys.filter((key) => key.startsWith('quarantine/'))).toEqual([]);
});

test('the version 1 progress backup opens whole', () => {
  const { progress } = createDevice({ 'progress/backup': backupRecord }).launchRuntime();

  expect(progress.getState()).toMatchObject(backupRecord.data);
});

test('the version 1 travel tip is not drawn again', () => {
  const { storage } = createDevice().services;
  const tips = [...Array(999).fill(travelTipRecord.data), '另一条提示'];

  expect(drawTravelTip(storage, tips)).toBe('另一条提示');
});

test('a version 1 pending reset is completed', () => {
  const device = createDevice({ ...RECORDS, 'pending-reset': { version: 1, data: true } });

  expect(device.launchRuntime().progress.getState().points).toBe(0);
});
