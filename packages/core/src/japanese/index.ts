export { isAmbiguousAlignment } from './alignment.rules';
export * from './changed-ranges.rules';
export * from './furigana.rules';
export * from './phrases.rules';
export * from './quotes.rules';
export * from './reply-language.rules';
export * from './romaji.rules';
export * from './speech-text.rules';
export * from './spelling-variant.rules';
