import { createFakeModel, VALID_OUTPUT } from '@tabimikan/functions/test/fake-model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  CHECKOUT_LINES,
  readActiveSession,
  readClosedSession,
  readFreeSessionCount,
  restartAtPractice,
  resumeCheckout,
  sendTurns,
  waitForClosingLine,
} from '../support/practice-actions';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const [BAG_LINE] = CHECKOUT_LINES;
const LEAVE_TITLE = '要离开对话吗？';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function readPoints() {
  return device.launchRuntime().progress.getState().points;
}

describe('leaving', () => {
  test('aborts the session after confirmation, with no points and no refund', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    await pressButton('离开对话');
    await pressButton('直接离开');

    expect(screen.getByText('今天去哪儿练？')).toBeOnTheScreen();
    expect(readClosedSession(device)).toMatchObject({ state: 'aborted', isRefunded: false });
    expect(readPoints()).toBe(0);
    expect(readFreeSessionCount(device)).toBe(2);
  });

  test('keeps the session when the learner stays', async () => {
    await resumeCheckout(device);
    await pressButton('离开对话');
    await pressButton('继续对话');
    await sendTurns(BAG_LINE);

    expect(readActiveSession(device)?.turns).toHaveLength(1);
  });

  test('scores the session when the learner ends it instead', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    await pressButton('离开对话');
    await pressButton('结束并查看成绩');

    expect(screen.getByText('有进展，继续加油！')).toBeOnTheScreen();
  });

  test('asks for confirmation on the system back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await resumeCheckout(device);
    act(() => addListener.mock.calls.forEach(([, listener]) => Reflect.apply(listener, null, [])));

    expect(screen.getByText(LEAVE_TITLE)).toBeOnTheScreen();
    expect(readActiveSession(device)).not.toBeNull();
  });

  test('opens Result when the conversation is already finished', async () => {
    await resumeCheckout(device);
    await sendTurns(...CHECKOUT_LINES);
    await pressButton('离开对话');

    expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('scores the turns so far after confirmation', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE);
    await pressButton('结束');
    expect(screen.getByText(/还差 3 个任务/)).toBeOnTheScreen();

    await pressButton('结束并查看成绩');

    expect(screen.getByText('有进展，继续加油！')).toBeOnTheScreen();
    expect(readClosedSession(device)).toMatchObject({ result: { tasksMet: ['bag'] } });
  });

  test('gives no points with no learner turn', async () => {
    await resumeCheckout(device);
    await pressButton('结束');
    await pressButton('仍然结束');

    expect(screen.getByText('这次还没开口')).toBeOnTheScreen();
    expect(readPoints()).toBe(0);
  });

  test('opens Result for a conversation that finished before a restart', async () => {
    await resumeCheckout(device);
    await sendTurns(...CHECKOUT_LINES);
    await restartAtPractice(device);
    await waitForClosingLine();

    expect(screen.getByText('任务全部完成！')).toBeOnTheScreen();
  });

  test('waits for the button once the learner touches the finished conversation', async () => {
    await resumeCheckout(device);
    await sendTurns(...CHECKOUT_LINES);
    fireEvent(screen.getByTestId('message-list'), 'touchStart');
    await waitForClosingLine();
    expect(readActiveSession(device)).not.toBeNull();

    await pressButton('查看成绩');
    expect(screen.getByRole('button', { name: '再练一次' })).toBeOnTheScreen();
  });

  test('opens Result automatically after a touch before the last turn', async () => {
    await resumeCheckout(device);
    fireEvent(screen.getByTestId('message-list'), 'touchStart');
    await sendTurns(...CHECKOUT_LINES);
    await waitForClosingLine();

    expect(screen.getByRole('button', { name: '再练一次' })).toBeOnTheScreen();
  });

  test('does not open Result while a correction is open', async () => {
    await resumeCheckout(device);
    await sendTurns(BAG_LINE, 'いいえ、持ちません。', ...CHECKOUT_LINES.slice(2));
    await pressButton('有更好的说法');
    await waitForClosingLine();
    expect(readActiveSession(device)).not.toBeNull();

    await pressButton('知道了');
    await waitForClosingLine();
    expect(screen.getByRole('button', { name: '再练一次' })).toBeOnTheScreen();
  });
});

describe('End tapped while turn 12 meets the last task', () => {
  const REPLY_DELAY_MS = 100;

  beforeEach(async () => {
    device.server.model = createFakeModel([{ tasksMet: ['bag', 'point-card', 'payment'] }]);
    await resumeCheckout(device);
    await sendTurns(...Array<string>(11).fill('はい。'));
    const output = JSON.stringify({ ...VALID_OUTPUT, tasksMet: ['receipt'] });
    device.server.model = {
      complete: () =>
        new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS, { output, usage: null })),
    };
    await sendTurns('レシートをお願いします。');
    await pressButton('结束');
  });

  function expectOneResult(expectedPoints: number) {
    expect(screen.getAllByRole('button', { name: '再练一次' })).toHaveLength(1);
    expect(device.launchRuntime().history.getState().sessionCount).toBe(1);
    expect(readPoints()).toBe(expectedPoints);
  }

  test('scores 12 turns once when the reply comes before the confirmation', async () => {
    await advanceTime(REPLY_DELAY_MS);
    await waitForClosingLine();

    expectOneResult(20);
  });

  test('scores 11 turns once when the confirmation comes before the reply', async () => {
    await pressButton('结束并查看成绩');
    await waitForClosingLine();

    expectOneResult(18);
  });
});
