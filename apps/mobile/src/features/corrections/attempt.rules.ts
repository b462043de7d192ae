import { isSpellingVariant, toSoundKey } from '@tabimikan/core';
import { getAnswer } from '../../state/corrections/card.rules';
import type { CardContent } from '../../state/corrections/card.schema';

const JAPANESE_PATTERN = /[ぁ-ゖァ-ヺ一-鿿]/;

/** True when `attempt` is the card's answer in kanji, kana or romaji. */
export function isMatchingAttempt(attempt: string, content: CardContent): boolean {
  const { ja, kana } = getAnswer(content);
  if (isSpellingVariant(attempt, ja, kana)) return true;
  if (JAPANESE_PATTERN.test(attempt.normalize('NFKC'))) return false;

  // A sound key ignores vowel length, so it cannot confirm that ビル became ビール.
  const answerKeys = [toSoundKey(ja), toSoundKey(kana ?? ja)];
  if (content.kind === 'correction' && answerKeys.includes(toSoundKey(content.original))) {
    return false;
  }
  return answerKeys.includes(toSoundKey(attempt));
}
