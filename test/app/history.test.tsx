import { buildEndedSession } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { fireEvent, screen } from '@testing-library/react-native';
import { closeSession } from '../support/close-session';
import { advanceTime, pressButton, pressTab, renderApp } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const TRANSCRIPT_ROUTE = { name: 'Transcript', params: { historyIndex: 0 } } as const;

function appendSessions(device: TestDevice, count: number) {
  const { history } = device.launchRuntime();
  for (let index = 0; index < count; index += 1) {
    history.appendSession(buildEndedSession({ id: `${index}`, titleZh: `场景${index}` }));
  }
}

describe('the history', () => {
  test('leads to the Levels when it is empty', async () => {
    await renderApp(createTestDevice(), { name: 'History' });

    await pressButton('去选一个场景');

    expect(screen.getByRole('tab', { name: '关卡' })).toBeSelected();
  });

  test('lists the newest session first and skips a damaged one', async () => {
    const device = createTestDevice();
    appendSessions(device, 3);
    device.services.storage.set('history/session/1', '{');

    await renderApp(device, { name: 'History' });

    const titles = screen.getAllByText(/^场景\d$/);
    expect(titles).toHaveLength(2);
    expect(titles[0]).toHaveTextContent('场景2');
    expect(titles[1]).toHaveTextContent('场景0');
  });

  test('puts one date heading over the sessions of each day', async () => {
    const device = createTestDevice();
    const times = [
      [2026, 11, 31],
      [2027, 2, 8],
      [2027, 2, 9],
      [2027, 2, 10],
      [2027, 2, 10],
    ] as const;
    for (const [year, month, day] of times) {
      closeSession(device, { endedAt: new Date(year, month, day, 9).toISOString() });
    }

    await renderApp(device, { name: 'History' });

    for (const name of ['今天', '昨天', '3月8日', '2026年12月31日']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test.each([
    [buildEndedSession(), /91 分/],
    [buildEndedSession({ turns: [] }), /未完成/],
    [{ ...buildEndedSession(), state: 'aborted', isRefunded: false } as const, /未完成/],
    [{ ...buildEndedSession(), state: 'aborted', isRefunded: true } as const, /未扣次数/],
  ])('shows the outcome of session %#', async (session, outcome) => {
    const device = createTestDevice();
    device.launchRuntime().history.appendSession(session);

    await renderApp(device, { name: 'History' });

    expect(screen.getByRole('button', { name: /收银台结账/ })).toHaveTextContent(outcome);
  });

  test('reads 20 sessions at a time', async () => {
    const device = createTestDevice();
    appendSessions(device, 100);
    const getString = jest.spyOn(device.services.storage, 'getString');
    const countReads = () =>
      getString.mock.calls.filter(([key]) => key.startsWith('history/session/')).length;

    await renderApp(device, { name: 'History' });
    expect(countReads()).toBe(20);
    fireEvent(screen.getByTestId('history-list'), 'endReached');
    await advanceTime();

    expect(countReads()).toBe(40);
  });

  test('is empty after a progress reset', async () => {
    const device = createTestDevice();
    closeSession(device);
    await renderApp(device);
    await pressTab('我的');
    await pressButton('重置学习进度');
    await pressButton('确认重置');

    await pressButton(/练习记录/);

    expect(screen.getByText('还没有练习记录')).toBeOnTheScreen();
  });
});

describe('a transcript', () => {
  test('shows the score, every line and the corrections', async () => {
    const device = createTestDevice();
    const session = closeSession(device).history.readSession(0);
    await renderApp(device, { name: 'History' });

    await pressButton(/收银台结账/);

    expect(screen.getByLabelText('总分 91')).toBeOnTheScreen();
    expect(session?.turns).toHaveLength(4);
    for (const { text, replyJa } of session?.turns ?? []) {
      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(screen.getByLabelText(replyJa)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('レシートをください。')).toBeOnTheScreen();
  });

  test('translates and plays a line', async () => {
    const device = createTestDevice();
    closeSession(device, { turns: [] });
    await renderApp(device, TRANSCRIPT_ROUTE);

    await pressButton('显示中文');
    await pressButton('朗读');

    expect(screen.getByText('欢迎光临。需要购物袋吗？')).toBeOnTheScreen();
    expect(device.speech.utterances).toHaveLength(1);
  });

  test('starts the sub-scene again', async () => {
    const device = createTestDevice();
    closeSession(device);
    await renderApp(device, TRANSCRIPT_ROUTE);

    await pressButton('再练一次');
    await pressButton('同意并开始');

    expect(device.launchRuntime().currentSession.getActiveSession()?.titleZh).toBe('收银台结账');
  });

  test('offers no practice for a sub-scene that the content no longer has', async () => {
    const device = createTestDevice();
    closeSession(device, { subSceneId: 'removed' });

    await renderApp(device, TRANSCRIPT_ROUTE);

    expect(screen.getByLabelText('总分 91')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '再练一次' })).toBeNull();
  });

  test('explains a damaged record', async () => {
    const device = createTestDevice();
    closeSession(device);
    device.services.storage.set('history/session/0', '{');

    await renderApp(device, TRANSCRIPT_ROUTE);

    expect(screen.getByText('这条记录打不开了')).toBeOnTheScreen();
  });
});
