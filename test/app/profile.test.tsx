import { CHECKOUT_ID, seedPractice } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { closeSession } from '../support/close-session';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const TRUST_PERIOD_HOURS = 7 * 24;
const MONTHLY_TITLE = '无限练习 · 按月';

function openProfile(device: TestDevice) {
  return renderApp(device, { name: 'Tabs', params: { screen: 'Profile' } });
}

async function createSubscriberDevice() {
  const device = createTestDevice();
  await device.services.billing.buy('unlimited.monthly');
  await device.launchRuntime().refreshEntitlement();
  return device;
}

function expectTotals(...labels: string[]) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

test('shows the free plan and no mean score on a fresh install', async () => {
  await openProfile(createTestDevice());

  expect(screen.getByText('免费版')).toBeOnTheScreen();
  expectTotals('完成场景 0', '练习次数 0', '平均分 —');
});

test('averages the score over every practice', async () => {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  seedPractice(runtime, CHECKOUT_ID, 40);
  seedPractice(runtime, CHECKOUT_ID, 100);
  seedPractice(runtime, 'hotel-check-in', 90);

  await openProfile(device);

  expectTotals('完成场景 2', '练习次数 3', '平均分 77');
});

test.each([
  { name: '显示罗马字', setting: 'showRomaji', expected: true },
  { name: '自动朗读对方的话', setting: 'shouldReadRepliesAloud', expected: false },
  { name: '盲听模式', setting: 'isListeningMode', expected: true },
])('keeps the $setting switch across a restart', async ({ name, setting, expected }) => {
  const device = createTestDevice();
  await openProfile(device);

  fireEvent.press(screen.getByRole('switch', { name }));
  screen.unmount();
  await openProfile(device);

  expect(screen.getByRole('switch', { name, checked: expected })).toBeOnTheScreen();
  expect(device.launchRuntime().settings.getState()).toHaveProperty(setting, expected);
});

describe('subscription', () => {
  test('shows the plan with its date, and opens its management', async () => {
    const device = await createSubscriberDevice();
    const openManagement = jest.spyOn(device.services.billing, 'openSubscriptionManagement');
    await openProfile(device);

    await pressButton('管理订阅');

    expect(screen.getByText(MONTHLY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('本期至 2027年4月9日')).toBeOnTheScreen();
    expect(openManagement).toHaveBeenCalledWith('unlimited.monthly');
  });

  test('says where to manage the subscription when the store page fails to open', async () => {
    const device = await createSubscriberDevice();
    await openProfile(device);
    device.conditions.storeMode = 'unreachable';

    await pressButton('管理订阅');

    expect(await screen.findByText(/没能打开订阅页面/)).toBeOnTheScreen();
  });

  test.each([
    { offsetMs: -1, expected: MONTHLY_TITLE },
    { offsetMs: 0, expected: MONTHLY_TITLE },
    { offsetMs: 1, expected: '订阅待确认' },
  ])('offline, shows $expected at 7 days and $offsetMs ms', async ({ offsetMs, expected }) => {
    const device = await createSubscriberDevice();
    device.conditions.connection = 'offline';
    await openProfile(device);

    const trustEnd = addHours(device.clock.now(), TRUST_PERIOD_HOURS);
    act(() => device.clock.setTime(addMilliseconds(trustEnd, offsetMs)));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('past the trust period, a recheck fails offline and succeeds online', async () => {
    const device = await createSubscriberDevice();
    device.clock.setTime(addHours(device.clock.now(), TRUST_PERIOD_HOURS + 1));
    device.conditions.connection = 'offline';
    await openProfile(device);
    await pressButton('立即确认');
    await screen.findByText(/没能确认订阅/);

    device.conditions.connection = 'online';
    await pressButton('立即确认');

    expect(await screen.findByText(MONTHLY_TITLE)).toBeOnTheScreen();
  });

  test('Restore reports a missing connection', async () => {
    const device = createTestDevice();
    device.conditions.connection = 'offline';
    await openProfile(device);

    await pressButton('恢复购买');

    expect(await screen.findByText(/连不上服务器/)).toBeOnTheScreen();
  });

  test('Restore grants the purchase to a new uid', async () => {
    const device = createTestDevice();
    await device.services.billing.buy('unlimited.monthly');
    await device.services.identity.signOut();
    // The launch check would restore the purchase before the button is pressed.
    device.conditions.connection = 'offline';
    await openProfile(device);
    device.conditions.connection = 'online';

    await pressButton('恢复购买');

    expect(await screen.findByText(/已恢复购买/)).toBeOnTheScreen();
    expect(screen.getByText(MONTHLY_TITLE)).toBeOnTheScreen();
  });
});

describe('reset', () => {
  test('clears progress, history and corrections, and keeps what the dialog lists', async () => {
    const device = await createSubscriberDevice();
    const seededRuntime = closeSession(device);
    const bookmark = { ja: 'はい', kana: 'はい', zh: '是' };
    seededRuntime.bookmarks.toggleBookmark(bookmark);
    seededRuntime.settings.changeSettings({ showRomaji: true });
    expect(seededRuntime.corrections.listEntries(CHECKOUT_ID)).toHaveLength(2);
    // Offline, so that no check can replace a cleared entitlement.
    device.conditions.connection = 'offline';
    await openProfile(device);

    await pressButton('重置学习进度');
    await pressButton('确认重置');

    const runtime = device.launchRuntime();
    expect(runtime.history.getState().sessionCount).toBe(0);
    expect(runtime.corrections.listEntries(CHECKOUT_ID)).toEqual([]);
    expect(runtime.bookmarks.getState().lines).toEqual([bookmark]);
    expect(runtime.settings.getState().showRomaji).toBe(true);
    expect(runtime.entitlement.getState().entitlement?.active).toBe(true);
    expectTotals('完成场景 0', '练习次数 0');
    await pressTab('首页');
    expect(screen.getByText('小橘 · 种子')).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    const device = createTestDevice();
    const expectedProgress = closeSession(device).progress.getState();
    await openProfile(device);

    await pressButton('重置学习进度');
    await pressButton('取消');

    expect(device.launchRuntime().progress.getState()).toEqual(expectedProgress);
  });
});
