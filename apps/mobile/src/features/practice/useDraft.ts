import { useToast } from '@tabimikan/ui';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useRuntime } from '../../state/runtime.context';
import { PRACTICE_STRINGS } from './practice.strings';

const STRINGS = PRACTICE_STRINGS.composer;

/** An uncontrolled input takes new text only by mounting again, under a new `key`. */
interface InputSeed {
  key: number;
  defaultValue: string;
  autoFocus: boolean;
}

interface Draft {
  text: string;
  inputRef: RefObject<TextInput | null>;
  inputSeed: InputSeed;
  saveText(text: string): void;
  appendText(text: string): void;
  /** Offers to undo when it overwrites other text. */
  replaceText(text: string): void;
  clearText(): void;
}

/** The composer's text, saved at each change so that it survives a restart. */
export function useDraft(): Draft {
  const { currentSession } = useRuntime();
  const { showToast, hideToast } = useToast();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(currentSession.readDraft);
  const [inputSeed, setInputSeed] = useState({ key: 0, defaultValue: text, autoFocus: false });

  // The undo action cannot work once the input is gone.
  useEffect(() => hideToast, [hideToast]);

  function saveText(nextText: string): void {
    if (currentSession.getActiveSession() !== null) currentSession.saveDraft(nextText);
    setText(nextText);
  }

  function seedInput(nextText: string): void {
    const autoFocus = inputRef.current?.isFocused() ?? false;
    saveText(nextText);
    setInputSeed(({ key }) => ({ key: key + 1, defaultValue: nextText, autoFocus }));
  }

  return {
    text,
    inputRef,
    inputSeed,
    saveText,
    appendText: (addedText) => seedInput(text + addedText),
    replaceText(nextText) {
      seedInput(nextText);
      if (text.trim() === '' || text === nextText) return;
      showToast({
        message: STRINGS.replaced,
        action: { label: STRINGS.undo, onPress: () => seedInput(text) },
      });
    },
    clearText() {
      inputRef.current?.clear();
      saveText('');
    },
  };
}
