import sharp from 'sharp';

const COLUMN_COUNT = 5;
const GAP_PIXELS = 16;

/** Writes `imagePaths` side by side, `COLUMN_COUNT` to a file. Returns the files' paths. */
export async function writeContactSheets(
  imagePaths: string[],
  size: { width: number; height: number },
  pathPrefix: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += COLUMN_COUNT) {
    const rowPaths = imagePaths.slice(start, start + COLUMN_COUNT);
    const images = await Promise.all(
      rowPaths.map(async (path, column) => ({
        input: await sharp(path).resize(size).toBuffer(),
        left: GAP_PIXELS + column * (size.width + GAP_PIXELS),
        top: GAP_PIXELS,
      })),
    );
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    const width = GAP_PIXELS + rowPaths.length * (size.width + GAP_PIXELS);
    await sharp({
      create: { width, height: size.height + 2 * GAP_PIXELS, channels: 3, background: '#8A8378' },
    })
      .composite(images)
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
