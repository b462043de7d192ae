import { FAKE_UTTERANCE_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import { createFakeModel, VALID_OUTPUT } from '@tabimikan/functions/test/fake-model';
import { CLOSING_LINE_DELAY_MS } from '@tabimikan/mobile/src/features/practice/usePracticeExit';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  CHECKOUT_LINES,
  OPENING_LINE,
  readActiveSession,
  restartAtPractice,
  resumeCheckout,
  sendTurns,
  slowDownModel,
  startCheckout,
  streamReply,
} from '../support/practice-actions';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice, type TestDevice } from '../support/test-device';

const [BAG_LINE] = CHECKOUT_LINES;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function getSpokenTexts() {
  return device.speech.utterances.map(({ text }) => text);
}

test('reads the opening and each reply aloud once', async () => {
  device.server.model = createFakeModel();
  await startCheckout(device);
  await sendTurns(BAG_LINE);

  expect(getSpokenTexts()).toEqual([
    expect.stringContaining('いらっしゃいませ'),
    expect.stringContaining('ください'),
  ]);
});

test('reads nothing aloud with the setting off, until Play is tapped', async () => {
  await startCheckout(device, { shouldReadRepliesAloud: false });
  expect(getSpokenTexts()).toEqual([]);

  await pressButton('朗读');
  await sendTurns(BAG_LINE);

  expect(getSpokenTexts()).toEqual([expect.stringContaining('いらっしゃいませ')]);
});

test.each([[[]], [[BAG_LINE]]])('repeats nothing on resume after the turns %j', async (texts) => {
  await startCheckout(device);
  await sendTurns(...texts);
  const spokenTexts = getSpokenTexts();
  await restartAtPractice(device);

  expect(getSpokenTexts()).toEqual(spokenTexts);
});

test('stops speaking on leaving', async () => {
  await startCheckout(device);
  await pressButton('离开对话');
  expect(device.speech.isSpeaking).toBe(true);

  await pressButton('直接离开');
  expect(device.speech.isSpeaking).toBe(false);
});

test('stays silent with no Japanese voice, and explains only when Play is tapped', async () => {
  device.speech.voice = 'missing';
  await startCheckout(device);
  expect(screen.queryByText('先装一个日语语音')).toBeNull();

  await pressButton('朗读');
  expect(screen.getByText('先装一个日语语音')).toBeOnTheScreen();
  expect(getSpokenTexts()).toEqual([]);
});

test('starts the delay before Result only when the closing line has been spoken', async () => {
  await resumeCheckout(device);
  await sendTurns(...CHECKOUT_LINES);
  await advanceTime(FAKE_UTTERANCE_MS);
  await advanceTime(CLOSING_LINE_DELAY_MS - 1);
  expect(readActiveSession(device)).not.toBeNull();

  await advanceTime(1);
  expect(readActiveSession(device)).toBeNull();
});

test('offers a slow replay only on the button that was tapped', async () => {
  device.server.model = createFakeModel();
  await resumeCheckout(device, { shouldReadRepliesAloud: false });
  await sendTurns(BAG_LINE, BAG_LINE);

  const [, firstReplyButton] = screen.getAllByRole('button', { name: '朗读' });
  if (firstReplyButton) fireEvent.press(firstReplyButton);
  await advanceTime(FAKE_UTTERANCE_MS);

  expect(screen.getAllByRole('button', { name: '慢速朗读' })).toHaveLength(1);
});

describe('listening mode', () => {
  test('hides each line until it is tapped', async () => {
    device.server.model = createFakeModel();
    await resumeCheckout(device);
    await pressButton('开启盲听');
    expect(screen.queryByLabelText(OPENING_LINE)).toBeNull();

    await pressButton('点一下看原文');
    await sendTurns(BAG_LINE);

    expect(screen.getByLabelText(OPENING_LINE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(VALID_OUTPUT.replyJa)).toBeNull();
  });

  test('hides a reply while it streams', async () => {
    await resumeCheckout(device, { isListeningMode: true });
    slowDownModel(device);
    await sendTurns(BAG_LINE);
    const visibleLineCounts = new Set<number>();
    await streamReply(() => visibleLineCounts.add(screen.queryAllByRole('group').length));

    expect([...visibleLineCounts]).toEqual([0]);
  });
});
