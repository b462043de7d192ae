import { CHECKOUT_ID, seedPoints } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { FAKE_UTTERANCE_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import { GROWTH_STRINGS } from '@tabimikan/mobile/src/components/growth.strings';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, getByQuotedText, pressButton, renderApp } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const VIEWPORT_HEIGHT = 700;
const END_Y = 4_000;
const END_OFFSET_Y = END_Y - VIEWPORT_HEIGHT;
const DIALOG_FADE_MS = 1_000;
const SPROUT_TITLE = GROWTH_STRINGS.titles[1];

async function openPreview(device: TestDevice, endY = END_Y) {
  await renderApp(device, { name: 'Preview', params: { subSceneId: CHECKOUT_ID } });
  fireEvent(screen.getByTestId('preview-scroll-view'), 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  fireEvent(screen.getByTestId('preview-remainder'), 'layout', {
    nativeEvent: { layout: { y: endY - 50, height: 50 } },
  });
}

async function scrollTo(y: number) {
  fireEvent.scroll(screen.getByTestId('preview-scroll-view'), {
    nativeEvent: { contentOffset: { y } },
  });
  await advanceTime();
}

async function pressLabel(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(DIALOG_FADE_MS);
}

async function closeEgg() {
  fireEvent.press(screen.getByText('知道啦'));
  await advanceTime();
  await advanceTime(DIALOG_FADE_MS);
}

function readProgress(device: TestDevice) {
  return device.launchRuntime().progress.getState();
}

describe('content', () => {
  test.each(['offline', 'sign-in-stalled'] as const)('is complete when %s', async (connection) => {
    const device = createTestDevice();
    device.conditions.connection = connection;
    const { descriptionZh, previewLines, keyPhrases, commonMistakes, tipsZh } = device
      .launchRuntime()
      .catalog.getSubScene(CHECKOUT_ID);

    await openPreview(device);

    const lines = [...previewLines, ...keyPhrases];
    const notes = commonMistakes.map(({ noteZh }) => noteZh);
    for (const text of [descriptionZh, ...lines.map(({ zh }) => zh), ...notes, ...tipsZh]) {
      expect(getByQuotedText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByText('或')).toHaveLength(4);
    expect(screen.getAllByLabelText('朗读')).toHaveLength(lines.length + commonMistakes.length);
    expect(screen.getAllByLabelText('收藏')).toHaveLength(lines.length + commonMistakes.length);
  });

  test('shows romaji after the toggle, and saves the setting', async () => {
    const device = createTestDevice();
    await openPreview(device);
    expect(screen.queryByText(/kādo de onegai/, { hidden: true })).toBeNull();

    fireEvent.press(screen.getByText('显示罗马字'));

    expect(screen.getByText(/kādo de onegai/, { hidden: true })).toBeOnTheScreen();
    expect(device.launchRuntime().settings.getState().showRomaji).toBe(true);
  });

  test('marks each line as play-all speaks it', async () => {
    await openPreview(createTestDevice());

    await pressLabel('播放整段对话');
    await advanceTime(FAKE_UTTERANCE_MS);

    const playingLine = within(screen.getByTestId('playing-line'));
    expect(playingLine.getByLabelText('はい、一枚お願いします。')).toBeOnTheScreen();
  });

  test('bookmarks a dialogue line with its meaning', async () => {
    const device = createTestDevice();
    await openPreview(device);

    fireEvent.press(screen.getAllByLabelText('收藏')[1]);

    expect(device.launchRuntime().bookmarks.getState().lines).toMatchObject([
      { ja: 'はい、一枚お願いします。', zh: '要，请给我一个。' },
    ]);
  });

  test('bookmarks a common mistake with the translation of the same dialogue line', async () => {
    const device = createTestDevice();
    await renderApp(device, { name: 'Preview', params: { subSceneId: 'transport-ic-card' } });

    fireEvent.press(screen.getAllByLabelText('收藏').at(-1));

    expect(device.launchRuntime().bookmarks.getState().lines).toMatchObject([
      { ja: '東京でも使えますか。', zh: '在东京也能用吗？' },
    ]);
  });

  test('bookmarks a common mistake that has no translation with its use', async () => {
    const device = createTestDevice();
    await openPreview(device);

    fireEvent.press(screen.getAllByLabelText('收藏').at(-1));

    expect(device.launchRuntime().bookmarks.getState().lines).toMatchObject([
      { ja: 'カードで払います。', zh: '用在：说明你的付款方式' },
    ]);
  });

  test('stops play-all on request', async () => {
    const device = createTestDevice();
    await openPreview(device);
    await pressLabel('播放整段对话');

    await pressLabel('停止播放');
    await advanceTime(FAKE_UTTERANCE_MS);

    expect(screen.queryByTestId('playing-line')).toBeNull();
    expect(device.speech.utterances).toHaveLength(1);
  });
});

describe('completion', () => {
  test('acceptance check 2: scrolling to the end gives 5 points, once', async () => {
    const device = createTestDevice();
    await openPreview(device);

    await scrollTo(END_OFFSET_Y);
    expect(screen.getByTestId('preview-completion')).toHaveTextContent('预习完成+5 成长值');
    screen.unmount();
    await openPreview(device);
    await scrollTo(END_OFFSET_Y);

    expect(screen.getByTestId('preview-completion')).toHaveTextContent(/又温习了一遍/);
    expect(readProgress(device)).toMatchObject({
      points: 5,
      progressBySubSceneId: { [CHECKOUT_ID]: { previewed: true } },
    });
  });

  test.each([
    { offsetY: END_OFFSET_Y - 1, expectedPoints: 0 },
    { offsetY: END_OFFSET_Y, expectedPoints: 5 },
    { offsetY: END_OFFSET_Y + 1, expectedPoints: 5 },
  ])('at offset $offsetY gives $expectedPoints points', async ({ offsetY, expectedPoints }) => {
    const device = createTestDevice();
    await openPreview(device);

    await scrollTo(offsetY);

    expect(readProgress(device).points).toBe(expectedPoints);
  });

  test('needs no scroll when all of the content fits', async () => {
    const device = createTestDevice();

    await openPreview(device, VIEWPORT_HEIGHT - 100);

    expect(readProgress(device).points).toBe(5);
  });

  test('needs no scroll event when a screen reader activates the last action', async () => {
    const device = createTestDevice();
    await openPreview(device);

    await pressButton('开始练习');
    await advanceTime(DIALOG_FADE_MS);

    expect(readProgress(device).points).toBe(5);
  });

  test('celebrates a new stage once', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 25);
    await openPreview(device);

    await scrollTo(END_OFFSET_Y);
    expect(screen.getByText(SPROUT_TITLE)).toBeOnTheScreen();
    await pressButton('继续');
    await pressLabel('返回');

    expect(screen.queryByText(SPROUT_TITLE)).toBeNull();
    expect(readProgress(device).celebratedStage).toBe(1);
  });
});

describe('Easter egg', () => {
  test('acceptance check 3: the first tap gives 10 points, and each tap plays', async () => {
    const device = createTestDevice();
    await openPreview(device);
    await scrollTo(END_OFFSET_Y);

    await pressLabel('小橘');
    expect(screen.getByTestId('mascot-easter-egg')).toBeOnTheScreen();
    expect(screen.getByText('发现彩蛋 · +10 成长值')).toBeOnTheScreen();
    expect(readProgress(device)).toMatchObject({ eggFound: true, points: 15 });
    await closeEgg();
    await pressLabel('小橘');

    expect(screen.getByTestId('mascot-easter-egg')).toBeOnTheScreen();
    expect(screen.getByText('又被你找到啦')).toBeOnTheScreen();
    expect(readProgress(device).points).toBe(15);
  });

  test('never repeats the previous tip, even after a restart', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    const device = createTestDevice();
    const { travelTipsZh } = device.launchRuntime().catalog;

    for (const expectedTip of travelTipsZh.slice(0, 2)) {
      await openPreview(device);
      await pressLabel('小橘');
      expect(getByQuotedText(expectedTip)).toBeOnTheScreen();
      screen.unmount();
    }
    random.mockRestore();
  });

  test('defers a new stage until its dialog has closed', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 15);
    await openPreview(device);
    await scrollTo(END_OFFSET_Y);

    await pressLabel('小橘');
    expect(screen.queryByText(SPROUT_TITLE)).toBeNull();
    await closeEgg();

    expect(screen.getByText(SPROUT_TITLE)).toBeOnTheScreen();
  });
});
