import type { Synthesizer } from '@tabimikan/mobile/src/platform/speech/synthesizer';
import type { DevSettings } from '../dev-settings.store';

const FAKE_VOICE_ID = 'fake-japanese-voice';
export const FAKE_UTTERANCE_MS = 2_000;

/** Makes no sound. An utterance lasts `FAKE_UTTERANCE_MS` at the normal rate. */
export function createFakeSynthesizer(getMode: () => DevSettings['voice']): Synthesizer {
  let endUtterance: (() => void) | null = null;
  return {
    findJapaneseVoice: async () => (getMode() === 'missing' ? null : FAKE_VOICE_ID),
    speak: ({ rate }) =>
      new Promise((resolve) => {
        const timeoutId = setTimeout(resolve, FAKE_UTTERANCE_MS / rate);
        endUtterance = () => {
          clearTimeout(timeoutId);
          resolve();
        };
      }),
    stop: () => endUtterance?.(),
  };
}
