import type { CreateSpeechServices } from './speech-services';
import { createBrowserSynthesizer } from './stand-ins/browser-synthesizer';
import { createFakeRecognizer } from './stand-ins/fake-recognizer';

export const createSpeechServices: CreateSpeechServices = (devSettings) => ({
  recognizer: createFakeRecognizer({
    getMode: () => devSettings.getState().microphone,
    getTranscript: ({ contextualStrings }) => contextualStrings[0] ?? 'お願いします',
  }),
  synthesizer: createBrowserSynthesizer(() => devSettings.getState().voice),
});
