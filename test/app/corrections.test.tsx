import { buildTurn, CHECKOUT_TURNS } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { DOUBLE_TAP_INTERVAL_MS } from '@tabimikan/mobile/src/features/corrections/components/ReviewBar';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { closeSession } from '../support/close-session';
import { advanceTime, pressButton, pressTab, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const ORIGINAL = 'いいえ、持ちません。';
const BETTER = 'いいえ、持っていません。';

function createDeviceWithMistake() {
  const device = createTestDevice();
  closeSession(device, { turns: CHECKOUT_TURNS.slice(0, 2) });
  return device;
}

async function pressReviewButton(name: string | RegExp) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

async function submitAttempt(text: string) {
  fireEvent.changeText(screen.getByLabelText('你的回答'), text);
  await pressReviewButton('对答案');
}

async function gradeCard(grade: RegExp) {
  await pressReviewButton('直接看答案');
  await pressReviewButton(grade);
}

describe('the correction list', () => {
  test('leads to the Levels when it is empty', async () => {
    await renderApp(createTestDevice(), { name: 'Corrections' });

    await pressButton('去选一个场景');

    expect(screen.getByRole('tab', { name: '关卡' })).toBeSelected();
  });

  test('groups the cards by sub-scene, a removed one included', async () => {
    const device = createDeviceWithMistake();
    closeSession(device, { subSceneId: 'removed', titleZh: '旧场景' });

    await renderApp(device, { name: 'Corrections' });

    expect(screen.getByText('3 句待复习')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '收银台结账' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '旧场景' })).toBeOnTheScreen();
  });

  test('plays the better line', async () => {
    const device = createDeviceWithMistake();
    await renderApp(device, { name: 'Corrections' });

    await pressButton('朗读');

    expect(device.speech.utterances).toMatchObject([{ text: BETTER }]);
  });

  test('removes a card and restores it on undo', async () => {
    await renderApp(createDeviceWithMistake(), { name: 'Corrections' });

    await pressButton(`移除「${BETTER}」`);
    expect(screen.getByText('错句本还是空的')).toBeOnTheScreen();
    await pressButton('撤销');

    expect(screen.getByLabelText(BETTER)).toBeOnTheScreen();
  });

  test('drops a damaged card from the due count', async () => {
    const device = createTestDevice();
    const { storage } = device.services;
    closeSession(device);
    storage.set(storage.getAllKeys().find((key) => key.startsWith('corrections/card/')) ?? '', '{');

    await renderApp(device, { name: 'Corrections' });

    expect(screen.getByText('1 句待复习')).toBeOnTheScreen();
  });

  test('is empty after a progress reset', async () => {
    await renderApp(createDeviceWithMistake());
    await pressTab('我的');
    await pressButton('重置学习进度');
    await pressButton('确认重置');

    await pressTab('首页');
    await pressButton(/错句本/);

    expect(screen.getByText('错句本还是空的')).toBeOnTheScreen();
  });
});

describe('a review', () => {
  test('shows the old line in context, and the answer only on request', async () => {
    await renderApp(createDeviceWithMistake(), { name: 'Review' });
    expect(screen.getByText('对方：好的。请问有积分卡吗？')).toBeOnTheScreen();
    expect(screen.getByLabelText(ORIGINAL)).toBeOnTheScreen();
    expect(screen.queryByLabelText(BETTER)).toBeNull();

    await pressReviewButton('直接看答案');

    expect(screen.getByLabelText(BETTER)).toBeOnTheScreen();
    expect(screen.getByText(/固定用/)).toBeOnTheScreen();
  });

  test('asks for a hinted task in Japanese', async () => {
    const device = createTestDevice();
    const { catalog } = closeSession(device, { turns: [], hintedTaskIds: ['bag'] });
    const [task] = catalog.getSubScene('convenience-store-checkout').tasks;

    await renderApp(device, { name: 'Review' });

    expect(screen.getByText('用日语怎么说？')).toBeOnTheScreen();
    expect(screen.getByText(task?.promptZh ?? '')).toBeOnTheScreen();
  });

  test.each([
    ['iie motte imasen', '说对了！'],
    [ORIGINAL, '你的说法不太一样'],
  ])('answers the attempt %s with %s', async (attempt, expectedTitle) => {
    await renderApp(createDeviceWithMistake(), { name: 'Review' });

    await submitAttempt(attempt);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('checks an attempt from the single row above the keyboard', async () => {
    const keyboardState = jest.mocked(useKeyboardState);
    await keyboardState.withImplementation(
      () => true,
      async () => {
        await renderApp(createDeviceWithMistake(), { name: 'Review' });
        expect(screen.queryByRole('button', { name: '直接看答案' })).toBeNull();

        await submitAttempt(BETTER);
      },
    );

    expect(screen.getByText('说对了！')).toBeOnTheScreen();
  });

  test('puts a dictated attempt in the input for the learner to check', async () => {
    const device = createDeviceWithMistake();
    device.speech.transcript = 'いいえ持っていません';
    await renderApp(device, { name: 'Review' });

    await pressReviewButton('用语音回答');
    await pressButton('说完了');
    expect(screen.getByLabelText('你的回答')).toHaveDisplayValue('いいえ持っていません');
    await pressReviewButton('对答案');

    expect(screen.getByText('说对了！')).toBeOnTheScreen();
  });

  test('works offline and earns no points', async () => {
    const device = createDeviceWithMistake();
    const expectedPoints = device.launchRuntime().progress.getState().points;
    device.conditions.connection = 'offline';
    await renderApp(device, { name: 'Review' });

    await gradeCard(/会了/);

    expect(screen.getByText('都复习完啦！')).toBeOnTheScreen();
    expect(device.launchRuntime().progress.getState().points).toBe(expectedPoints);
  });

  test('makes a card due again after the shown interval', async () => {
    const device = createDeviceWithMistake();
    await renderApp(device, { name: 'Corrections' });

    await pressButton('开始复习');
    await gradeCard(/会了，3 天后/);
    await pressReviewButton('完成');
    expect(screen.getByText('下次复习：3 天后')).toBeOnTheScreen();
    act(() => device.clock.setTime(new Date(2027, 2, 13)));
    await advanceTime();

    expect(screen.getByText('1 句待复习')).toBeOnTheScreen();
  });

  test('keeps the grades so far when the app is killed', async () => {
    const device = createTestDevice();
    closeSession(device);
    await renderApp(device, { name: 'Review' });
    await gradeCard(/还不会，明天/);
    expect(screen.getByText('2/2')).toBeOnTheScreen();
    screen.unmount();

    await renderApp(device, { name: 'Corrections' });

    expect(screen.getByText('1 句待复习')).toBeOnTheScreen();
  });

  test('does not take the second tap of a double tap as a grade', async () => {
    await renderApp(createDeviceWithMistake(), { name: 'Review' });
    await pressReviewButton('直接看答案');

    await advanceTime(DOUBLE_TAP_INTERVAL_MS - 1);
    await pressButton(/有点难/);

    expect(screen.getByText('参考答案')).toBeOnTheScreen();
  });

  test('offers another round after ten cards', async () => {
    const device = createTestDevice();
    const turns = Array.from({ length: 11 }, (_, index) =>
      buildTurn({ correction: { better: `${index}枚ください。`, betterKana: null, noteZh: '注' } }),
    );
    closeSession(device, { turns });
    await renderApp(device, { name: 'Review' });

    for (let index = 0; index < 10; index += 1) await gradeCard(/有点难/);
    expect(screen.getByText('还有 1 句待复习')).toBeOnTheScreen();
    await pressReviewButton('再来一组');

    expect(screen.getByText('1/1')).toBeOnTheScreen();
  });
});
