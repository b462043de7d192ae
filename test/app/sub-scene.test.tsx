import { CallableError } from '@tabimikan/core';
import {
  buildEntitlement,
  CHECKOUT_ID,
  seedUsedSessions,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { CALL_TIMEOUT_MS } from '@tabimikan/mobile/src/platform/backend/backend.client';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { countFreeSessions, startCheckout } from '../support/runtime-actions';
import { createTestDevice, type TestDevice } from '../support/test-device';

const OPENING_LINE = 'いらっしゃいませ。レジ袋はご利用ですか。';
const CONSENT_TITLE = '和 AI 对话之前';
const REPLACEMENT_TITLE = '还有一段对话没聊完';
const HOTEL_ID = 'hotel-check-in';
/** Covers the fade of a closing sheet. */
const SETTLE_MS = 1_000;

// The presets default to a font scale of 2, at which Practice opens with its checklist collapsed.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

function createConsentedDevice() {
  const device = createTestDevice();
  const consentedProviderName = device.services.operator.aiProviderName;
  device.launchRuntime().settings.changeSettings({ consentedProviderName });
  return device;
}

function exhaustAllowance(device: TestDevice) {
  seedUsedSessions(device.launchRuntime(), 3, device.clock.now());
}

function openSubScene(device: TestDevice, subSceneId = CHECKOUT_ID) {
  return renderApp(device, { name: 'SubScene', params: { subSceneId } });
}

async function pressAndSettle(name: string) {
  await pressButton(name);
  await advanceTime(SETTLE_MS);
}

function readState(device: TestDevice) {
  const runtime = device.launchRuntime();
  return {
    freeSessionCount: countFreeSessions(device, runtime),
    activeSubSceneId: runtime.currentSession.getActiveSession()?.subSceneId ?? null,
  };
}

const UNTOUCHED_STATE = { freeSessionCount: 3, activeSubSceneId: null };
const STARTED_STATE = { freeSessionCount: 2, activeSubSceneId: CHECKOUT_ID };

test('shows the summary, role and tasks, and records the visit', async () => {
  const device = createTestDevice();

  await openSubScene(device);

  for (const text of [/你拿着饭团/, '便利店店员', '主动向店员要小票', '今日还可免费练 3 次']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(device.launchRuntime().progress.getState().lastSubSceneId).toBe(CHECKOUT_ID);
});

describe('starting', () => {
  test('acceptance check 4: the clerk opens in Japanese, with the tasks and 2 free sessions', async () => {
    const device = createConsentedDevice();
    await openSubScene(device);

    await pressAndSettle('开始练习');

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(screen.getByText('便利店店员')).toBeOnTheScreen();
    expect(screen.getByText('主动向店员要小票')).toBeOnTheScreen();
    expect(readState(device)).toEqual(STARTED_STATE);
  });

  test('acceptance check 7: with 3 sessions used, Practice opens the Paywall', async () => {
    const device = createTestDevice();
    exhaustAllowance(device);
    await openSubScene(device);
    expect(screen.getByRole('button', { name: '开始练习' })).toHaveTextContent(/解锁/);

    await pressAndSettle('开始练习');

    expect(screen.getByRole('button', { name: '恢复购买' })).toBeOnTheScreen();
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    expect(readState(device).activeSubSceneId).toBeNull();
  });

  test('starts once for the shouldStart parameter', async () => {
    const device = createConsentedDevice();

    await renderApp(device, {
      name: 'SubScene',
      params: { subSceneId: CHECKOUT_ID, shouldStart: true },
    });
    await advanceTime(SETTLE_MS);

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(readState(device)).toEqual(STARTED_STATE);
  });

  test('starts from the end of the Preview', async () => {
    const device = createConsentedDevice();
    await openSubScene(device);

    await pressButton('预习');
    await pressAndSettle('开始练习');

    expect(screen.queryByText('会发生什么')).toBeNull();
    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(readState(device)).toEqual(STARTED_STATE);
  });

  test('stays on the Preview when a slow start finishes there, and offers to resume', async () => {
    const device = createConsentedDevice();
    await openSubScene(device);
    const { handleRequest } = device.server;
    const latencyMs = 5 * SETTLE_MS;
    device.server.handleRequest = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return handleRequest(...args);
    };
    await pressAndSettle('开始练习');
    expect(screen.getByRole('button', { name: '正在准备' })).toBeDisabled();

    await pressButton('预习');
    await advanceTime(latencyMs);

    expect(screen.getByText('会发生什么')).toBeOnTheScreen();
    await pressButton('返回');
    expect(screen.getByRole('button', { name: '继续对话' })).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test('names the provider, and starts once the learner agrees', async () => {
    const device = createTestDevice();
    await openSubScene(device);

    await pressAndSettle('开始练习');
    expect(screen.getByText(/测试模型/)).toBeOnTheScreen();
    await pressAndSettle('同意并开始');

    expect(readState(device)).toEqual(STARTED_STATE);
    expect(device.launchRuntime().settings.getState().consentedProviderName).toBe('测试模型');
  });

  test('costs nothing to decline, and is asked again', async () => {
    const device = createTestDevice();
    await openSubScene(device);

    await pressAndSettle('开始练习');
    await pressAndSettle('暂不同意');
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    await pressAndSettle('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
    expect(readState(device)).toEqual(UNTOUCHED_STATE);
  });

  test('is asked again when the provider has changed', async () => {
    const device = createTestDevice();
    device.launchRuntime().settings.changeSettings({ consentedProviderName: '旧模型' });
    await openSubScene(device);

    await pressAndSettle('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  test('is asked of a subscriber who shows as locked after 7 days without a check', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'server-unreachable';
    exhaustAllowance(device);
    device.launchRuntime().entitlement.saveEntitlement(buildEntitlement(new Date(2027, 1, 20)));
    await openSubScene(device);

    await pressAndSettle('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  test('hides for the privacy page and returns after it', async () => {
    await openSubScene(createTestDevice());
    await pressAndSettle('开始练习');

    fireEvent.press(screen.getByRole('link', { name: '查看隐私政策' }));
    await advanceTime(SETTLE_MS);
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    await pressAndSettle('返回');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
  });
});

describe('an active session', () => {
  async function createDeviceWithActiveCheckout() {
    const device = createConsentedDevice();
    await startCheckout(device.launchRuntime());
    return device;
  }

  test('resumes when the allowance is used up', async () => {
    const device = await createDeviceWithActiveCheckout();
    exhaustAllowance(device);
    await openSubScene(device);

    await pressAndSettle('继续对话');

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
  });

  test.each([
    { action: '取消', expectedState: STARTED_STATE },
    { action: '回到那段对话', expectedState: STARTED_STATE },
    {
      action: '放弃并开始新练习',
      expectedState: { freeSessionCount: 1, activeSubSceneId: HOTEL_ID },
    },
  ])('of another sub-scene asks first: $action', async ({ action, expectedState }) => {
    const device = await createDeviceWithActiveCheckout();
    await openSubScene(device, HOTEL_ID);
    await pressAndSettle('开始练习');
    expect(screen.getByText(REPLACEMENT_TITLE)).toBeOnTheScreen();

    await pressAndSettle(action);

    expect(screen.queryByText(REPLACEMENT_TITLE)).toBeNull();
    expect(readState(device)).toEqual(expectedState);
  });
});

describe('a failed start', () => {
  test('acceptance check 10: offline shows the notice, uses no allowance and opens Preview', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    await openSubScene(device);

    await pressAndSettle('开始练习');
    expect(screen.getByText('需要网络')).toBeOnTheScreen();
    await pressAndSettle('先去预习');

    expect(screen.getByText('会发生什么')).toBeOnTheScreen();
    expect(readState(device)).toEqual(UNTOUCHED_STATE);
  });

  test('shows the network notice instead of the Paywall when offline and locked', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    exhaustAllowance(device);
    await openSubScene(device);

    await pressAndSettle('开始练习');

    expect(screen.getByText('需要网络')).toBeOnTheScreen();
  });

  test.each([
    { connection: 'sign-in-stalled', expectedTitle: '需要网络' },
    { connection: 'response-lost', expectedTitle: '需要网络' },
    { connection: 'server-unreachable', expectedTitle: '暂时连不上服务器' },
  ] as const)(
    'with $connection shows a notice within 20 s, and a retry counts once',
    async ({ connection, expectedTitle }) => {
      const device = createConsentedDevice();
      device.conditions.connection = connection;
      await openSubScene(device);

      await pressButton('开始练习');
      await advanceTime(CALL_TIMEOUT_MS);
      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(readState(device)).toEqual(UNTOUCHED_STATE);

      device.conditions.connection = 'online';
      await pressAndSettle('重试');
      expect(readState(device)).toEqual(STARTED_STATE);
    },
  );

  test.each([
    { reason: 'rolling-limit', expectedTitle: '先休息一下吧', expectedAction: '知道了' },
    { reason: 'rate-limit', expectedTitle: '操作有点快', expectedAction: '重试' },
    {
      reason: 'unknown-sub-scene',
      expectedTitle: '这个场景暂时不能练习',
      expectedAction: '知道了',
    },
    { reason: 'invalid-input', expectedTitle: '没能开始对话', expectedAction: '重试' },
  ] as const)('explains $reason', async ({ reason, expectedTitle, expectedAction }) => {
    const device = createConsentedDevice();
    device.server.handleRequest = () => Promise.reject(new CallableError(reason, reason));
    await openSubScene(device);

    await pressAndSettle('开始练习');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
    expect(readState(device)).toEqual(UNTOUCHED_STATE);
  });
});
