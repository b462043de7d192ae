import { readdirSync, readFileSync, statSync } from 'node:fs';
import { extname, join } from 'node:path';
import { z } from 'zod';

const MOBILE_OUTPUT_DIRECTORY = 'apps/mobile/dist';
const FUNCTIONS_METAFILE_PATH = 'apps/functions/dist/metafile.json';
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6.5 * MEGABYTE;
const MAX_FONT_BYTES = 9 * MEGABYTE;
const MAX_ARTWORK_BYTES = 3 * MEGABYTE;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });
const platformSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const exportSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});

function readJson<Value>(path: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
}

function reportCheck(hasPassed: boolean, description: string): void {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}

function checkSources(bundleName: string, sourcePaths: string[]): void {
  const ownPaths = sourcePaths.filter((path) => !path.includes('node_modules/'));
  const developmentPaths = ownPaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path));
  reportCheck(
    ownPaths.length > 0 && developmentPaths.length === 0,
    `${bundleName}: ${ownPaths.length} project files, ${developmentPaths.length} from dev/ or test/ ${developmentPaths.join(' ')}`,
  );
}

function checkSize(label: string, paths: string[], maxBytes: number): void {
  const byteCount = [...new Set(paths)].reduce((sum, path) => sum + statSync(path).size, 0);
  reportCheck(
    byteCount <= maxBytes,
    `${label}: ${(byteCount / MEGABYTE).toFixed(2)} MB, limit ${maxBytes / MEGABYTE} MB`,
  );
}

function listAnimationPaths(): string[] {
  const directory = 'packages/art/generated';
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => extname(path) === '.json')
    .map((path) => join(directory, path));
}

function main(): void {
  const { fileMetadata } = readJson(join(MOBILE_OUTPUT_DIRECTORY, 'metadata.json'), exportSchema);
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const bundlePath = join(MOBILE_OUTPUT_DIRECTORY, bundle);
    const listAssetPaths = (isFont: boolean): string[] =>
      assets
        .filter(({ ext }) => (ext === 'ttf') === isFont)
        .map(({ path }) => join(MOBILE_OUTPUT_DIRECTORY, path));
    const artworkPaths = [...listAssetPaths(false), ...listAnimationPaths()];

    checkSources(platform, readJson(`${bundlePath}.map`, sourceMapSchema).sources);
    checkSize(`${platform} bytecode`, [bundlePath], MAX_BYTECODE_BYTES);
    checkSize(`${platform} fonts`, listAssetPaths(true), MAX_FONT_BYTES);
    checkSize(`${platform} images and animations`, artworkPaths, MAX_ARTWORK_BYTES);
  }
  checkSources('functions', Object.keys(readJson(FUNCTIONS_METAFILE_PATH, metafileSchema).inputs));
}

main();
