import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileContent } from './compile-content';
import { readBundledFonts } from './fonts';

const PACKAGE_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(PACKAGE_DIRECTORY, 'generated');

const compilation = compileContent(PACKAGE_DIRECTORY, readBundledFonts());

if (compilation.kind === 'invalid') {
  console.error(compilation.errors.join('\n'));
  console.error(`Content build failed with ${compilation.errors.length} error(s)`);
  process.exitCode = 1;
} else {
  const { version, levels, subScenes } = compilation.content;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(join(OUTPUT_DIRECTORY, 'content.json'), JSON.stringify(compilation.content));
  console.log(`Content ${version}: ${levels.length} Levels, ${subScenes.length} sub-scenes`);
}
