import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkit';

const FONT_DIRECTORY = join(__dirname, '../../ui/generated/fonts');

export interface BundledFont {
  name: string;
  codePoints: ReadonlySet<number>;
}

export type FontsByScript = Record<'japanese' | 'chinese' | 'romaji', BundledFont[]>;

function readFont(name: string): BundledFont {
  const font = create(readFileSync(join(FONT_DIRECTORY, `${name}.ttf`)));
  if ('fonts' in font) throw new Error(`Expected one font in ${name}.ttf, found a collection`);
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return { name, codePoints: new Set(codePoints) };
}

/** Reads the subset fonts that `npm run generate -w @tabimikan/ui` writes. */
export function readBundledFonts(): FontsByScript {
  return {
    japanese: ['ZenMaruGothic-Medium'].map(readFont),
    chinese: ['NotoSansSC-Regular', 'NotoSansSC-Bold'].map(readFont),
    romaji: ['Nunito-SemiBold', 'Nunito-ExtraBold'].map(readFont),
  };
}
