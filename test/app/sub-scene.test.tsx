import { CallableError } from '@tabimikan/core';
import {
  buildEntitlement,
  CHECKOUT_ID,
  seedUsedSessions,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { CALL_TIMEOUT_MS } from '@tabimikan/mobile/src/platform/backend/backend.client';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { delayServerResponses, OPENING_LINE } from '../support/practice-actions';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { countFreeSessions, startCheckout } from '../support/runtime-actions';
import { createTestDevice, type TestDevice } from '../support/test-device';

const CONSENT_TITLE = '和 AI 对话之前';
const REPLACEMENT_TITLE = '有对话还没聊完';
const RETRY_FAILED_MESSAGE = '刚才重试了，还是不行';
const HOTEL_ID = 'hotel-check-in';
/** Exceeds the fade of a closing sheet and the minimum duration of a failed retry. */
const TRANSITION_MS = 1_000;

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

async function pressAndAdvanceTime(name: string) {
  await pressButton(name);
  await advanceTime(TRANSITION_MS);
}

function readPracticeState(device: TestDevice) {
  const runtime = device.launchRuntime();
  return {
    freeSessionCount: countFreeSessions(device, runtime),
    activeSubSceneId: runtime.currentSession.getActiveSession()?.subSceneId ?? null,
  };
}

const INITIAL_STATE = { freeSessionCount: 3, activeSubSceneId: null };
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

    await pressAndAdvanceTime('开始练习');

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(screen.getByText('便利店店员')).toBeOnTheScreen();
    expect(screen.getByText('主动向店员要小票')).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(STARTED_STATE);
  });

  test('acceptance check 7: with 3 sessions used, Practice opens the Paywall', async () => {
    const device = createTestDevice();
    exhaustAllowance(device);
    await openSubScene(device);
    expect(screen.getByRole('button', { name: '开始练习' })).toHaveTextContent(/解锁/);

    await pressAndAdvanceTime('开始练习');

    expect(screen.getByRole('button', { name: '恢复购买' })).toBeOnTheScreen();
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    expect(readPracticeState(device).activeSubSceneId).toBeNull();
  });

  test('starts once for the shouldStart parameter', async () => {
    const device = createConsentedDevice();

    await renderApp(device, {
      name: 'SubScene',
      params: { subSceneId: CHECKOUT_ID, shouldStart: true },
    });
    await advanceTime(TRANSITION_MS);

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(STARTED_STATE);
  });

  test('starts from the end of the Preview', async () => {
    const device = createConsentedDevice();
    await openSubScene(device);

    await pressButton('预习');
    await pressAndAdvanceTime('开始练习');

    expect(screen.queryByText('会发生什么')).toBeNull();
    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(STARTED_STATE);
  });

  test('stays on the Preview when a slow start finishes there, and offers to resume', async () => {
    const device = createConsentedDevice();
    await openSubScene(device);
    const latencyMs = 5 * TRANSITION_MS;
    delayServerResponses(device, latencyMs);
    await pressAndAdvanceTime('开始练习');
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

    await pressAndAdvanceTime('开始练习');
    expect(screen.getByText(/测试模型/)).toBeOnTheScreen();
    await pressAndAdvanceTime('同意并开始');

    expect(readPracticeState(device)).toEqual(STARTED_STATE);
    expect(device.launchRuntime().settings.getState().consentedProviderName).toBe('测试模型');
  });

  test('costs nothing to decline, and is asked again', async () => {
    const device = createTestDevice();
    await openSubScene(device);

    await pressAndAdvanceTime('开始练习');
    await pressAndAdvanceTime('暂不同意');
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    await pressAndAdvanceTime('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(INITIAL_STATE);
  });

  test('is asked again when the provider has changed', async () => {
    const device = createTestDevice();
    device.launchRuntime().settings.changeSettings({ consentedProviderName: '旧模型' });
    await openSubScene(device);

    await pressAndAdvanceTime('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  test('is asked of a subscriber who shows as locked after 7 days without a check', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'server-unreachable';
    exhaustAllowance(device);
    device.launchRuntime().entitlement.saveEntitlement(buildEntitlement(new Date(2027, 1, 20)));
    await openSubScene(device);

    await pressAndAdvanceTime('开始练习');

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  test('hides for the privacy page and returns after it', async () => {
    await openSubScene(createTestDevice());
    await pressAndAdvanceTime('开始练习');

    fireEvent.press(screen.getByRole('link', { name: '查看隐私政策' }));
    await advanceTime(TRANSITION_MS);
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    await pressAndAdvanceTime('返回');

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

    await pressAndAdvanceTime('继续对话');

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
  });

  test.each([
    { action: '取消', expectedState: STARTED_STATE },
    { action: '回到那段对话', expectedState: STARTED_STATE },
    {
      action: '放弃并开始新的',
      expectedState: { freeSessionCount: 1, activeSubSceneId: HOTEL_ID },
    },
  ])('of another sub-scene asks first: $action', async ({ action, expectedState }) => {
    const device = await createDeviceWithActiveCheckout();
    await openSubScene(device, HOTEL_ID);
    await pressAndAdvanceTime('开始练习');
    expect(screen.getByText(REPLACEMENT_TITLE)).toBeOnTheScreen();

    await pressAndAdvanceTime(action);

    expect(screen.queryByText(REPLACEMENT_TITLE)).toBeNull();
    expect(readPracticeState(device)).toEqual(expectedState);
  });
});

describe('a failed start', () => {
  test('acceptance check 10: offline shows the notice, uses no allowance and opens Preview', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    await openSubScene(device);

    await pressAndAdvanceTime('开始练习');
    expect(screen.getByText('需要网络')).toBeOnTheScreen();
    await pressAndAdvanceTime('先去预习');

    expect(screen.getByText('会发生什么')).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(INITIAL_STATE);
  });

  test('shows a retry in progress, then says that it failed', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    await openSubScene(device);
    await pressAndAdvanceTime('开始练习');
    expect(screen.queryByText(RETRY_FAILED_MESSAGE)).toBeNull();

    await pressButton('重试');
    await advanceTime(1);
    expect(screen.getByRole('button', { name: '重试' })).toBeBusy();
    await advanceTime(TRANSITION_MS);

    expect(screen.getByText(RETRY_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '重试' })).toBeEnabled();
  });

  test.each([
    { isSubscriber: false, expectedCount: 1 },
    { isSubscriber: true, expectedCount: 0 },
  ])(
    'mentions the allowance only to a free learner: %o',
    async ({ isSubscriber, expectedCount }) => {
      const device = createTestDevice();
      device.conditions.connection = 'offline';
      if (isSubscriber) {
        device.launchRuntime().entitlement.saveEntitlement(buildEntitlement(device.clock.now()));
      }
      await openSubScene(device);

      await pressAndAdvanceTime('开始练习');

      expect(screen.getByText('需要网络')).toBeOnTheScreen();
      expect(screen.queryAllByText(/免费次数没有扣除/)).toHaveLength(expectedCount);
    },
  );

  test('shows the network notice instead of the Paywall when offline and locked', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    exhaustAllowance(device);
    await openSubScene(device);

    await pressAndAdvanceTime('开始练习');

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
      expect(readPracticeState(device)).toEqual(INITIAL_STATE);

      device.conditions.connection = 'online';
      await pressAndAdvanceTime('重试');
      expect(readPracticeState(device)).toEqual(STARTED_STATE);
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

    await pressAndAdvanceTime('开始练习');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
    expect(readPracticeState(device)).toEqual(INITIAL_STATE);
  });
});
