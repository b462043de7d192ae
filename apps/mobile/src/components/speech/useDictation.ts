import { useFocusEffect } from '@react-navigation/native';
import { useToast } from '@tabimikan/ui';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Recognition, RecognitionFailure } from '../../platform/speech/recognizer';
import { useSpeechContext } from './speech.context';
import { SPEECH_STRINGS } from './speech.strings';

interface DictationOptions {
  /** Called at most once for each dictation, when it ends, with non-empty text. */
  onTranscript(transcript: string): void;
  /** Phrases that the learner is likely to say. */
  contextualStrings: readonly string[];
}

interface Dictation {
  isListening: boolean;
  /** What has been recognized so far, for display while listening. */
  interimTranscript: string;
  startDictation(): void;
  stopDictation(): void;
}

/** Shows its own message for every failure, and ends when the screen loses focus. */
export function useDictation({ onTranscript, contextualStrings }: DictationOptions): Dictation {
  const { controller, showHelp } = useSpeechContext();
  const { showToast } = useToast();
  const [interimTranscript, setInterimTranscript] = useState<string | null>(null);
  const recognitionRef = useRef<Recognition | null>(null);
  const onTranscriptRef = useRef(onTranscript);

  useEffect(() => {
    onTranscriptRef.current = onTranscript;
  });
  useFocusEffect(useCallback(() => () => recognitionRef.current?.abort(), []));

  function reportFailure(failure: RecognitionFailure): void {
    if (failure === 'no-speech') showToast({ message: SPEECH_STRINGS.noSpeech });
    else if (failure === 'interrupted') showToast({ message: SPEECH_STRINGS.interrupted });
    else showHelp(failure);
  }

  async function runDictation(): Promise<void> {
    if (recognitionRef.current !== null) return;
    setInterimTranscript('');
    recognitionRef.current = controller.startRecognition({
      contextualStrings,
      onInterimTranscript: setInterimTranscript,
    });
    const { transcript, failure } = await recognitionRef.current.result;
    recognitionRef.current = null;
    setInterimTranscript(null);
    if (transcript !== '') onTranscriptRef.current(transcript);
    if (failure !== null) reportFailure(failure);
  }

  return {
    isListening: interimTranscript !== null,
    interimTranscript: interimTranscript ?? '',
    startDictation: () => void runDictation(),
    stopDictation: () => recognitionRef.current?.stop(),
  };
}
