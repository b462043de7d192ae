import { createContext, use } from 'react';
import type { SpeechController } from '../../platform/speech/speech-controller';

export type HelpTopic = 'no-voice' | 'permission-denied' | 'unavailable';

interface SpeechContextValue {
  controller: SpeechController;
  showHelp(topic: HelpTopic): void;
}

export const SpeechContext = createContext<SpeechContextValue | null>(null);

export function useSpeechContext(): SpeechContextValue {
  const value = use(SpeechContext);
  if (value === null) throw new Error('useSpeechContext requires a SpeechProvider');
  return value;
}
