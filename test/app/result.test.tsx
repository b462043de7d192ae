import {
  buildTurn,
  CHECKOUT_TURNS,
  seedPoints,
  seedUsedSessions,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import type { EndedSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import { screen } from '@testing-library/react-native';
import { closeSession } from '../support/close-session';
import {
  CHECKOUT_LINES,
  OPENING_LINE,
  sendTurns,
  startCheckout,
} from '../support/practice-actions';
import { pressButton, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const RESULT_ROUTE = { name: 'Result', params: { historyIndex: 0 } } as const;
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const MATURE_TITLE = '小橘戴上草帽啦！';

async function openResult(session: Partial<EndedSession> = {}, device = createTestDevice()) {
  closeSession(device, session);
  await renderApp(device, RESULT_ROUTE);
}

/** The model meets every task on the first turn, and no practice reaches a new stage. */
function createDeviceWithOneTurnPractice() {
  const device = createTestDevice();
  seedPoints(device.launchRuntime(), 300);
  device.server.model = createFakeModel([
    { tasksMet: ['bag', 'point-card', 'payment', 'receipt'] },
  ]);
  return device;
}

async function finishPractice() {
  await sendTurns(CHECKOUT_LINES[0]);
  await pressButton('查看成绩');
  expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
}

describe('growth', () => {
  test('acceptance check 12: a score of 50 at 295 points plays the growth to stage 4', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 295);
    device.server.model = createFakeModel([{ tasksMet: ['bag', 'point-card'], quality: 5 }]);
    await startCheckout(device);
    await sendTurns(CHECKOUT_LINES[0]);

    await pressButton('结束');
    await pressButton('结束并查看成绩');

    expect(screen.getByTestId('mascot-growth-4')).toBeOnTheScreen();
    expect(screen.getAllByText(MATURE_TITLE, INCLUDE_HIDDEN)).toHaveLength(1);
    expect(screen.queryByLabelText('总分 50')).toBeNull();

    await pressButton('查看成绩');

    expect(screen.getByLabelText('总分 50')).toBeOnTheScreen();
    expect(screen.getByLabelText('成长值 +15')).toBeOnTheScreen();
    expect(screen.getByTestId('mascot-idle-4')).toBeOnTheScreen();
  });

  test('is not repeated on Home', async () => {
    const device = createTestDevice();
    seedPoints(device.launchRuntime(), 295);
    await openResult({}, device);

    await pressButton('查看成绩');
    await pressButton('关闭');

    expect(screen.getByText('314 成长值')).toBeOnTheScreen();
    expect(screen.queryByText(MATURE_TITLE)).toBeNull();
  });
});

describe('the summary', () => {
  test('shows the figures and corrections of a complete session', async () => {
    await openResult();

    expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
    expect(screen.getByLabelText('总分 91')).toBeOnTheScreen();
    expect(screen.getByLabelText('完成任务 4/4')).toBeOnTheScreen();
    expect(screen.getByLabelText('语言质量 7 / 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('成长值 +19')).toBeOnTheScreen();
    expect(screen.getByLabelText('いいえ、持っていません。')).toBeOnTheScreen();
    expect(screen.getByLabelText('レシートをください。')).toBeOnTheScreen();
    expect(screen.queryByText(/没完成的任务|新纪录|条提示/)).toBeNull();
  });

  test('suggests a reply for each missed task', async () => {
    await openResult({ turns: CHECKOUT_TURNS.slice(0, 2) });

    expect(screen.getByText('有进展，继续加油！')).toBeOnTheScreen();
    expect(screen.getByLabelText('カードでお願いします。')).toBeOnTheScreen();
    expect(screen.getByLabelText('すみません、レシートをもらえますか。')).toBeOnTheScreen();
    expect(screen.queryByText('告诉店员要不要袋子')).toBeNull();
  });

  test('praises Japanese that needs no correction', async () => {
    await openResult({ turns: [buildTurn()] });

    expect(screen.getByText('说得很自然')).toBeOnTheScreen();
  });

  test('does not praise a session held in Chinese', async () => {
    await openResult({ turns: [buildTurn({ inputLanguage: 'chinese', tasksMet: [] })] });

    expect(screen.getByText('敢开口就是第一步')).toBeOnTheScreen();
    expect(screen.getByText('下次试着说日语')).toBeOnTheScreen();
    expect(screen.queryByText('说得很自然')).toBeNull();
  });

  test('has no score or points without a learner turn', async () => {
    await openResult({ turns: [] });

    expect(screen.getByText('这次还没开口')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(总分|成长值)/)).toBeNull();
  });

  test('shows a new best score and the hint count', async () => {
    await openResult({ previousBestScore: 68, hintedTaskIds: ['bag', 'receipt'] });

    expect(screen.getByText('新纪录！之前最高 68 分')).toBeOnTheScreen();
    expect(screen.getByText('用了 2 条提示')).toBeOnTheScreen();
  });

  test('offers a way back when the record is unreadable', async () => {
    await renderApp(createTestDevice(), RESULT_ROUTE);
    expect(screen.getByText('这次的成绩打不开了')).toBeOnTheScreen();

    await pressButton('返回');

    expect(screen.getByText('今天去哪儿练？')).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  test('the transcript button opens the conversation', async () => {
    await openResult();

    await pressButton('查看对话记录');

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
  });

  test('after a retry, closing leads to the Sub-scene screen and then Home', async () => {
    await startCheckout(createDeviceWithOneTurnPractice());
    await finishPractice();
    await pressButton('再练一次');
    await finishPractice();

    await pressButton('关闭');
    expect(screen.getByRole('button', { name: '开始练习' })).toBeOnTheScreen();

    await pressButton('返回');
    expect(screen.getByText('今日还可免费练 1 次')).toBeOnTheScreen();
  });

  test.each([
    { tasksMet: [], expectedLabel: '再练一次' },
    { tasksMet: ['bag'], expectedLabel: '下一个场景' },
  ])(
    'with $tasksMet met, the main action is $expectedLabel',
    async ({ tasksMet, expectedLabel }) => {
      await openResult({ turns: [buildTurn({ tasksMet })] });

      const actions = screen.getAllByRole('button', { name: /再练一次|下一个场景/ });
      expect(actions.at(-1)).toHaveTextContent(expectedLabel);
    },
  );

  test('Next reuses the Sub-scene screen and starts nothing', async () => {
    await startCheckout(createDeviceWithOneTurnPractice());
    await finishPractice();

    await pressButton('下一个场景');
    expect(screen.getByRole('heading', { name: '加热便当' })).toBeOnTheScreen();

    await pressButton('返回');
    expect(screen.getByText('今日还可免费练 2 次')).toBeOnTheScreen();
  });

  test('Next crosses into the following Level', async () => {
    await openResult({ subSceneId: 'convenience-store-parcel-delivery' });

    await pressButton('下一个场景');

    expect(screen.getByRole('heading', { name: '问路' })).toBeOnTheScreen();
  });

  test('the last sub-scene leads to the Levels tab', async () => {
    await openResult({ subSceneId: 'emergency-earthquake' });

    await pressButton('查看全部关卡');

    expect(screen.getByRole('tab', { name: '关卡' })).toBeSelected();
  });

  test('a removed sub-scene keeps its score and cannot be retried', async () => {
    await openResult({ subSceneId: 'removed-sub-scene' });

    expect(screen.getByLabelText('总分 91')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /再练一次/ })).toBeNull();
  });

  test('a locked Retry opens the Paywall', async () => {
    const device = createTestDevice();
    seedUsedSessions(device.launchRuntime(), 3, device.clock.now());
    await openResult({}, device);

    await pressButton('再练一次，今日免费次数已用完');

    expect(screen.getByText('出发前，练到会为止')).toBeOnTheScreen();
  });
});
