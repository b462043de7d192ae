import { useStore } from 'zustand';
import type { SpokenLine } from '../../platform/speech/speech-controller';
import { useSpeechContext } from './speech.context';
import { useSpeech } from './useSpeech';

interface SpeakButtonState {
  /** True while `line` is spoken, whichever component asked for it. */
  isPlaying: boolean;
  nextAction: 'speak' | 'speakSlowly' | 'stop';
  onPress(): void;
}

/** Consecutive taps on one line alternate between the normal and the slow rate. */
export function useSpeakButton(line: SpokenLine): SpeakButtonState {
  const { controller } = useSpeechContext();
  const { speakLines, stopSpeaking, slowReplayJa } = useSpeech();
  const isPlaying = useStore(controller, ({ playback }) => playback?.ja === line.ja);
  const isSlow = slowReplayJa === line.ja;

  if (isPlaying && !isSlow) return { isPlaying, nextAction: 'stop', onPress: stopSpeaking };
  return {
    isPlaying,
    nextAction: isSlow ? 'speakSlowly' : 'speak',
    onPress: () => speakLines([line], { isSlow }),
  };
}
