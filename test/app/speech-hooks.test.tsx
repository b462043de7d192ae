import { NavigationContainer } from '@react-navigation/native';
import { FAKE_RECOGNITION_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-recognizer';
import { FAKE_UTTERANCE_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import { BOOTSTRAP_STRINGS } from '@tabimikan/mobile/src/bootstrap/bootstrap.strings';
import { StateProvider } from '@tabimikan/mobile/src/bootstrap/StateProvider';
import { SpeechProvider } from '@tabimikan/mobile/src/components/speech/SpeechProvider';
import { useDictation } from '@tabimikan/mobile/src/components/speech/useDictation';
import { useSpeech } from '@tabimikan/mobile/src/components/speech/useSpeech';
import { UiProvider } from '@tabimikan/ui';
import { act, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { advanceTime, pressButton } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const LINES = ['はい。', 'いいえ。', 'どうも。'].map((ja) => ({ ja, kana: null }));

function renderSpeechHooks() {
  const { services, speech } = createTestDevice();
  const onTranscript = jest.fn();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider>
        <StateProvider services={services}>
          <UiProvider labels={BOOTSTRAP_STRINGS.uiLabels}>
            <SpeechProvider>
              <NavigationContainer>{children}</NavigationContainer>
            </SpeechProvider>
          </UiProvider>
        </StateProvider>
      </SafeAreaProvider>
    );
  }

  const { result } = renderHook(
    () => ({ ...useSpeech(), ...useDictation({ onTranscript, contextualStrings: ['袋'] }) }),
    { wrapper: Providers },
  );
  const callHooks = (callback: (hooks: typeof result.current) => void) =>
    act(async () => callback(result.current));
  return { speech, onTranscript, result, callHooks };
}

describe('useSpeech', () => {
  test('plays a list in order and reports the index', async () => {
    const { speech, result, callHooks } = renderSpeechHooks();
    await callHooks(({ speakLines }) => void speakLines(LINES));
    await advanceTime(FAKE_UTTERANCE_MS);
    expect(result.current.playingIndex).toBe(1);

    await advanceTime(2 * FAKE_UTTERANCE_MS);
    expect(result.current.playingIndex).toBeNull();
    expect(speech.utterances.map(({ text }) => text)).toEqual(LINES.map(({ ja }) => ja));
  });

  test('skips the rest of a list when stopped', async () => {
    const { speech, callHooks } = renderSpeechHooks();
    await callHooks(({ speakLines }) => void speakLines(LINES));
    await callHooks(({ stopSpeaking }) => stopSpeaking());
    await advanceTime(3 * FAKE_UTTERANCE_MS);
    expect(speech.utterances).toHaveLength(1);
  });

  test('shows nothing when automatic speech has no voice', async () => {
    const { speech, callHooks } = renderSpeechHooks();
    speech.voice = 'missing';
    await callHooks(({ speakLines }) => void speakLines(LINES, { isAutomatic: true }));
    expect(speech.utterances).toEqual([]);
    expect(screen.queryByText('先装一个日语语音')).toBeNull();
  });

  test.each([
    { isAutomatic: true, isListening: true },
    { isAutomatic: false, isListening: false },
  ])('never overlaps a dictation: %o', async ({ isAutomatic, isListening }) => {
    const { speech, callHooks } = renderSpeechHooks();
    await callHooks(({ startDictation }) => startDictation());
    await callHooks(({ speakLines }) => void speakLines(LINES, { isAutomatic }));
    expect(speech).toMatchObject({ isListening, isSpeaking: !isListening });
  });
});

describe('useDictation', () => {
  test('stops speech before it listens', async () => {
    const { speech, callHooks } = renderSpeechHooks();
    await callHooks(({ speakLines }) => void speakLines(LINES));
    await callHooks(({ startDictation }) => startDictation());
    expect(speech).toMatchObject({
      isSpeaking: false,
      isListening: true,
      contextualStrings: ['袋'],
    });
  });

  test('delivers the transcript once, when stopped', async () => {
    const { speech, onTranscript, result, callHooks } = renderSpeechHooks();
    await callHooks(({ startDictation }) => startDictation());
    await advanceTime(FAKE_RECOGNITION_MS / 2);
    expect(result.current).toMatchObject({
      isListening: true,
      interimTranscript: speech.transcript,
    });

    await callHooks(({ stopDictation }) => stopDictation());
    expect(result.current.isListening).toBe(false);
    expect(onTranscript.mock.calls).toEqual([[speech.transcript]]);
  });

  test('releases the microphone on unmount', async () => {
    const { speech, callHooks } = renderSpeechHooks();
    await callHooks(({ startDictation }) => startDictation());
    screen.unmount();
    await advanceTime();
    expect(speech.isListening).toBe(false);
  });

  test.each([
    ['denied', '还不能用麦克风'],
    ['unavailable', /用键盘上的话筒听写/],
    ['silence', /没听到声音/],
    ['interrupted', /录音被打断了/],
  ] as const)('explains the failure %s', async (microphone, expectedText) => {
    const { speech, onTranscript, result, callHooks } = renderSpeechHooks();
    speech.microphone = microphone;
    await callHooks(({ startDictation }) => startDictation());
    await advanceTime(FAKE_RECOGNITION_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(result.current.isListening).toBe(false);
    expect(onTranscript).not.toHaveBeenCalled();
  });

  test('opens the system settings after a denied permission', async () => {
    const { speech, callHooks } = renderSpeechHooks();
    speech.microphone = 'denied';
    await callHooks(({ startDictation }) => startDictation());
    await pressButton('去设置');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
