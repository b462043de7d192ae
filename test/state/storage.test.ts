import { CONTENT_VERSION } from '@tabimikan/content';
import {
  buildActiveSession,
  buildEndedSession,
  CHECKOUT_ID,
  CHECKOUT_TURNS,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { describe, expect, test } from 'vitest';
import { readHistory } from '../support/runtime-actions';
import { createTestDevice } from '../support/test-device';

function createUsedDevice() {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  runtime.progress.recordPreview(CHECKOUT_ID);
  runtime.settings.changeSettings({ showRomaji: true });
  ['first', 'second'].forEach((id) => runtime.history.appendSession(buildEndedSession({ id })));
  return device;
}

function truncateValue({ services: { storage } }, key: string) {
  storage.set(key, storage.getString(key).slice(0, 20));
}

describe('a truncated value', () => {
  test.each(createUsedDevice().services.storage.getAllKeys())('in %s keeps the points', (key) => {
    const device = createUsedDevice();

    truncateValue(device, key);

    expect(device.launchRuntime().progress.getState().points).toBe(5);
  });

  test('in one session keeps the other sessions', () => {
    const device = createUsedDevice();

    truncateValue(device, 'history/session/0');

    expect(readHistory(device.launchRuntime())).toMatchObject([{ id: 'second' }]);
  });

  test('in the session count keeps every session', () => {
    const device = createUsedDevice();

    truncateValue(device, 'history');

    expect(readHistory(device.launchRuntime())).toHaveLength(2);
  });
});

describe('content', () => {
  test('is stored on the first launch', () => {
    const { services } = createUsedDevice();

    expect(JSON.parse(services.storage.getString('content')).data.version).toBe(CONTENT_VERSION);
  });

  test('of another version is replaced, and progress is kept', () => {
    const device = createUsedDevice();
    const record = JSON.parse(device.services.storage.getString('content'));
    const data = { ...record.data, version: 'earlier', subScenes: [] };
    device.services.storage.set('content', JSON.stringify({ ...record, data }));

    const { catalog, progress } = device.launchRuntime();

    expect(catalog.subScenes).toHaveLength(60);
    expect(progress.getState().progressBySubSceneId[CHECKOUT_ID].previewed).toBe(true);
  });

  test("that drops the active session's sub-scene ends the session with its points", () => {
    const device = createTestDevice();
    const session = buildActiveSession({ subSceneId: 'removed', turns: CHECKOUT_TURNS });
    device.launchRuntime().currentSession.saveSession(session);

    const runtime = device.launchRuntime();

    expect(runtime.currentSession.getActiveSession()).toBeNull();
    expect(runtime.progress.getState().points).toBe(19);
  });
});
