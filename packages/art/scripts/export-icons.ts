import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { type INode, parseSync, stringify } from 'svgson';
import { OUTPUT_DIRECTORY, SVG_DIRECTORY } from './paths';

const ICON_SIZE = 1024;

/** Centres the mascot in Android's safe zone: a circle 66/108 as wide as the icon. */
const SAFE_ZONE_VIEW_BOX = '-448 -370 1920 1920';

/** Colours that the monochrome icon leaves transparent: eyes, mouth, hat band, brim edge. */
const CUTOUT_COLORS = ['#3A2A20', '#6B2A1C', '#FF8C86', '#CF4231', '#E8543F', '#F6846C', '#DCA650'];

function renderIcon(svg: string): Sharp {
  return sharp(Buffer.from(svg)).resize(ICON_SIZE, ICON_SIZE);
}

function selectLayer(icon: INode, layer: 'background' | 'foreground'): string {
  const isBackground = layer === 'background';
  return stringify({
    ...icon,
    attributes: isBackground
      ? icon.attributes
      : { ...icon.attributes, viewBox: SAFE_ZONE_VIEW_BOX },
    children: icon.children.filter(
      (child) => (child.attributes.id === 'background') === isBackground,
    ),
  });
}

async function renderMonochromeIcon(foreground: string): Promise<Sharp> {
  const luminanceMask = foreground.replace(/#[0-9A-F]{3,6}\b/g, (color) =>
    CUTOUT_COLORS.includes(color) ? '#000' : '#FFF',
  );
  const alphaChannel = await renderIcon(luminanceMask).flatten().extractChannel(0).toBuffer();
  return sharp({
    create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: '#000' },
  }).joinChannel(alphaChannel);
}

export async function exportIcons(): Promise<void> {
  const iconSvg = await readFile(path.join(SVG_DIRECTORY, 'mascot/app-icon.svg'), 'utf8');
  const splashSvg = await readFile(path.join(SVG_DIRECTORY, 'mascot/pose-travel.svg'), 'utf8');
  const icon = parseSync(iconSvg);
  const foreground = selectLayer(icon, 'foreground');
  const imagesByName = {
    // The App Store rejects an icon with an alpha channel.
    icon: renderIcon(iconSvg).flatten(),
    'adaptive-foreground': renderIcon(foreground),
    'adaptive-background': renderIcon(selectLayer(icon, 'background')),
    'adaptive-monochrome': await renderMonochromeIcon(foreground),
    splash: renderIcon(splashSvg),
  };

  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'icons');
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    Object.entries(imagesByName).map(([name, image]) =>
      image.toFile(path.join(outputDirectory, `${name}.png`)),
    ),
  );
}
