import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceSynthesizer } from './device-synthesizer';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn() },
}));

const { Default, Enhanced } = Speech.VoiceQuality;
const UTTERANCE = { text: '直通', voiceId: 'kyoko', rate: 1 };

function installVoices(...voices: [string, string, Speech.VoiceQuality][]) {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(
    voices.map(([identifier, language, quality]) => ({
      identifier,
      language,
      quality,
      name: identifier,
    })),
  );
}

function getSpeakOptions() {
  return jest.mocked(Speech.speak).mock.lastCall?.[1];
}

beforeEach(() => jest.clearAllMocks());

test('finds no voice among Mandarin and Javanese voices', async () => {
  installVoices(['tingting', 'zh-CN', Enhanced], ['javanese', 'jav', Default]);
  expect(await deviceSynthesizer.findJapaneseVoice()).toBeNull();
});

test('finds no voice when the engine cannot list its voices', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('No voice data'));
  expect(await deviceSynthesizer.findJapaneseVoice()).toBeNull();
});

test('prefers an enhanced voice that works offline', async () => {
  installVoices(
    ['ja-jp-x-htm-network', 'ja-JP', Enhanced],
    ['ja-jp-compact', 'ja-JP', Default],
    ['ja-jp-x-htm-local', 'ja-JP', Enhanced],
  );
  expect(await deviceSynthesizer.findJapaneseVoice()).toBe('ja-jp-x-htm-local');
});

test("passes the voice, the rate and the platform's language tag", () => {
  void deviceSynthesizer.speak(UTTERANCE);
  expect(getSpeakOptions()).toMatchObject({
    voice: 'kyoko',
    rate: 1,
    language: Platform.select({ ios: 'ja-JP', android: 'ja' }),
  });
});

test('selects the audio category that ignores the silent switch, on iOS only', () => {
  void deviceSynthesizer.speak(UTTERANCE);
  const { calls } = jest.mocked(ExpoSpeechRecognitionModule.setCategoryIOS).mock;
  expect(calls.map(([{ category }]) => category)).toEqual(
    Platform.select({ ios: ['playback'], android: [] }),
  );
});

test.each(['onDone', 'onStopped'] as const)('resolves after %s', async (callbackName) => {
  const speech = deviceSynthesizer.speak(UTTERANCE);
  (getSpeakOptions()?.[callbackName] as () => void)();
  await expect(speech).resolves.toBeUndefined();
});

test('rejects when the engine fails', async () => {
  const speech = deviceSynthesizer.speak(UTTERANCE);
  getSpeakOptions()?.onError?.(new Error('Synthesis failed'));
  await expect(speech).rejects.toThrow('Synthesis failed');
});
