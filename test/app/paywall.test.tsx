import { CHECKOUT_ID, seedUsedSessions } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { OPENING_LINE } from '../support/practice-actions';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { readHistory, startCheckout } from '../support/runtime-actions';
import { createTestDevice, waitForever, type TestDevice } from '../support/test-device';

const BUY_LABEL = '开通无限练习';
const SUCCESS_TITLE = '无限练习已开通';

async function openPaywall(device: TestDevice) {
  await renderApp(device, { name: 'Paywall', params: { subSceneId: null } });
  await screen.findByRole('radio', { name: /按月/ });
}

function readEntitlement(device: TestDevice) {
  return device.launchRuntime().entitlement.getState().entitlement;
}

async function foregroundApp() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => {
    for (const [event, listener] of subscriptions) if (event === 'change') listener('active');
  });
  await advanceTime();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('plans', () => {
  test('shows only the prices that the store gives', async () => {
    const device = createTestDevice();
    device.services.billing.getProducts = async () => [
      { productId: 'unlimited.monthly', displayPrice: 'HK$38.00', price: 38, currency: 'HKD' },
      { productId: 'unlimited.yearly', displayPrice: 'HK$228.00', price: 228, currency: 'HKD' },
    ];

    await openPaywall(device);

    expect(screen.getByRole('radio', { name: /按月，每月 HK\$38\.00/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /每年 HK\$228\.00，约 HK\$19/ })).not.toBeChecked();
    expect(screen.getByText(/每月 HK\$38\.00，自动续订/)).toBeOnTheScreen();
    expect(screen.queryByText(/¥/)).toBeNull();
  });

  test('disables Buy until the prices arrive', async () => {
    const device = createTestDevice();
    device.services.billing.getProducts = waitForever;

    await renderApp(device, { name: 'Paywall', params: { subSceneId: null } });

    expect(screen.getByRole('progressbar', { name: '正在获取价格' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  test('reloads the plans once the store is reachable', async () => {
    const device = createTestDevice();
    device.conditions.storeMode = 'unreachable';
    await renderApp(device, { name: 'Paywall', params: { subSceneId: null } });
    await screen.findByText('连不上应用商店');

    device.conditions.storeMode = 'normal';
    await pressButton('重新加载');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  test.each([
    { usedCount: 2, expected: /今天还能免费练 1 次/ },
    { usedCount: 3, expected: /3 次免费练习用完了/ },
  ])('states the allowance after $usedCount sessions', async ({ usedCount, expected }) => {
    const device = createTestDevice();
    seedUsedSessions(device.launchRuntime(), usedCount, device.clock.now());

    await openPaywall(device);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each(['使用条款', '隐私政策'])('links to %s', async (title) => {
    await openPaywall(createTestDevice());

    await pressButton(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('acceptance check 9: a purchase starts a 4th session, and Home shows Unlimited', async () => {
    const device = createTestDevice();
    const runtime = device.launchRuntime();
    const consentedProviderName = device.services.operator.aiProviderName;
    runtime.settings.changeSettings({ consentedProviderName });
    for (let startCount = 0; startCount < 3; startCount += 1) {
      await startCheckout(runtime);
      runtime.conversation.leavePractice();
    }
    expect(readHistory(runtime)).toHaveLength(3);
    await renderApp(device, { name: 'SubScene', params: { subSceneId: CHECKOUT_ID } });
    await pressButton('开始练习');
    await screen.findByRole('radio', { name: /按月/ });

    await pressButton(BUY_LABEL);
    await screen.findByText(SUCCESS_TITLE);
    await pressButton('开始练习');

    expect(await screen.findByLabelText(OPENING_LINE)).toBeOnTheScreen();
    screen.unmount();
    await renderApp(device);
    expect(screen.getByText('无限练习')).toBeOnTheScreen();
  });

  test('buys the selected plan and returns to Profile', async () => {
    await renderApp(createTestDevice(), { name: 'Tabs', params: { screen: 'Profile' } });
    await pressButton(BUY_LABEL);

    fireEvent.press(await screen.findByRole('radio', { name: /按年/ }));
    expect(screen.getByText(/每年 ¥168，自动续订/)).toBeOnTheScreen();
    await pressButton(BUY_LABEL);
    await pressButton('好的');

    expect(screen.getByText('无限练习 · 按年')).toBeOnTheScreen();
  });

  test('blocks a second purchase and Restore while one is in flight', async () => {
    const device = createTestDevice();
    await openPaywall(device);
    device.services.billing.buy = waitForever;

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('button', { name: '正在开通' })).toBeDisabled();
    expect(screen.getByRole('button', { name: '恢复购买' })).toBeDisabled();
  });

  test('keeps the plans and shows no error after a cancelled payment', async () => {
    const device = createTestDevice();
    await openPaywall(device);
    device.conditions.storeMode = 'cancel';

    await pressButton(BUY_LABEL);

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByText(/连不上/)).toBeNull();
    expect(readEntitlement(device)?.active).toBe(false);
  });

  test('grants nothing and shows a toast when the store is unreachable', async () => {
    const device = createTestDevice();
    await openPaywall(device);
    device.conditions.storeMode = 'unreachable';

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/购买没有完成/)).toBeOnTheScreen();
    expect(readEntitlement(device)?.active).toBe(false);
  });

  test('takes no payment while the server is unreachable', async () => {
    const device = createTestDevice();
    await openPaywall(device);
    device.conditions.connection = 'server-unreachable';

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/没有扣款/)).toBeOnTheScreen();
    device.conditions.connection = 'online';
    expect(await device.services.billing.restore()).toEqual({ kind: 'nothing-to-restore' });
  });

  test('offers a subscriber no second purchase', async () => {
    const device = createTestDevice();
    await device.services.billing.buy('unlimited.monthly');
    await device.launchRuntime().refreshEntitlement();

    await renderApp(device, { name: 'Paywall', params: { subSceneId: null } });

    expect(screen.getByText('你已开通无限练习')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('an incomplete purchase', () => {
  async function startPendingPurchase(device: TestDevice) {
    await openPaywall(device);
    device.conditions.storeMode = 'pending';
    await pressButton(BUY_LABEL);
    await screen.findByText('等待付款确认');
  }

  test('grants nothing while the payment is pending', async () => {
    const device = createTestDevice();
    await startPendingPurchase(device);

    await pressButton('查看是否已开通');

    expect(await screen.findByText(/还没有确认/)).toBeOnTheScreen();
    expect(readEntitlement(device)?.active).toBe(false);
  });

  test('succeeds on foreground once the pending payment is approved', async () => {
    const device = createTestDevice();
    await startPendingPurchase(device);

    device.conditions.storeMode = 'normal';
    await foregroundApp();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('succeeds on a recheck when the server failed just after the payment', async () => {
    const device = createTestDevice();
    await openPaywall(device);
    const { handleRequest } = device.server;
    jest
      .spyOn(device.server, 'handleRequest')
      .mockImplementationOnce(handleRequest)
      .mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton(BUY_LABEL);
    await screen.findByText('已付款，正在确认');

    await pressButton('查看是否已开通');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('grants the purchase to a new uid', async () => {
    const device = createTestDevice();
    await device.services.billing.buy('unlimited.yearly');
    await device.services.identity.signOut();
    // The launch check would restore the purchase before the button is pressed.
    device.conditions.connection = 'offline';
    await openPaywall(device);
    device.conditions.connection = 'online';

    await pressButton('恢复购买');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(readEntitlement(device)).toMatchObject({ active: true, productId: 'unlimited.yearly' });
  });

  test('grants nothing and says so when there is no purchase', async () => {
    const device = createTestDevice();
    await openPaywall(device);

    await pressButton('恢复购买');

    expect(await screen.findByText(/没有找到可恢复的订阅/)).toBeOnTheScreen();
    expect(readEntitlement(device)?.active).toBe(false);
  });
});
