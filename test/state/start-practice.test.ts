import { CHECKOUT_ID, seedPractice } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { CALL_TIMEOUT_MS } from '@tabimikan/mobile/src/platform/backend/backend.client';
import { deleteAccount } from '@tabimikan/mobile/src/state/account/account.service';
import { expect, test, vi } from 'vitest';
import { countFreeSessions, sendHint, startCheckout } from '../support/runtime-actions';
import { createTestDevice, waitForever } from '../support/test-device';
import { runToCompletion } from './fake-timers';

function launchApp() {
  const device = createTestDevice();
  return { device, runtime: device.launchRuntime() };
}

async function startSessions(runtime, count: number) {
  const kinds = [];
  for (let index = 0; index < count; index += 1) {
    kinds.push((await runToCompletion(startCheckout(runtime))).kind);
  }
  return kinds;
}

async function buySubscription(device, runtime) {
  const outcome = await runToCompletion(device.services.billing.buy('unlimited.monthly'));
  runtime.entitlement.saveEntitlement(outcome.entitlement);
}

test('the fourth start of a day is locked', async () => {
  const { runtime } = launchApp();

  expect(await startSessions(runtime, 4)).toEqual(['started', 'started', 'started', 'locked']);
});

test('a start whose response is lost costs no session', async () => {
  const { device, runtime } = launchApp();
  device.conditions.connection = 'response-lost';
  await startSessions(runtime, 2);
  device.conditions.connection = 'online';

  expect(await startSessions(runtime, 3)).toEqual(['started', 'started', 'started']);
});

test('a stalled sign-in fails at the deadline and costs no session', async () => {
  const { device, runtime } = launchApp();
  device.conditions.connection = 'sign-in-stalled';
  const handleOutcome = vi.fn();

  void startCheckout(runtime).then(handleOutcome);
  await vi.advanceTimersByTimeAsync(CALL_TIMEOUT_MS - 1);
  expect(handleOutcome).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);

  expect(handleOutcome).toHaveBeenCalledWith({ kind: 'failed', reason: 'sign-in-failed' });
  expect(countFreeSessions(device, runtime)).toBe(3);
});

test('a failed start keeps the active session', async () => {
  const { device, runtime } = launchApp();
  await startSessions(runtime, 1);
  const activeSession = runtime.currentSession.getActiveSession();
  device.conditions.connection = 'server-unreachable';

  await startSessions(runtime, 1);

  expect(runtime.currentSession.getActiveSession()).toEqual(activeSession);
});

test('no date grants its sessions twice when the clock crosses midnight and back', async () => {
  const { device, runtime } = launchApp();
  device.clock.setTime(new Date(2027, 2, 10, 23, 30));
  await startSessions(runtime, 3);
  device.clock.setTime(new Date(2027, 2, 11, 0, 30));
  await startSessions(runtime, 1);

  device.clock.setTime(new Date(2027, 2, 10, 23, 40));
  expect(countFreeSessions(device, runtime)).toBe(0);
  device.clock.setTime(new Date(2027, 2, 11, 0, 10));
  expect(countFreeSessions(device, runtime)).toBe(2);
});

test('a reset restores the sessions on the server too', async () => {
  const { runtime } = launchApp();
  await startSessions(runtime, 3);

  runtime.resetProgress();

  expect(await startSessions(runtime, 3)).toEqual(['started', 'started', 'started']);
});

test('the device shows 0 after the server refuses a start that it had not counted', async () => {
  const { device, runtime } = launchApp();
  await startSessions(runtime, 3);
  const { storage } = device.services;
  storage.getAllKeys().forEach((key) => storage.remove(key));
  const reinstalledRuntime = device.launchRuntime();

  expect(await startSessions(reinstalledRuntime, 1)).toEqual(['locked']);
  expect(countFreeSessions(device, reinstalledRuntime)).toBe(0);
});

test("a subscriber's sessions are not counted", async () => {
  const { device, runtime } = launchApp();
  await buySubscription(device, runtime);

  expect(await startSessions(runtime, 4)).not.toContain('locked');
  expect(countFreeSessions(device, runtime)).toBe(3);
});

test('a subscriber past the 7 days of trust still starts a session', async () => {
  const { device, runtime } = launchApp();
  await buySubscription(device, runtime);
  device.clock.setTime(new Date(2027, 2, 20, 12));

  expect(await startSessions(runtime, 4)).not.toContain('locked');
});

test('a subscriber under a new uid is not locked out', async () => {
  const { device, runtime } = launchApp();
  await buySubscription(device, runtime);
  await device.services.identity.signOut();

  expect(await startSessions(runtime, 4)).not.toContain('locked');
});

test.each([
  { practiceCount: 0, expectedIndex: null },
  { practiceCount: 1, expectedIndex: 0 },
  { practiceCount: 2, expectedIndex: 1 },
  { practiceCount: 3, expectedIndex: 0 },
])('practice $practiceCount plays variation $expectedIndex', async (row) => {
  const { device, runtime } = launchApp();
  const model = createFakeModel();
  device.server.model = model;
  for (let score = 0; score < row.practiceCount; score += 1) {
    seedPractice(runtime, CHECKOUT_ID, score);
  }

  await startSessions(runtime, 1);
  await runToCompletion(sendHint(runtime));

  const { variationsEn } = runtime.catalog.getSubScene(CHECKOUT_ID);
  expect(model.calls[0].variationEn).toBe(variationsEn[row.expectedIndex] ?? null);
});

test('a start after an unconfirmed account deletion runs under a new uid', async () => {
  const { device, runtime } = launchApp();
  const deletedUid = device.conditions.uid;
  device.conditions.connection = 'response-lost';
  await runToCompletion(deleteAccount(device.services, runtime));
  device.conditions.connection = 'online';

  expect(await startSessions(runtime, 1)).toEqual(['started']);
  expect(JSON.stringify([...device.server.documents])).not.toContain(deletedUid);
});

test('a session that has started does not wait for a stalled store', async () => {
  const { device, runtime } = launchApp();
  await buySubscription(device, runtime);
  await device.services.identity.signOut();
  device.services.billing.currentEntitlement = waitForever;
  const handleOutcome = vi.fn();

  void startCheckout(runtime).then(handleOutcome);
  await vi.runAllTimersAsync();

  expect(handleOutcome).toHaveBeenCalledWith({ kind: 'started' });
});
