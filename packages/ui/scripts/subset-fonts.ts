import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = path.join(__dirname, '../generated/fonts');
const MAX_TOTAL_BYTES = 9_000_000;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Decodes rows 1 to `lastRow` of a 94×94 character set in its EUC encoding. */
function decodeCharacterSet(encoding: string, lastRow: number): string {
  const decoder = new TextDecoder(encoding);
  return listIntegers(1, lastRow)
    .flatMap((row) =>
      listIntegers(1, 94).map((cell) => decoder.decode(Uint8Array.of(0xa0 + row, 0xa0 + cell))),
    )
    .join('');
}

const LATIN = String.fromCodePoint(
  ...listIntegers(0x20, 0x17f), // ASCII, Latin-1 and Latin Extended-A, which has the macron vowels
  ...listIntegers(0x2010, 0x203b), // dashes, quotation marks and the ellipsis
  ...listIntegers(0x20a0, 0x20bf), // currency signs
);
const CJK_PUNCTUATION = String.fromCodePoint(...listIntegers(0x3000, 0x301f));
const JIS_LEVELS_1_AND_2 = decodeCharacterSet('euc-jp', 84);
const GB2312 = decodeCharacterSet('gb2312', 87);

const FONTS = [
  {
    name: 'ZenMaruGothic-Medium',
    source:
      require.resolve('@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf'),
    characters: LATIN + CJK_PUNCTUATION + JIS_LEVELS_1_AND_2,
  },
  {
    name: 'NotoSansSC-Regular',
    source: require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
    characters: LATIN + CJK_PUNCTUATION + GB2312,
  },
  {
    name: 'NotoSansSC-Bold',
    source: require.resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
    characters: LATIN + CJK_PUNCTUATION + GB2312,
  },
  {
    name: 'Nunito-SemiBold',
    source: require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
    characters: LATIN,
  },
  {
    name: 'Nunito-ExtraBold',
    source: require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
    characters: LATIN,
  },
];

async function writeFontSubsets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  let totalBytes = 0;
  for (const { name, source, characters } of FONTS) {
    const subset = await subsetFont(await readFile(source), characters, { noLayoutClosure: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.ttf`), subset);
    totalBytes += subset.byteLength;
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(`Font subsets total ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}.`);
  }
  console.log(`Wrote ${FONTS.length} font subsets, ${totalBytes} bytes.`);
}

void writeFontSubsets();
