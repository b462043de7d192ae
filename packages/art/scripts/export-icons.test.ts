import path from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { OUTPUT_DIRECTORY } from './paths';

const SAFE_ZONE_RATIO = 66 / 108;

function readIcon(name: string) {
  return sharp(path.join(OUTPUT_DIRECTORY, 'icons', `${name}.png`));
}

it('writes the iOS icon without an alpha channel', async () => {
  expect(await readIcon('icon').metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});

it.each(['adaptive-foreground', 'adaptive-monochrome'])(
  'fits %s to the safe zone',
  async (name) => {
    const { data, info } = await readIcon(name)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const center = info.width / 2;
    const maxRadius = data.reduce((radius, alpha, index) => {
      const distance = Math.hypot(
        (index % info.width) - center,
        Math.floor(index / info.width) - center,
      );
      return alpha > 0 ? Math.max(radius, distance) : radius;
    }, 0);
    expect(maxRadius / center).toBeLessThan(SAFE_ZONE_RATIO);
    expect(maxRadius / center).toBeGreaterThan(SAFE_ZONE_RATIO * 0.9);
  },
);
