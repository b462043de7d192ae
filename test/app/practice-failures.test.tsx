import { CallableError } from '@tabimikan/core';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { CALL_TIMEOUT_MS } from '@tabimikan/mobile/src/platform/backend/backend.client';
import { screen } from '@testing-library/react-native';
import {
  CHECKOUT_LINES,
  getComposerInput,
  OPENING_LINE,
  readActiveSession,
  readClosedSession,
  readFreeSessionCount,
  restartAtPractice,
  resumeCheckout,
  sendTurns,
  startCheckout,
} from '../support/practice-actions';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice, type Connection, type TestDevice } from '../support/test-device';

const [BAG_LINE, POINT_CARD_LINE] = CHECKOUT_LINES;
const TIMEOUT_MESSAGE = '回复超时，请重试';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function expectUnansweredTurn(message: string) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText(BAG_LINE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '重试' })).toBeOnTheScreen();
  expect(screen.getByText('还可说 12 轮')).toBeOnTheScreen();
}

async function failThreeTimes() {
  device.conditions.connection = 'server-unreachable';
  await sendTurns(BAG_LINE);
  await pressButton('重试');
  await pressButton('重试');
  device.conditions.connection = 'online';
}

function expireServerSession() {
  for (const path of device.server.documents.keys()) {
    if (path.includes('/sessions/')) device.server.documents.delete(path);
  }
}

test('acceptance check 11: three timeouts abort the session and refund it', async () => {
  device.server.model = createFakeModel(['timeout']);
  await resumeCheckout(device);
  expect(readFreeSessionCount(device)).toBe(2);

  await sendTurns(BAG_LINE);
  for (let retryCount = 0; retryCount < 2; retryCount += 1) {
    await advanceTime(CALL_TIMEOUT_MS);
    expectUnansweredTurn(TIMEOUT_MESSAGE);
    await pressButton('重试');
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
  }
  await advanceTime(CALL_TIMEOUT_MS);

  expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/免费次数已退回/)).toBeOnTheScreen();
  expect(readClosedSession(device)).toMatchObject({ state: 'aborted', turns: [] });
  expect(readFreeSessionCount(device)).toBe(3);
});

test.each<[Connection, string]>([
  ['offline', '需要网络'],
  ['sign-in-stalled', '需要网络'],
  ['server-unreachable', '连不上服务器，请稍后重试'],
  ['response-lost', TIMEOUT_MESSAGE],
])('a connection that is %s shows %s, and a retry counts one turn', async (connection, message) => {
  await resumeCheckout(device);
  device.conditions.connection = connection;
  await sendTurns(BAG_LINE);
  await advanceTime(CALL_TIMEOUT_MS);
  expectUnansweredTurn(message);

  device.conditions.connection = 'online';
  await pressButton('重试');

  expect(screen.getByText('还可说 11 轮')).toBeOnTheScreen();
  expect(device.server.modelCallCount).toBe(1);
});

test.each([
  ['refusal', '对方没法回答这句，换个说法试试'],
  ['malformed', '对方的回复出了错，请重试'],
] as const)('a model %s shows %s', async (response, message) => {
  device.server.model = createFakeModel([response]);
  await resumeCheckout(device);
  await sendTurns(BAG_LINE);

  expectUnansweredTurn(message);
});

test.each([
  ['rate-limit', '发得太快了，歇一分钟再试'],
  ['model-unavailable', '服务暂时出了问题，请稍后重试'],
] as const)('the reason %s shows %s', async (reason, message) => {
  await resumeCheckout(device);
  device.server.handleRequest = () => Promise.reject(new CallableError(reason, 'Test failure'));
  await sendTurns(BAG_LINE);

  expectUnansweredTurn(message);
});

test('moves a failed turn to the field, where an edit replaces it', async () => {
  await resumeCheckout(device);
  device.conditions.connection = 'offline';
  await sendTurns('ふくろ');
  await pressButton('修改');
  expect(getComposerInput()).toHaveDisplayValue('ふくろ');

  device.conditions.connection = 'online';
  await sendTurns(BAG_LINE);

  expect(readActiveSession(device)?.turns).toMatchObject([{ text: BAG_LINE }]);
  expect(screen.queryByText('ふくろ')).toBeNull();
});

test('returns an edit to the field when the server had stored the earlier text', async () => {
  await resumeCheckout(device);
  device.conditions.connection = 'response-lost';
  await sendTurns(BAG_LINE);
  await advanceTime(CALL_TIMEOUT_MS);

  device.conditions.connection = 'online';
  await sendTurns('袋はいりません。');

  expect(screen.getByText(BAG_LINE)).toBeOnTheScreen();
  expect(getComposerInput()).toHaveDisplayValue('袋はいりません。');
});

test('offers to retry a turn that was in flight when the app was killed', async () => {
  await resumeCheckout(device);
  device.conditions.connection = 'response-lost';
  await sendTurns(BAG_LINE);
  device.conditions.connection = 'online';
  await restartAtPractice(device);
  expectUnansweredTurn('上一句还没收到回复');

  await pressButton('重试');

  expect(screen.getByText('任务 1 完成')).toBeOnTheScreen();
});

test('starts a new session from an aborted one', async () => {
  await startCheckout(device);
  await failThreeTimes();
  await pressButton('重新开始');

  expect(await screen.findByText('还可说 12 轮')).toBeOnTheScreen();
  expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
  expect(readFreeSessionCount(device)).toBe(2);
});

test('does not mention a refund to a subscriber', async () => {
  await resumeCheckout(device);
  device.launchRuntime().currentSession.update(({ session }) => ({
    session: session && { ...session, allowanceDate: null },
  }));
  await restartAtPractice(device);
  await failThreeTimes();

  expect(screen.getByText('对话中断了')).toBeOnTheScreen();
  expect(screen.queryByText(/免费次数/)).toBeNull();
});

test('explains an expired session, then scores its saved turns', async () => {
  await resumeCheckout(device);
  await sendTurns(BAG_LINE);
  expireServerSession();
  await sendTurns(POINT_CARD_LINE);
  expect(screen.getByText('这次对话已过期')).toBeOnTheScreen();

  await pressButton('查看成绩');

  expect(screen.getByText('有进展，继续加油！')).toBeOnTheScreen();
});

test('refunds a session that expired with no turn', async () => {
  await resumeCheckout(device);
  expireServerSession();
  await sendTurns(BAG_LINE);

  expect(screen.getByText('这次对话已过期。\n免费次数已退回。')).toBeOnTheScreen();
  expect(readFreeSessionCount(device)).toBe(3);
});
