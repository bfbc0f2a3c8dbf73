import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import type { Iso2 } from '@/countries/types';
import { CORRECTIONS } from './corrections';
import { DRAWINGS } from './drawings';
import type { Inscription } from './printedNames';

const MAX_WIDTH = 960;
const MAX_HEIGHT = 640;
/** The one flag that is not a rectangle, and so the one picture with transparency. */
const NEPAL = 'NP';

export interface Picture {
  webp: Buffer;
  /** The design's width over its height, before rounding to pixels. */
  aspect: number;
}

async function drawingOf(iso2: Iso2): Promise<string> {
  const original =
    DRAWINGS[iso2] ??
    (await readFile(require.resolve(`svg-country-flags/svg/${iso2.toLowerCase()}.svg`), 'utf8'));
  return (CORRECTIONS[iso2] ?? []).reduce((svg, [find, replacement]) => {
    if (!svg.includes(find)) throw new Error(`${iso2}: its drawing has no ${find} to correct`);
    return svg.replaceAll(find, replacement);
  }, original);
}

function encode(image: Sharp): Promise<Buffer> {
  return image.webp({ lossless: true, effort: 6 }).toBuffer();
}

export async function renderFlag(iso2: Iso2): Promise<Picture> {
  const svg = await drawingOf(iso2);
  const viewBox = /<svg[^>]*?(viewBox="([^"]+)")[^>]*>/.exec(svg);
  const [, , boxWidth, boxHeight] = viewBox?.[2]?.split(/[\s,]+/).map(Number) ?? [];
  if (!viewBox || !boxWidth || !boxHeight) throw new Error(`${iso2}: its drawing has no viewBox`);

  const aspect = boxWidth / boxHeight;
  const width = Math.min(MAX_WIDTH, Math.round(MAX_HEIGHT * aspect));
  const height = Math.round(width / aspect);
  // Stretching by under a pixel fills the picture; otherwise a half-covered row shows at the edge.
  const root = viewBox[0]
    .replace(/\s(width|height|preserveAspectRatio)="[^"]*"/g, '')
    .replace('<svg', `<svg width="${width}" height="${height}" preserveAspectRatio="none"`);
  const image = sharp(Buffer.from(svg.replace(viewBox[0], root)));
  return { webp: await encode(iso2 === NEPAL ? image : image.flatten({ background: '#fff' })), aspect };
}

export async function blurInscription(webp: Buffer, { path, thickness }: Inscription): Promise<Buffer> {
  const { width, height } = await sharp(webp).metadata();
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${path}" fill="none" stroke="#000" stroke-width="${thickness}" stroke-linecap="round"/></svg>`;
  const patch = await sharp(webp)
    .blur(thickness / 3)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
  return encode(sharp(webp).composite([{ input: patch }]));
}
