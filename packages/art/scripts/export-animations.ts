import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createAnimations } from './animations/create-animations';
import { OUTPUT_DIRECTORY } from './paths';

export async function exportAnimations(): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'animations');
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    createAnimations().map((animation) =>
      writeFile(path.join(outputDirectory, `${animation.nm}.json`), JSON.stringify(animation)),
    ),
  );
}
