import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { describe, expect, test, vi } from 'vitest';
import {
  countFreeSessions,
  readHistory,
  sendHint,
  startCheckout,
} from '../support/runtime-actions';
import { createTestDevice } from '../support/test-device';
import { runToCompletion } from './fake-timers';
import { launchKillableApp } from './killable-app';

const EIGHT_DAYS_MS = 8 * 86_400_000;

async function startSession() {
  const device = createTestDevice();
  const app = launchKillableApp(device);
  await runToCompletion(startCheckout(app.runtime));
  return { device, ...app };
}

async function sendHints(runtime, count: number) {
  const outcomes = [];
  for (let index = 0; index < count; index += 1) {
    outcomes.push(await runToCompletion(sendHint(runtime)));
  }
  return outcomes;
}

describe('consecutive failures', () => {
  test.each([
    { failureCount: 2, expectedKind: 'failed', expectedFreeCount: 2 },
    { failureCount: 3, expectedKind: 'aborted', expectedFreeCount: 3 },
    { failureCount: 4, expectedKind: 'ignored', expectedFreeCount: 3 },
  ])('$failureCount give $expectedKind', async (row) => {
    const { device, runtime } = await startSession();
    device.server.model = createFakeModel(['timeout']);

    const outcomes = await sendHints(runtime, row.failureCount);

    expect(outcomes.at(-1).kind).toBe(row.expectedKind);
    expect(countFreeSessions(device, runtime)).toBe(row.expectedFreeCount);
  });

  test('start again from zero after a reply', async () => {
    const { device, runtime } = await startSession();
    device.server.model = createFakeModel(['timeout', 'timeout', {}, 'timeout']);

    const outcomes = await sendHints(runtime, 5);

    expect(outcomes.at(-1).kind).toBe('failed');
  });

  test('do not include attempts made offline', async () => {
    const { device, runtime } = await startSession();
    device.conditions.connection = 'offline';

    const outcomes = await sendHints(runtime, 4);

    expect(outcomes.at(-1)).toEqual({ kind: 'failed', reason: 'offline' });
  });
});

test('a retry after a lost response returns the stored turn and the edited text', async () => {
  const { device, runtime } = await startSession();
  device.conditions.connection = 'response-lost';
  await runToCompletion(runtime.conversation.sendTurn('いりません。'));
  device.conditions.connection = 'online';

  const outcome = await runToCompletion(runtime.conversation.sendTurn('大丈夫です。'));

  expect(outcome).toMatchObject({ turn: { text: 'いりません。' }, unsentText: '大丈夫です。' });
  expect(device.server.modelCallCount).toBe(1);
});

test('a session continues after the app is killed', async () => {
  const { device, runtime } = await startSession();
  await sendHints(runtime, 2);

  const [outcome] = await sendHints(device.launchRuntime(), 1);

  expect(outcome.turn.learnerTurns).toBe(3);
});

test('a session that expired on the server ends with its saved turns and points', async () => {
  const { device, runtime } = await startSession();
  await sendHints(runtime, 2);
  device.clock.setTime(new Date(device.clock.now().getTime() + EIGHT_DAYS_MS));

  const [outcome] = await sendHints(runtime, 1);

  expect(outcome).toEqual({ kind: 'expired', historyIndex: 0 });
  expect(runtime.progress.getState().points).toBe(16);
});

test.each(['offline', 'response-lost'] as const)(
  'the device scores the session itself when the connection is %s',
  async (connection) => {
    const { device, runtime } = await startSession();
    await sendHints(runtime, 4);
    device.conditions.connection = connection;

    await runToCompletion(runtime.conversation.endPractice());

    expect(readHistory(runtime)).toMatchObject([{ result: { score: 100 } }]);
  },
);

test('ending with no turn gives no points and no practised status', async () => {
  const { runtime } = await startSession();

  await runToCompletion(runtime.conversation.endPractice());

  expect(runtime.progress.getState()).toMatchObject({ points: 0 });
  expect(runtime.progress.getState().progressBySubSceneId).toEqual({});
});

test('leaving earns nothing and refunds nothing', async () => {
  const { device, runtime } = await startSession();
  await sendHints(runtime, 1);

  runtime.conversation.leavePractice();

  expect(runtime.progress.getState().points).toBe(0);
  expect(countFreeSessions(device, runtime)).toBe(2);
});

test('leaving a finished conversation scores it', async () => {
  const { runtime } = await startSession();
  await sendHints(runtime, 4);

  runtime.conversation.leavePractice();

  expect(runtime.progress.getState().points).toBe(20);
});

test.each([1, 2, 3, 4, 5, 6, 7])(
  'a kill after write %i of ending a session grants its points once',
  async (writeCount) => {
    const { device, runtime, killAfterWrites } = await startSession();
    await sendHints(runtime, 4);

    killAfterWrites(writeCount);
    await runToCompletion(runtime.conversation.endPractice());
    const relaunchedRuntime = device.launchRuntime();

    expect(relaunchedRuntime.progress.getState().points).toBe(20);
    expect(readHistory(relaunchedRuntime)).toHaveLength(1);
  },
);

test('ending can be repeated after a storage write fails', async () => {
  const { device, runtime } = await startSession();
  await sendHints(runtime, 4);
  vi.spyOn(device.services.storage, 'set').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(runtime.conversation.endPractice()).rejects.toThrow('No space left on device');

  await runToCompletion(runtime.conversation.endPractice());

  expect(runtime.progress.getState().points).toBe(20);
});
