// Draws the app icon, the splash picture and the other launcher art from the mascot.
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { mascotPaths } from '@/components/mascot/mascotPaths';
import { type Palette, palettes } from '@/theme/palette';

interface Picture {
  name: string;
  pixels: number;
  colours: Palette;
  /** Free canvas on each side, in hundredths of the mascot. */
  margin: number;
  ground?: string;
}

const { light, dark } = palettes;
const onNavy = { ...light, heading: light.card };

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, colours: onNavy, margin: 20, ground: light.heading },
  { name: 'adaptive-icon', pixels: 1024, colours: onNavy, margin: 55 },
  { name: 'favicon', pixels: 96, colours: onNavy, margin: 8, ground: light.heading },
  { name: 'splash', pixels: 512, colours: light, margin: 20 },
  { name: 'splash-dark', pixels: 512, colours: dark, margin: 20 },
];

async function draw({ name, pixels, colours, margin, ground }: Picture): Promise<void> {
  const paths = mascotPaths('calm', colours).map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-margin} ${-margin} ${side} ${side}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await (ground ? picture.flatten({ background: ground }) : picture).toFile(`assets/app/${name}.png`);
}

mkdirSync('assets/app', { recursive: true });
void Promise.all(PICTURES.map(draw));
