/** Splits Chinese text at its 「」 quotations. A Japanese part includes its brackets. */
export function splitJapaneseQuotes(zh: string): { text: string; isJapanese: boolean }[] {
  return zh
    .split(/(「[^「」]*」)/)
    .map((text, index) => ({ text, isJapanese: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}
