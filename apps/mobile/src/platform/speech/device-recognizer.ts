import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { AppState } from 'react-native';
import { selectPlaybackAudioSession } from './audio-session';
import { canRecognizeOnDevice } from './on-device-support';
import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  Recognizer,
} from './recognizer';

const LOCALE = 'ja-JP';

/** Every other error code is an interruption. */
const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'not-allowed': 'permission-denied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  network: 'unavailable',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
};

async function checkPreconditions(): Promise<RecognitionFailure | null> {
  if (!(await canRecognizeOnDevice(LOCALE))) return 'unavailable';
  // On-device recognition does not need the iOS permission to send speech to Apple.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted ? null : 'permission-denied';
}

function recordUtterance(request: RecognitionRequest): Promise<RecognitionResult> {
  let transcript = '';
  let hasFinalResult = false;
  let failure: RecognitionFailure | null = null;

  return new Promise((resolve) => {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [best], isFinal }) => {
        if (hasFinalResult || !best?.transcript) return;
        hasFinalResult = isFinal;
        transcript = best.transcript.trim();
        request.onInterimTranscript(transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure ??= FAILURE_BY_ERROR_CODE[error] ?? 'interrupted';
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        if (transcript === '') failure ??= 'no-speech';
        else if (hasFinalResult || failure === 'no-speech') failure = null;
        resolve({ transcript, failure });
        selectPlaybackAudioSession();
      }),
      // Subscribed only now, because Android's permission prompt also reports `background`.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') ExpoSpeechRecognitionModule.abort();
      }),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: LOCALE,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      contextualStrings: [...request.contextualStrings],
    });
  });
}

export const deviceRecognizer: Recognizer = {
  startRecognition(request) {
    let isRecording = false;
    let isCancelled = false;

    async function recognizeSpeech(): Promise<RecognitionResult> {
      const failure = await checkPreconditions().catch(() => 'unavailable' as const);
      if (failure !== null || isCancelled) return { transcript: '', failure };
      isRecording = true;
      const result = await recordUtterance(request);
      isRecording = false;
      return result;
    }

    return {
      result: recognizeSpeech().then((result) =>
        isCancelled ? { ...result, failure: null } : result,
      ),
      stop() {
        if (isRecording) ExpoSpeechRecognitionModule.stop();
        else isCancelled = true;
      },
      abort() {
        isCancelled = true;
        if (isRecording) ExpoSpeechRecognitionModule.abort();
      },
    };
  },
};
