import { FAKE_RECOGNITION_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-recognizer';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  CHECKOUT_LINES,
  getComposerInput,
  readActiveSession,
  restartAtPractice,
  resumeCheckout,
  sendTurns,
  slowDownModel,
  streamReply,
  typeText,
} from '../support/practice-actions';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const [BAG_LINE, POINT_CARD_LINE] = CHECKOUT_LINES;

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await resumeCheckout(device);
});

function getSendButton() {
  return screen.getByRole('button', { name: '发送' });
}

test.each([
  ['empty', '', true],
  ['blank', ' \u3000', true],
  ['1 character', 'あ', false],
  ['200 characters', 'あ'.repeat(200), false],
  ['201 characters', 'あ'.repeat(201), true],
])('with %s text, Send is disabled only when the text is invalid', (_name, text, isDisabled) => {
  typeText(text);

  expect(screen.getByRole('button', { name: '发送', disabled: isDisabled })).toBeOnTheScreen();
});

test.each([
  [179, 0],
  [180, 1],
  [181, 1],
])('at %i characters shows %i counter', (length, expectedCount) => {
  typeText('あ'.repeat(length));

  expect(screen.queryAllByText(`${length}/200`)).toHaveLength(expectedCount);
});

test('keeps a word intact that is composed at 198 characters', () => {
  const input = getComposerInput();
  const text = `${'あ'.repeat(198)}おねがい`;
  typeText('あ'.repeat(198));
  typeText(text);

  expect(getComposerInput()).toBe(input);
  expect(input.props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
  expect(input.props).not.toHaveProperty('value');
  expect(input.props).not.toHaveProperty('maxLength');
  expect(device.launchRuntime().currentSession.readDraft()).toBe(text);
  expect(screen.getByText('最多 200 个字，删掉一些再发')).toBeOnTheScreen();
});

test('sends nothing when Enter confirms an IME candidate', async () => {
  typeText('ふくろ');
  fireEvent(getComposerInput(), 'keyPress', { nativeEvent: { key: 'Enter' } });
  typeText('袋');
  await advanceTime();

  expect(device.server.modelCallCount).toBe(0);
});

test.each([
  ['valid', BAG_LINE, 1],
  ['over-long', 'あ'.repeat(201), 0],
])("the keyboard's send key sends only valid text: %s", async (_name, text, expectedCallCount) => {
  typeText(text);
  fireEvent(getComposerInput(), 'submitEditing');
  await advanceTime();

  expect(device.server.modelCallCount).toBe(expectedCallCount);
});

test('keeps text typed during a reply, and enables Send when the reply is complete', async () => {
  slowDownModel(device);
  await sendTurns(BAG_LINE);
  typeText(POINT_CARD_LINE);
  expect(getSendButton()).toBeDisabled();

  await streamReply();
  await pressButton('发送');
  await streamReply();

  expect(readActiveSession(device)?.turns.map(({ text }) => text)).toEqual([
    BAG_LINE,
    POINT_CARD_LINE,
  ]);
});

test('restores the draft after a restart', async () => {
  typeText('ふくろを');
  await restartAtPractice(device);

  expect(getComposerInput()).toHaveDisplayValue('ふくろを');
  expect(getSendButton()).toBeEnabled();
});

test('does not restore text that was sent', async () => {
  await sendTurns(BAG_LINE);
  await restartAtPractice(device);

  expect(getComposerInput()).toHaveDisplayValue('');
});

test('scrolls to the last message when the keyboard shrinks the list', async () => {
  await sendTurns(...Array<string>(6).fill('すみません。'));
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd);
  scrollToEnd.mockClear();

  fireEvent(screen.getByTestId('message-list'), 'layout');

  expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

test('appends dictation to the field without sending it', async () => {
  device.speech.transcript = 'お願いします';
  typeText('カードで');
  await pressButton('语音输入');
  expect(screen.getByText('正在听，请说日语')).toBeOnTheScreen();
  expect(device.speech.contextualStrings).toContain(BAG_LINE);

  await advanceTime(FAKE_RECOGNITION_MS);

  expect(getComposerInput()).toHaveDisplayValue('カードでお願いします');
  expect(device.server.modelCallCount).toBe(0);
});

test('explains a denied microphone, and still accepts typing', async () => {
  device.speech.microphone = 'denied';
  await pressButton('语音输入');
  expect(screen.getByText('还不能用麦克风')).toBeOnTheScreen();

  await pressButton('以后再说');
  await sendTurns(BAG_LINE);

  expect(screen.getByText('任务 1 完成')).toBeOnTheScreen();
});
