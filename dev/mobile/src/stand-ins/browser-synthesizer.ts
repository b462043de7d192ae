import type { Synthesizer } from '@tabimikan/mobile/src/platform/speech/synthesizer';
import type { DevSettings } from '../dev-settings.store';
import { createFakeSynthesizer } from './fake-synthesizer';

function findLocalVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && /^ja\b/.test(lang));
}

/** Speaks with the browser's local Japanese voice, and is silent when it has none. */
export function createBrowserSynthesizer(getMode: () => DevSettings['voice']): Synthesizer {
  const fakeSynthesizer = createFakeSynthesizer(getMode);
  // Chromium loads its voices asynchronously after the first query.
  findLocalVoice();

  return {
    findJapaneseVoice: fakeSynthesizer.findJapaneseVoice,
    speak(utterance) {
      const voice = findLocalVoice();
      if (voice === undefined) return fakeSynthesizer.speak(utterance);
      return new Promise((resolve, reject) => {
        const settings = { voice, rate: utterance.rate, onend: resolve, onerror: reject };
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(utterance.text), settings),
        );
      });
    },
    stop() {
      fakeSynthesizer.stop();
      speechSynthesis.cancel();
    },
  };
}
