import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  Recognizer,
} from '@tabimikan/mobile/src/platform/speech/recognizer';
import type { DevSettings } from '../dev-settings.store';

export const FAKE_RECOGNITION_MS = 3_000;

type MicrophoneMode = DevSettings['microphone'];

const FAILURE_BY_MODE: Record<MicrophoneMode, RecognitionFailure | null> = {
  works: null,
  denied: 'permission-denied',
  unavailable: 'unavailable',
  silence: 'no-speech',
  interrupted: 'interrupted',
};

interface FakeRecognizerOptions {
  getMode(): MicrophoneMode;
  getTranscript(request: RecognitionRequest): string;
}

/** Records nothing. A recognition ends when stopped, or after `FAKE_RECOGNITION_MS`. */
export function createFakeRecognizer({
  getMode,
  getTranscript,
}: FakeRecognizerOptions): Recognizer {
  return {
    startRecognition(request) {
      const mode = getMode();
      const transcript = mode === 'works' ? getTranscript(request) : '';
      const expectedResult = { transcript, failure: FAILURE_BY_MODE[mode] };
      let resolveResult: (result: RecognitionResult) => void;
      const result = new Promise<RecognitionResult>((resolve) => {
        resolveResult = resolve;
      });
      const timeoutIds = [
        setTimeout(() => request.onInterimTranscript(transcript), FAKE_RECOGNITION_MS / 2),
        setTimeout(() => endRecognition(expectedResult), FAKE_RECOGNITION_MS),
      ];

      function endRecognition(finalResult: RecognitionResult): void {
        timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
        resolveResult(finalResult);
      }

      if (mode === 'denied' || mode === 'unavailable') endRecognition(expectedResult);
      return {
        result,
        stop: () => endRecognition(expectedResult),
        abort: () => endRecognition({ transcript: '', failure: null }),
      };
    },
  };
}
