import { toSoundKey } from '@tabimikan/core';

const QUESTION_KEY_PATTERN = /(su|sen|ta|syo)ka$/;
const REQUEST_KEY_PATTERN = /kudasai|下sai|negai|願i|(tai|osi|欲si)n?desu/;
const NEGATIVE_KEY_PATTERN = /(?<!sumi)masen(?!ka)|nai|^ie/;
const YES_NO_KEY_PATTERN =
  /^(wai|ie|sodesu|idesu)|^e$|(ari|iri|要ri|tei)mas|(?<!sumi)masen|nai|daizyobu|大丈夫|kekko|結構|dozo|motiron|negai|願i|kudasai|下sai/;
const UNSURE_KEY_PATTERN = /(wa|分)ka(rimasen|ranai)/;

export function isQuestionText(text: string): boolean {
  return /[?？]\s*$/.test(text) || QUESTION_KEY_PATTERN.test(toSoundKey(text));
}

/** True for a question or a request, either of which expects the listener to act. */
export function isInquiry(text: string): boolean {
  return isQuestionText(text) || REQUEST_KEY_PATTERN.test(toSoundKey(text));
}

export function isNegative(text: string): boolean {
  return NEGATIVE_KEY_PATTERN.test(toSoundKey(text));
}

/** True for a statement that accepts, declines, affirms or denies. */
export function isYesNoAnswer(text: string): boolean {
  const key = toSoundKey(text);
  return !isQuestionText(text) && YES_NO_KEY_PATTERN.test(key) && !UNSURE_KEY_PATTERN.test(key);
}
