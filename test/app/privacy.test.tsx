import { CALL_TIMEOUT_MS } from '@tabimikan/mobile/src/platform/backend/backend.client';
import { screen } from '@testing-library/react-native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { Linking } from 'react-native';
import { z } from 'zod';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { countFreeSessions, sendHint, startCheckout } from '../support/runtime-actions';
import { createTestDevice, type TestDevice } from '../support/test-device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

const DELETED_MESSAGE = '账号和服务器数据已删除';
const REPLY_DURATION_MS = 2_000;

/** A consenting learner with one answered turn in an active session. */
async function createPracticingDevice() {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  const consentedProviderName = device.services.operator.aiProviderName;
  runtime.settings.changeSettings({ consentedProviderName });
  await startCheckout(runtime);
  await Promise.all([sendHint(runtime), jest.advanceTimersByTimeAsync(REPLY_DURATION_MS)]);
  return device;
}

function listDocumentPaths(device: TestDevice, uid: string) {
  return [...device.server.documents]
    .filter((entry) => JSON.stringify(entry).includes(uid))
    .map(([path]) => path);
}

function getRetentionHours(device: TestDevice, collection: string) {
  const entry = [...device.server.documents].find(([path]) => path.includes(`${collection}/`));
  const { expiresAt } = z.object({ expiresAt: z.coerce.date() }).parse(entry?.[1]);
  return differenceInHours(expiresAt, device.clock.now());
}

async function confirmDeletion() {
  await pressButton('删除账号和服务器数据');
  await pressButton('确认删除');
}

function expectSessionScoredWithoutConsent(device: TestDevice) {
  const { currentSession, progress, settings } = device.launchRuntime();
  expect(currentSession.getActiveSession()).toBeNull();
  expect(progress.getState().points).toBeGreaterThanOrEqual(10);
  expect(settings.getState().consentedProviderName).toBeNull();
}

test('withdrawing consent scores the active session', async () => {
  const device = await createPracticingDevice();
  await renderApp(device, { name: 'PrivacySettings' });

  await pressButton('撤回同意');
  await pressButton('确认撤回');

  expect(await screen.findByText('已撤回同意')).toBeOnTheScreen();
  expectSessionScoredWithoutConsent(device);
});

test('consent to another provider shows as not given', async () => {
  const device = createTestDevice();
  device.launchRuntime().settings.changeSettings({ consentedProviderName: '旧模型' });

  await renderApp(device, { name: 'PrivacySettings' });

  expect(screen.getByText('未同意')).toBeOnTheScreen();
});

describe('account deletion', () => {
  test("removes the server data, and keeps the points and today's count", async () => {
    const device = await createPracticingDevice();
    const deletedUid = device.conditions.uid;
    expect(listDocumentPaths(device, deletedUid)).toHaveLength(2);
    await renderApp(device, { name: 'PrivacySettings' });
    await screen.findAllByText(deletedUid);

    await confirmDeletion();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(listDocumentPaths(device, deletedUid)).toEqual([]);
    await screen.findAllByText(device.conditions.uid);
    expect(screen.queryByText(deletedUid)).toBeNull();
    expect(countFreeSessions(device, device.launchRuntime())).toBe(2);
    expectSessionScoredWithoutConsent(device);
  });

  test('links a subscriber to the new uid', async () => {
    const device = createTestDevice();
    const deletedUid = device.conditions.uid;
    await device.services.billing.buy('unlimited.monthly');
    await renderApp(device, { name: 'PrivacySettings' });

    await confirmDeletion();
    await screen.findByText(DELETED_MESSAGE);

    expect(listDocumentPaths(device, deletedUid)).toEqual([]);
    expect(await device.services.backend.call('checkEntitlement', {})).toMatchObject({
      output: { active: true },
    });
  });

  test('changes nothing offline, and says that no request was sent', async () => {
    const device = await createPracticingDevice();
    const { uid } = device.conditions;
    device.conditions.connection = 'offline';
    await renderApp(device, { name: 'PrivacySettings' });

    await confirmDeletion();

    expect(await screen.findByText(/删除请求没有发出/)).toBeOnTheScreen();
    expect(device.conditions.uid).toBe(uid);
    expect(listDocumentPaths(device, uid)).toHaveLength(2);
    expect(device.launchRuntime().currentSession.getActiveSession()).not.toBeNull();
  });

  test('after a lost response, claims no success and completes on a retry', async () => {
    const device = await createPracticingDevice();
    const { uid } = device.conditions;
    await renderApp(device, { name: 'PrivacySettings' });
    device.conditions.connection = 'response-lost';
    await confirmDeletion();
    await advanceTime(CALL_TIMEOUT_MS);
    await screen.findByText('没能确认删除结果');
    expect(device.conditions.uid).toBe(uid);

    device.conditions.connection = 'online';
    await pressButton('再试一次');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(device.conditions.uid).not.toBe(uid);
    expectSessionScoredWithoutConsent(device);
  });
});

test("the privacy policy states the server's retention periods and the AI provider", async () => {
  const device = await createPracticingDevice();
  const sessionId = device.launchRuntime().currentSession.getActiveSession()?.id ?? '';
  await device.services.backend.call('reportReply', { sessionId, turnIndex: 0, reason: 'other' });

  await renderApp(device, { name: 'LegalDocument', params: { documentId: 'privacy' } });

  for (const pattern of [
    `AI 的回复.*保留 ${getRetentionHours(device, 'sessions') / 24} 天`,
    `举报原因，保留 ${getRetentionHours(device, 'reports') / 24} 天`,
    `^${device.services.operator.aiProviderName}$`,
  ]) {
    expect(screen.getByText(new RegExp(pattern))).toBeOnTheScreen();
  }
});

test('the privacy policy states how long a deleted uid stays on record', async () => {
  const device = createTestDevice();
  await device.services.backend.call('deleteUserData', {});
  const retentionHours = getRetentionHours(device, 'tombstones');

  await renderApp(device, { name: 'LegalDocument', params: { documentId: 'privacy' } });

  expect(screen.getByText(new RegExp(`再保留 ${retentionHours} 小时`))).toBeOnTheScreen();
});

describe('About', () => {
  test('shows the version from the app config', async () => {
    await renderApp(createTestDevice(), { name: 'About' });

    expect(screen.getByText('版本 2.3.4')).toBeOnTheScreen();
  });

  test('gives the support address when no mail app opens', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for mailto'));
    await renderApp(createTestDevice(), { name: 'About' });

    await pressButton('联系我们');

    expect(await screen.findByText(/请写信到 help@example\.com/)).toBeOnTheScreen();
  });

  test("leads to a font's licence text", async () => {
    await renderApp(createTestDevice(), { name: 'About' });

    await pressButton('开源许可');
    await pressButton('Nunito');

    expect(screen.getByText(/The Nunito Project Authors.*SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
