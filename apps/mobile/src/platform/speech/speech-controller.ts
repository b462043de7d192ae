import { toSpeechText, type JapaneseLine } from '@tabimikan/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Recognition, Recognizer } from './recognizer';
import type { Synthesizer } from './synthesizer';

const NORMAL_RATE = 1;
const SLOW_RATE = 0.6;

export type SpokenLine = Pick<JapaneseLine, 'ja' | 'kana'>;

interface PlaybackRequest {
  /** Identifies the component that asked. */
  ownerId: string;
  lines: readonly SpokenLine[];
  isSlow: boolean;
  /** An automatic request never interrupts a recognition. */
  isAutomatic: boolean;
}

type PlaybackFailure = 'no-voice' | 'engine-error';

interface Playback {
  ownerId: string;
  lineIndex: number;
  ja: string;
}

interface SpeechState {
  playback: Playback | null;
  /** The line that the learner last played alone at the normal rate. */
  slowReplay: Playback | null;
}

/** Allows one playback or one recognition at a time, since they share the audio session. */
export interface SpeechController
  extends Pick<StoreApi<SpeechState>, 'getState' | 'getInitialState' | 'subscribe'>, Recognizer {
  playLines(request: PlaybackRequest): Promise<PlaybackFailure | null>;
  /** With `ownerId`, stops only a playback that this owner requested. */
  stopPlayback(ownerId?: string): void;
}

export function createSpeechController(
  synthesizer: Synthesizer,
  recognizer: Recognizer,
): SpeechController {
  const { setState, ...store } = createStore<SpeechState>(() => ({
    playback: null,
    slowReplay: null,
  }));
  let activeRequest: PlaybackRequest | null = null;
  let activeRecognition: Recognition | null = null;

  function stopPlayback(ownerId = activeRequest?.ownerId): void {
    if (activeRequest === null || activeRequest.ownerId !== ownerId) return;
    activeRequest = null;
    synthesizer.stop();
    setState({ playback: null });
  }

  async function speakLines(request: PlaybackRequest): Promise<PlaybackFailure | null> {
    const { ownerId, lines, isSlow, isAutomatic } = request;
    activeRecognition?.abort();
    await activeRecognition?.result;
    const voiceId = await synthesizer.findJapaneseVoice();
    if (voiceId === null) return 'no-voice';
    const rate = isSlow ? SLOW_RATE : NORMAL_RATE;
    const hasSlowReplay = lines.length === 1 && !isSlow && !isAutomatic;
    for (const [lineIndex, { ja, kana }] of lines.entries()) {
      if (activeRequest !== request) break;
      const playback = { ownerId, lineIndex, ja };
      setState({ playback, slowReplay: hasSlowReplay ? playback : null });
      await synthesizer.speak({ text: toSpeechText(ja, kana), voiceId, rate });
    }
    return null;
  }

  return {
    ...store,
    stopPlayback,

    async playLines(request) {
      if (request.isAutomatic && activeRecognition !== null) return null;
      stopPlayback();
      activeRequest = request;
      const failure = await speakLines(request).catch(() => 'engine-error' as const);
      if (activeRequest !== request) return null;
      activeRequest = null;
      setState({ playback: null });
      return failure;
    },

    startRecognition(request) {
      stopPlayback();
      const recognition = recognizer.startRecognition(request);
      activeRecognition = recognition;
      void recognition.result.then(() => {
        if (activeRecognition === recognition) activeRecognition = null;
      });
      return recognition;
    },
  };
}
