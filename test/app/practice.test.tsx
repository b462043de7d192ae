import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import * as aiMessageModule from '@tabimikan/mobile/src/components/chat/AiMessage';
import * as learnerMessageModule from '@tabimikan/mobile/src/components/chat/LearnerMessage';
import { MOTION } from '@tabimikan/ui';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  CHECKOUT_LINES,
  delayServerResponses,
  getComposerInput,
  OPENING_LINE,
  readActiveSession,
  readClosedSession,
  restartAtPractice,
  resumeCheckout,
  sendTurns,
  slowDownModel,
  streamReply,
  typeText,
  waitForClosingLine,
} from '../support/practice-actions';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

jest.mock('expo-haptics');

const [BAG_LINE, POINT_CARD_LINE] = CHECKOUT_LINES;

let device: TestDevice;

beforeEach(() => {
  jest.clearAllMocks();
  device = createTestDevice();
});

describe('a conversation', () => {
  test('acceptance check 5: meeting every task ends the session and opens Result', async () => {
    await resumeCheckout(device);
    await sendTurns(...CHECKOUT_LINES);

    expect(screen.getByRole('button', { name: /已完成 4\/4/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '发送' })).toBeNull();
    await waitForClosingLine();

    expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
    expect(screen.getByText('+20')).toBeOnTheScreen();
    expect(readClosedSession(device)).toMatchObject({ state: 'ended', result: { score: 100 } });
  });

  test('acceptance check 6: the 12th turn ends the session and opens Result', async () => {
    device.server.model = createFakeModel();
    await resumeCheckout(device);
    await sendTurns(...Array<string>(11).fill('すみません。'));
    expect(screen.getByText('最后 1 轮')).toBeOnTheScreen();

    await sendTurns('すみません。');
    await waitForClosingLine();

    expect(screen.getByRole('button', { name: '再练一次' })).toBeOnTheScreen();
    expect(readClosedSession(device)?.turns).toHaveLength(12);
  });

  test('makes one model call for each learner turn, and none to open or score', async () => {
    await resumeCheckout(device);
    await sendTurns(...CHECKOUT_LINES);
    await pressButton('查看成绩');

    expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
    expect(device.server.modelCallCount).toBe(CHECKOUT_LINES.length);
  });

  test('signals a met task with a chip, a haptic and an announcement', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);

    expect(screen.getByText('任务 1 完成')).toBeOnTheScreen();
    expect(screen.getByText('还可说 11 轮')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '任务完成：告诉店员要不要袋子。对方回复了',
    );
  });

  test('gives no haptic for a turn that meets no task', async () => {
    await resumeCheckout(device);
    await sendTurns('バナナです。');

    expect(screen.getByText('还可说 11 轮')).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test('states the situation above the opening line', async () => {
    await resumeCheckout(device);

    expect(screen.getByText(/你拿着饭团/)).toBeOnTheScreen();
  });

  test('toggles the translation of a message', async () => {
    await resumeCheckout(device);
    await pressButton('显示中文');
    expect(screen.getByText('欢迎光临。需要购物袋吗？')).toBeOnTheScreen();

    await pressButton('隐藏中文');
    expect(screen.queryByText('欢迎光临。需要购物袋吗？')).toBeNull();
  });

  test('shows romaji back as Japanese', async () => {
    const transliteratedInput = '袋をください。';
    device.server.model = createFakeModel([{ inputLanguage: 'romaji', transliteratedInput }]);
    await resumeCheckout(device);
    await sendTurns('hukuro o kudasai');

    expect(screen.getByText(transliteratedInput)).toBeOnTheScreen();
    expect(screen.getByText('hukuro o kudasai')).toBeOnTheScreen();
  });

  test('opens the correction of a turn from its chip', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE, 'いいえ、持ちません。');
    await pressButton('有更好的说法');

    expect(screen.getByLabelText('いいえ、持っていません。')).toBeOnTheScreen();
    expect(screen.getByText(/听起来像“我不拿”/)).toBeOnTheScreen();
  });

  test('renders no earlier message for a keystroke or a streamed chunk', async () => {
    const renderAiMessage = jest.spyOn(aiMessageModule, 'AiMessage');
    const renderLearnerMessage = jest.spyOn(learnerMessageModule, 'LearnerMessage');
    const getRenderCount = () =>
      renderAiMessage.mock.calls.length + renderLearnerMessage.mock.calls.length;
    await resumeCheckout(device, { shouldReadRepliesAloud: false });
    await sendTurns(BAG_LINE);
    await advanceTime(1);

    const countBeforeTyping = getRenderCount();
    ['も', 'もっ', '持って'].forEach(typeText);
    expect(countBeforeTyping).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(countBeforeTyping);

    slowDownModel(device);
    await sendTurns(POINT_CARD_LINE);
    const renderCounts = new Set<number>();
    const streamedTexts = new Set<unknown>();
    await streamReply(() => {
      renderCounts.add(getRenderCount());
      streamedTexts.add(screen.getAllByRole('group').at(-1)?.props['aria-label']);
    });
    expect(streamedTexts.size).toBeGreaterThan(2);
    expect(renderCounts.size).toBe(1);
  });

  test('offers a way back when no session is active', async () => {
    await renderApp(device, { name: 'Practice' });
    await pressButton('返回');

    expect(screen.getByText('今天去哪儿练？')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  function setWindowHeight(height: number) {
    Dimensions.set({ window: { width: 390, height, scale: 3, fontScale: 1 } });
  }

  beforeEach(() => setWindowHeight(844));

  test.each([
    [699, false],
    [700, true],
    [701, true],
  ])('at a window height of %i starts with expanded = %s', async (height, expanded) => {
    setWindowHeight(height);
    await resumeCheckout(device);

    expect(screen.getByRole('button', { name: /任务清单/, expanded })).toBeOnTheScreen();
  });

  test('collapses to the current task on a tap', async () => {
    await resumeCheckout(device);
    expect(screen.getByText('主动向店员要小票')).toBeOnTheScreen();

    await pressButton(/任务清单/);

    expect(screen.getByText('告诉店员要不要袋子')).toBeOnTheScreen();
    expect(screen.queryByText('主动向店员要小票')).toBeNull();
  });

  test('is collapsed while the keyboard is visible', async () => {
    const useKeyboardStateMock = jest.mocked(useKeyboardState);
    const getDefaultState = useKeyboardStateMock.getMockImplementation();
    useKeyboardStateMock.mockImplementation(() => true);
    await resumeCheckout(device);

    expect(screen.getByRole('button', { name: /任务清单/ })).toBeCollapsed();
    useKeyboardStateMock.mockImplementation(getDefaultState);
  });
});

describe('hints', () => {
  test('suggests the replies of the first unmet task, and records the hint', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    await pressButton('提示');
    expect(screen.getByLabelText(POINT_CARD_LINE)).toBeOnTheScreen();
    expect(screen.getByText('我没有。')).toBeOnTheScreen();

    await pressButton('换一句');
    await pressButton('填入');

    expect(getComposerInput()).toHaveDisplayValue('はい、これです。');
    expect(readActiveSession(device)?.hintedTaskIds).toEqual(['point-card']);
  });

  test('restores the text that a hint replaced', async () => {
    await resumeCheckout(device);
    typeText('ふくろ');
    await pressButton('提示');
    await pressButton('填入');
    await pressButton('撤销');

    expect(getComposerInput()).toHaveDisplayValue('ふくろ');
  });

  test('withdraws the undo action when the composer closes', async () => {
    await resumeCheckout(device);
    typeText('ふくろ');
    await pressButton('提示');
    await pressButton('填入');
    await pressButton('结束');
    await pressButton('仍然结束');
    await advanceTime(MOTION.fadeMs);

    expect(screen.queryByRole('button', { name: '撤销' })).toBeNull();
  });

  test("fills in the model's hint after Chinese input", async () => {
    const hint = { ja: '袋をください。', kana: 'ふくろ を ください。', zh: '请给我袋子。' };
    device.server.model = createFakeModel([{ inputLanguage: 'chinese', hint }]);
    await resumeCheckout(device);
    await sendTurns('我要一个袋子');
    expect(screen.getByText('对方听不懂中文。试试说：')).toBeOnTheScreen();
    expect(screen.getByText(hint.zh)).toBeOnTheScreen();

    await pressButton('填入');
    expect(getComposerInput()).toHaveDisplayValue(hint.ja);
  });

  test('shows the typing tip only until it is dismissed', async () => {
    await resumeCheckout(device);
    expect(screen.getByText('没有日语键盘也能练')).toBeOnTheScreen();

    await pressButton('知道了');
    await restartAtPractice(device);

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(screen.queryByText('没有日语键盘也能练')).toBeNull();
  });
});

describe('reporting a reply', () => {
  const getReports = () =>
    [...device.server.documents].flatMap(([path, data]) => (path.includes('reports') ? data : []));

  test('sends the turn and the reason', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    await pressButton('举报这条回复');
    await pressButton('日语有错误');

    expect(await screen.findByText('已收到，谢谢你的反馈')).toBeOnTheScreen();
    expect(getReports()).toMatchObject([{ turnIndex: 0, reason: 'incorrect-japanese' }]);
  });

  test('does not close another sheet when a slow report completes', async () => {
    const latencyMs = 5_000;
    const correction = {
      better: '袋をください。',
      betterKana: 'ふくろ を ください。',
      noteZh: '要用礼貌体。',
    };
    device.server.model = createFakeModel([{ correction }]);
    await resumeCheckout(device);
    await sendTurns('ふくろ、ほしい。');
    delayServerResponses(device, latencyMs);
    await pressButton('举报这条回复');
    await pressButton('日语有错误');
    await pressButton('取消');
    await pressButton('有更好的说法');

    await advanceTime(latencyMs);
    await advanceTime(MOTION.fadeMs);

    expect(getReports()).toHaveLength(1);
    expect(screen.getByText('这样说更好')).toBeOnTheScreen();
  });

  test('keeps the sheet open after a failure', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    device.conditions.connection = 'offline';
    await pressButton('举报这条回复');
    await pressButton('日语有错误');

    expect(screen.getByText('没能提交，请检查网络后再试一次')).toBeOnTheScreen();
    expect(screen.getByText('哪里有问题？')).toBeOnTheScreen();
    expect(getReports()).toEqual([]);
  });
});
