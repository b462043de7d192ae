import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY, SVG_DIRECTORY } from './paths';

const PIXEL_RATIO = 3;

/** `displayWidth` is the largest width, in points, at which the app draws the image. */
const IMAGE_SETS = [
  { directory: 'levels', pattern: /-banner\.svg$/, displayWidth: 430 },
  { directory: 'levels', pattern: /-icon\.svg$/, displayWidth: 64 },
  { directory: 'roles', pattern: /\.svg$/, displayWidth: 80 },
  { directory: 'mascot', pattern: /^(stage|pose)-/, displayWidth: 260 },
];

async function exportImageSet(imageSet: (typeof IMAGE_SETS)[number]): Promise<void> {
  const sourceDirectory = path.join(SVG_DIRECTORY, imageSet.directory);
  const outputDirectory = path.join(OUTPUT_DIRECTORY, imageSet.directory);
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = await readdir(sourceDirectory);
  await Promise.all(
    fileNames
      .filter((fileName) => imageSet.pattern.test(fileName))
      .map((fileName) =>
        sharp(path.join(sourceDirectory, fileName))
          .resize({ width: imageSet.displayWidth * PIXEL_RATIO })
          .webp({ quality: 92, effort: 2, smartSubsample: true })
          .toFile(path.join(outputDirectory, `${path.parse(fileName).name}.webp`)),
      ),
  );
}

export async function exportImages(): Promise<void> {
  await Promise.all(IMAGE_SETS.map(exportImageSet));
}
