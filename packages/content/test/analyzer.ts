import { alignFurigana, type FuriganaSegment } from '@tabimikan/core';
import { TokenizerBuilder } from 'lindera-wasm-nodejs-ipadic';
import { toHiragana } from 'wanakana';
import { z } from 'zod';

/** An unknown word, such as digits or Latin letters, has no `reading`. */
const tokensSchema = z.array(z.object({ surface: z.string(), reading: z.string().optional() }));

const builder = new TokenizerBuilder();
builder.setDictionary('embedded://ipadic');
builder.setKeepWhitespace(true);
const tokenizer = builder.build();

/** Splits segments with no reading into characters, each read as itself. */
function listAuthoredSegments(ja: string, kana: string): FuriganaSegment[] {
  const words = alignFurigana(ja, kana);
  if (words === null) throw new Error(`Reading "${kana}" does not align with "${ja}"`);
  return words
    .flatMap((word) => word.segments)
    .flatMap((segment) =>
      segment.reading === null
        ? Array.from(segment.text, (text) => ({ text, reading: null }))
        : [segment],
    );
}

function listAnalyzedSegments(ja: string): FuriganaSegment[] {
  return tokensSchema
    .parse(tokenizer.tokenize(ja))
    .map(({ surface, reading }) => ({ text: surface, reading: reading ?? null }));
}

function listEndOffsets(segments: readonly FuriganaSegment[]): number[] {
  let offset = 0;
  return segments.map(({ text }) => (offset += text.length));
}

/** Returns the reading, in hiragana, of the span that ends at each of `endOffsets`. */
function listSpanReadings(segments: readonly FuriganaSegment[], endOffsets: number[]): string[] {
  const readings = endOffsets.map(() => '');
  const segmentEnds = listEndOffsets(segments);
  segments.forEach(({ text, reading }, index) => {
    const spanIndex = endOffsets.findIndex((end) => end >= (segmentEnds[index] ?? 0));
    readings[spanIndex] += reading ?? text;
  });
  return readings.map((reading) =>
    toHiragana(reading, { passRomaji: true, convertLongVowelMark: false }),
  );
}

/** Returns `text[authored reading]` for each shortest span of `ja` that IPADIC reads differently. */
export function findDisagreements(ja: string, kana: string): string[] {
  const authored = listAuthoredSegments(ja, kana);
  const analyzed = listAnalyzedSegments(ja);
  const analyzedEnds = listEndOffsets(analyzed);
  const spanEnds = listEndOffsets(authored).filter((end) => analyzedEnds.includes(end));
  const analyzedReadings = listSpanReadings(analyzed, spanEnds);
  return listSpanReadings(authored, spanEnds).flatMap((reading, index) =>
    reading === analyzedReadings[index]
      ? []
      : [`${ja.slice(spanEnds[index - 1], spanEnds[index])}[${reading}]`],
  );
}
