import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { HOME_STRINGS } from './home.strings';

const PHRASES = HOME_STRINGS.mascot.phrases;
const PHRASE_DURATION_MS = 3500;

type MascotPhrase = (typeof PHRASES)[number];

/** Rotates through the mascot's phrases. `phrase` returns to null after a timeout. */
export function useMascotPhrase(): { phrase: MascotPhrase | null; showNextPhrase: () => void } {
  const [phrase, setPhrase] = useState<MascotPhrase | null>(null);
  const tapCountRef = useRef(0);

  useEffect(() => {
    if (phrase === null) return;
    AccessibilityInfo.announceForAccessibility(phrase.zh);
    const timeoutId = setTimeout(() => setPhrase(null), PHRASE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phrase]);

  function showNextPhrase(): void {
    setPhrase(PHRASES[tapCountRef.current % PHRASES.length] ?? null);
    tapCountRef.current += 1;
  }

  return { phrase, showNextPhrase };
}
