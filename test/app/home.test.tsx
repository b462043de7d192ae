import {
  buildActiveSession,
  buildEntitlement,
  CHECKOUT_ID,
  seedPoints,
  seedPractice,
  seedUsedSessions,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { MASCOT_BOTTOM } from '@tabimikan/mobile/src/features/home/components/MascotScene';
import { act, fireEvent, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { closeSession } from '../support/close-session';
import { advanceTime, pressButton, pressTab, renderApp } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const NEXT_MIDNIGHT = new Date(2027, 2, 11);
const SCENE_TOP = 70;
const SPROUT_TITLE = '小橘发芽啦！';

function createLockedDevice() {
  const device = createTestDevice();
  seedUsedSessions(device.launchRuntime(), 3, device.clock.now());
  return device;
}

function createDeviceWithPendingSprout() {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  seedPoints(runtime, 25);
  runtime.progress.recordPreview(CHECKOUT_ID);
  return device;
}

function spyOnIdlePause() {
  return jest.spyOn(screen.getByTestId('mascot-idle-0').findByType(LottieView).instance, 'pause');
}

async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

describe('the mascot', () => {
  test('acceptance check 1: a fresh install has a seed, 3 free sessions and 10 untouched Levels', async () => {
    await renderApp(createTestDevice());

    expect(screen.getByTestId('mascot-idle-0')).toBeOnTheScreen();
    expect(screen.getByText('小橘 · 种子')).toBeOnTheScreen();
    expect(screen.getByText('0 成长值')).toBeOnTheScreen();
    expect(screen.getByText('今日还可免费练 3 次')).toBeOnTheScreen();

    await pressTab('关卡');

    expect(screen.getAllByRole('button', { name: /^第 \d+ 关.*已完成 0 个$/ })).toHaveLength(10);
  });

  test('shows the progress to the next stage', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 245);

    await renderApp(device);

    expect(screen.getByTestId('mascot-idle-3')).toBeOnTheScreen();
    expect(screen.getByText('再得 55 成长值戴草帽')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 54 });
  });

  test('has no progress bar at the last stage', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 300);

    await renderApp(device);

    expect(screen.getByTestId('mascot-idle-4')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('says a different phrase on each tap, until a timeout', async () => {
    await renderApp(createTestDevice());

    await pressButton('和小橘打招呼');
    expect(screen.getByText('よろしく！')).toBeOnTheScreen();
    await pressButton('和小橘打招呼');
    expect(screen.getByText('がんばって！')).toBeOnTheScreen();

    await advanceTime(4000);
    expect(screen.queryByText('がんばって！')).toBeNull();
  });

  test('pauses while another tab is open', async () => {
    await renderApp(createTestDevice());
    const pause = spyOnIdlePause();

    await pressTab('关卡');

    expect(pause).toHaveBeenCalledTimes(1);
  });

  test.each([
    { offsetY: SCENE_TOP + MASCOT_BOTTOM - 1, expectedPauseCount: 0 },
    { offsetY: SCENE_TOP + MASCOT_BOTTOM, expectedPauseCount: 1 },
    { offsetY: SCENE_TOP + MASCOT_BOTTOM + 1, expectedPauseCount: 1 },
  ])(
    'pauses $expectedPauseCount times at scroll offset $offsetY',
    async ({ offsetY, expectedPauseCount }) => {
      await renderApp(createTestDevice());
      const pause = spyOnIdlePause();
      fireEvent(screen.getByText('小橘 · 种子'), 'layout', {
        nativeEvent: { layout: { y: SCENE_TOP } },
      });

      fireEvent.scroll(screen.getByTestId('home-scroll-view'), {
        nativeEvent: { contentOffset: { y: offsetY } },
      });

      expect(pause).toHaveBeenCalledTimes(expectedPauseCount);
    },
  );
});

describe('the growth celebration', () => {
  test('shows and announces a pending stage once', async () => {
    const device = createDeviceWithPendingSprout();
    await renderApp(device);
    expect(screen.getByTestId('mascot-growth-1')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SPROUT_TITLE);

    await pressButton('太好了');
    expect(screen.queryByText(SPROUT_TITLE)).toBeNull();

    await restartApp(device);
    expect(screen.queryByText(SPROUT_TITLE)).toBeNull();
  });

  test('returns when the app is killed before it is closed', async () => {
    const device = createDeviceWithPendingSprout();
    await renderApp(device);

    await restartApp(device);

    expect(screen.getByText(SPROUT_TITLE)).toBeOnTheScreen();
  });

  test("closes on Android's back button", async () => {
    await renderApp(createDeviceWithPendingSprout());

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText(SPROUT_TITLE)).toBeNull();
  });

  test('waits until Home is focused', async () => {
    await renderApp(createDeviceWithPendingSprout(), { name: 'History' });
    expect(screen.queryByText(SPROUT_TITLE, { includeHiddenElements: true })).toBeNull();

    await pressButton('返回');

    expect(screen.getByText(SPROUT_TITLE)).toBeOnTheScreen();
  });
});

describe('the free sessions', () => {
  test('acceptance check 8: 3 are available when the app reopens after midnight', async () => {
    const device = createLockedDevice();
    await renderApp(device);
    expect(screen.getByText('今日免费练习已用完')).toBeOnTheScreen();
    screen.unmount();

    device.clock.setTime(NEXT_MIDNIGHT);
    await renderApp(device);

    expect(screen.getByText('今日还可免费练 3 次')).toBeOnTheScreen();
  });

  test('refresh at midnight while Home stays open', async () => {
    const device = createLockedDevice();
    await renderApp(device);

    act(() => device.clock.setTime(new Date(NEXT_MIDNIGHT.getTime() - 1)));
    expect(screen.getByText('今日免费练习已用完')).toBeOnTheScreen();

    act(() => device.clock.setTime(NEXT_MIDNIGHT));
    expect(screen.getByText('今日还可免费练 3 次')).toBeOnTheScreen();
  });

  test('lead to the Paywall when none is left', async () => {
    await renderApp(createLockedDevice());

    await pressButton(/今日免费练习已用完/);

    expect(screen.getByText('出发前，练到会为止')).toBeOnTheScreen();
  });

  test('give way to 无限练习 for a subscriber', async () => {
    const device = createLockedDevice();
    device.conditions.connection = 'offline';
    device.launchRuntime().entitlement.saveEntitlement(buildEntitlement(device.clock.now()));

    await renderApp(device);

    expect(screen.getByText('无限练习')).toBeOnTheScreen();
    expect(screen.queryByText(/免费/)).toBeNull();
  });
});

describe('the continue card', () => {
  test('opens a starting suggestion, which then becomes the last sub-scene', async () => {
    await renderApp(createTestDevice());

    await pressButton(/从这里开始/);
    expect(screen.getByRole('heading', { name: '听不懂怎么办' })).toBeOnTheScreen();

    await pressButton('返回');
    expect(screen.getByRole('button', { name: /继续上次.*听不懂怎么办/ })).toBeOnTheScreen();
  });

  test('opens the next essential sub-scene beside a practised one', async () => {
    const device = createTestDevice();
    const runtime = device.launchRuntime();
    runtime.progress.recordVisit(CHECKOUT_ID);
    seedPractice(runtime, CHECKOUT_ID, 80);
    await renderApp(device);
    expect(screen.getByRole('button', { name: /继续上次.*收银台结账/ })).toBeOnTheScreen();

    await pressButton(/下一个必练/);

    expect(screen.getByRole('heading', { name: '问路' })).toBeOnTheScreen();
  });

  test('leads to an unfinished conversation', async () => {
    const device = createTestDevice();
    device.launchRuntime().currentSession.saveSession(buildActiveSession());
    await renderApp(device);

    await pressButton(/对话还没结束/);

    expect(screen.getByRole('button', { name: '继续对话' })).toBeOnTheScreen();
  });

  test('ignores a last sub-scene that a content update removed', async () => {
    const device = createTestDevice();
    device.launchRuntime().progress.recordVisit('removed-sub-scene');

    await renderApp(device);

    expect(screen.getByRole('button', { name: /从这里开始/ })).toBeOnTheScreen();
  });
});

describe('the shortcuts', () => {
  test('count due corrections and bookmarks', async () => {
    const device = createTestDevice();
    closeSession(device).bookmarks.toggleBookmark({ ja: 'はい。', kana: 'はい。', zh: '是的。' });

    await renderApp(device);

    expect(screen.getByText('2 句待复习')).toBeOnTheScreen();
    expect(screen.getByText('已收藏 1 句')).toBeOnTheScreen();
  });

  test.each([
    [/^错句本/, '错句本'],
    [/^常用句/, '常用句'],
    ['搜索常用句', '常用句'],
    ['紧急求助用语', /紧急求助/],
  ])('%s opens the screen titled %s', async (buttonName, expectedTitle) => {
    await renderApp(createTestDevice());

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
