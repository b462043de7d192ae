import { normalizeLearnerText } from '@tabimikan/core';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDictation } from '../../components/speech/useDictation';

interface Attempt extends ReturnType<typeof useDictation> {
  /** The input is uncontrolled, so dictated text reaches it as a new `key` and `defaultValue`. */
  input: { key: number; defaultValue: string };
  hasText: boolean;
  changeText(text: string): void;
  readText(): string;
}

export function useAttempt(): Attempt {
  const textRef = useRef('');
  const [hasText, setHasText] = useState(false);
  const [input, setInput] = useState({ key: 0, defaultValue: '' });

  function changeText(text: string): void {
    textRef.current = text;
    setHasText(normalizeLearnerText(text) !== '');
  }

  const dictation = useDictation({
    // Passing the answer would bias the recognizer toward hearing it in place of the mistake.
    contextualStrings: [],
    onTranscript(transcript) {
      changeText(textRef.current + transcript);
      setInput({ key: input.key + 1, defaultValue: textRef.current });
    },
  });

  return {
    ...dictation,
    startDictation() {
      Keyboard.dismiss();
      dictation.startDictation();
    },
    input,
    hasText,
    changeText,
    readText: () => normalizeLearnerText(textRef.current),
  };
}
