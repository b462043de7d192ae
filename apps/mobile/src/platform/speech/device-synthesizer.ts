import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { selectPlaybackAudioSession } from './audio-session';
import type { Synthesizer } from './synthesizer';

const JAPANESE_TAG_PATTERN = /^ja([-_]|$)/i;
/** Android's network voices fail offline, and Apple's Eloquence voices sound robotic. */
const FALLBACK_VOICE_PATTERN = /network|eloquence/i;

/** Lower is better. */
function rankVoice({ identifier, quality }: Speech.Voice): number {
  if (FALLBACK_VOICE_PATTERN.test(identifier)) return 2;
  return quality === Speech.VoiceQuality.Enhanced ? 0 : 1;
}

export const deviceSynthesizer: Synthesizer = {
  async findJapaneseVoice() {
    // Android rejects when the engine has no voice data at all.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    const [bestVoice] = voices
      .filter(({ language }) => JAPANESE_TAG_PATTERN.test(language))
      .sort((first, second) => rankVoice(first) - rankVoice(second));
    return bestVoice?.identifier ?? null;
  },

  speak: ({ text, voiceId, rate }) =>
    new Promise((resolve, reject) => {
      selectPlaybackAudioSession();
      Speech.speak(text, {
        // Android does not parse language tags, and falls back to the device locale for `ja-JP`.
        language: Platform.OS === 'android' ? 'ja' : 'ja-JP',
        voice: voiceId,
        rate,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),

  stop: () => void Speech.stop(),
};
