import { ScrollView } from 'react-native';
import { advanceTime, pressTab, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const FRAME_MS = 20;

async function countScrollsToTop(initialTab: 'Home' | 'Levels', pressedLabel: string) {
  await renderApp(createTestDevice(), { name: 'Tabs', params: { screen: initialTab } });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await pressTab(pressedLabel);
  await advanceTime(FRAME_MS);
  return scrollTo.mock.calls.length;
}

test.each([
  ['Home', '首页'],
  ['Levels', '关卡'],
] as const)('a press on the selected %s tab scrolls it to the top', async (tab, label) => {
  expect(await countScrollsToTop(tab, label)).toBe(1);
});

test('a press on another tab keeps the scroll offsets', async () => {
  expect(await countScrollsToTop('Levels', '首页')).toBe(0);
});
