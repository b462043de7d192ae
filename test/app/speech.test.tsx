import { FAKE_UTTERANCE_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const LINE = {
  ja: '二人です。直通ですか。',
  kana: 'ふたり です。ちょくつう です か。',
  zh: '两位。是直达吗？',
};

async function openLine() {
  const device = createTestDevice();
  await renderApp(device, { name: 'PhraseDisplay', params: { line: LINE } });
  return device;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('playback', () => {
  test('speaks an ambiguous word with its authored reading', async () => {
    const { speech } = await openLine();
    await pressButton('朗读');
    expect(speech.utterances.map(({ text }) => text)).toEqual(['ふたりです。直通ですか。']);
  });

  test('replays slowly on the second tap, then returns to the normal rate', async () => {
    const { speech } = await openLine();
    await pressButton('朗读');
    await advanceTime(FAKE_UTTERANCE_MS);
    await pressButton('慢速朗读');
    await pressButton('停止朗读');
    expect(speech.isSpeaking).toBe(false);
    await pressButton('朗读');
    expect(speech.utterances.map(({ rate }) => rate)).toEqual([1, 0.6, 1]);
  });

  test('stops on leaving the screen', async () => {
    const { speech } = await openLine();
    await pressButton('朗读');
    expect(speech.isSpeaking).toBe(true);
    await pressButton('关闭');
    expect(speech.isSpeaking).toBe(false);
  });

  test('stops when the app goes to the background', async () => {
    const { speech } = await openLine();
    await pressButton('朗读');
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener('background')));
    expect(speech.isSpeaking).toBe(false);
  });

  test('says so when the engine fails', async () => {
    const { services } = await openLine();
    jest.spyOn(services.synthesizer, 'speak').mockRejectedValue(new Error('Synthesis failed'));
    await pressButton('朗读');
    expect(screen.getByText('没能读出来，请检查日语语音')).toBeOnTheScreen();
  });
});

describe('with no Japanese voice', () => {
  async function openVoiceHelp() {
    const { speech } = await openLine();
    speech.voice = 'missing';
    await pressButton('朗读');
    return speech;
  }

  test("shows this platform's installation steps and never reads 直通", async () => {
    const speech = await openVoiceHelp();
    expect(screen.getByText(Platform.OS === 'ios' ? /辅助功能/ : /文字转语音/)).toBeOnTheScreen();
    expect(speech.utterances).toEqual([]);
  });

  test('says when a re-check still finds none', async () => {
    await openVoiceHelp();
    await pressButton('装好了，再检查');
    expect(await screen.findByText(/还没找到日语语音/)).toBeOnTheScreen();
  });

  test('speaks after a voice is installed, without a restart', async () => {
    const speech = await openVoiceHelp();
    speech.voice = 'available';
    await pressButton('装好了，再检查');
    expect(await screen.findByText(/日语语音装好了/)).toBeOnTheScreen();
    await pressButton('朗读');
    expect(speech.utterances).toHaveLength(1);
  });
});
