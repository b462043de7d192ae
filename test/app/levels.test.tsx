import { CHECKOUT_ID, seedPractice } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const LEVEL_ROUTE = { name: 'Level', params: { levelId: 'convenience-store' } } as const;

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.style;
}

test('acceptance check 1: the Levels tab lists 10 Levels with 0 completed', async () => {
  await renderApp(createTestDevice());

  await pressTab('关卡');

  expect(screen.getAllByLabelText(/^第 \d+ 关，.+，6 个场景已完成 0 个$/)).toHaveLength(10);
  expect(screen.getByText('已完成 0 / 60 个场景')).toBeOnTheScreen();
});

test('counts a practised sub-scene as completed, and a previewed one as not', async () => {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  seedPractice(runtime, CHECKOUT_ID, 92);
  runtime.progress.recordPreview('hotel-check-in');

  await renderApp(device, { name: 'Tabs', params: { screen: 'Levels' } });

  expect(screen.getByLabelText('第 4 关，便利店，6 个场景已完成 1 个')).toBeOnTheScreen();
  expect(screen.getByText('已完成 1 / 60 个场景')).toBeOnTheScreen();
});

test('shows the status, best score and essential badge of each sub-scene', async () => {
  const device = createTestDevice();
  const runtime = device.launchRuntime();
  seedPractice(runtime, CHECKOUT_ID, 92);
  seedPractice(runtime, CHECKOUT_ID, 60);
  runtime.progress.recordPreview('convenience-store-heating-bento');
  runtime.progress.recordCelebration();

  await renderApp(device, LEVEL_ROUTE);

  expect(screen.getByRole('button', { name: '收银台结账' })).toHaveTextContent(
    /必练已练习.*92最高分/,
  );
  expect(screen.getByRole('button', { name: '加热便当' })).toHaveTextContent(/已预习/);
  expect(screen.getAllByText('未开始')).toHaveLength(4);
  expect(screen.getAllByText('最高分')).toHaveLength(1);
});

test('opens a sub-scene from the Levels tab', async () => {
  await renderApp(createTestDevice(), { name: 'Tabs', params: { screen: 'Levels' } });

  await pressButton(/便利店/);
  await pressButton('收银台结账');

  expect(screen.getByText('便利店 · 场景 1')).toBeOnTheScreen();
});

test('keeps the status bar dark only while the banner is behind it', async () => {
  await renderApp(createTestDevice(), LEVEL_ROUTE);
  expect(getStatusBarStyle()).toBe('dark');

  fireEvent.scroll(screen.getByTestId('banner-scroll-view'), {
    nativeEvent: { contentOffset: { y: 600 } },
  });

  expect(getStatusBarStyle()).toBe('auto');
});

test('releases the status bar when another screen covers the banner', async () => {
  await renderApp(createTestDevice(), { name: 'SubScene', params: { subSceneId: CHECKOUT_ID } });

  await pressButton('预习');

  expect(getStatusBarStyle()).toBe('auto');
});
