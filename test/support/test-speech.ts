import type { DevSettings } from '@tabimikan/dev-mobile/src/dev-settings.store';
import { createFakeRecognizer } from '@tabimikan/dev-mobile/src/stand-ins/fake-recognizer';
import { createFakeSynthesizer } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import type { Recognizer } from '@tabimikan/mobile/src/platform/speech/recognizer';
import type { Synthesizer, Utterance } from '@tabimikan/mobile/src/platform/speech/synthesizer';

/**
 * Tests assign `voice`, `microphone` and `transcript`, and read the other fields of `speech`.
 * An utterance ends after `FAKE_UTTERANCE_MS`; a dictation when stopped or after `FAKE_RECOGNITION_MS`.
 */
export function createTestSpeech() {
  const speech = {
    voice: 'available' as DevSettings['voice'],
    microphone: 'works' as DevSettings['microphone'],
    transcript: 'お願いします',
    utterances: [] as Utterance[],
    isSpeaking: false,
    isListening: false,
    contextualStrings: [] as readonly string[],
  };
  const fakeSynthesizer = createFakeSynthesizer(() => speech.voice);
  const fakeRecognizer = createFakeRecognizer({
    getMode: () => speech.microphone,
    getTranscript: () => speech.transcript,
  });

  const synthesizer: Synthesizer = {
    ...fakeSynthesizer,
    async speak(utterance) {
      speech.utterances.push(utterance);
      speech.isSpeaking = true;
      await fakeSynthesizer.speak(utterance);
      speech.isSpeaking = false;
    },
  };
  const recognizer: Recognizer = {
    startRecognition(request) {
      speech.contextualStrings = request.contextualStrings;
      speech.isListening = true;
      const recognition = fakeRecognizer.startRecognition(request);
      void recognition.result.then(() => {
        speech.isListening = false;
      });
      return recognition;
    },
  };

  return { speech, synthesizer, recognizer };
}
