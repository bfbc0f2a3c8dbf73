import sharp from 'sharp';

/** Colours as people tell them apart on flags: finer than the atlas's seven, coarser than shades. */
export const PAINTS = [
  'red',
  'maroon',
  'orange',
  'yellow',
  'green',
  'sky',
  'blue',
  'white',
  'black',
] as const;
export type Paint = (typeof PAINTS)[number];

/** A flag stretched to a square, row by row. Cells outside Nepal's shape are undefined. */
export type PaintGrid = (Paint | undefined)[];

function paintOf(red: number, green: number, blue: number): Paint {
  const brightest = Math.max(red, green, blue);
  const chroma = brightest - Math.min(red, green, blue);
  if (chroma < brightest / 4 || brightest < 60) return brightest > 128 ? 'white' : 'black';
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((radians * 180) / Math.PI + 360) % 360;
  if (hue < 14 || hue >= 290) return brightest < 165 ? 'maroon' : 'red';
  if (hue < 38) return 'orange';
  if (hue < 68) return 'yellow';
  if (hue < 178) return 'green';
  return green > 125 || hue < 195 ? 'sky' : 'blue';
}

export async function paintGrid(picture: Buffer, side: number): Promise<PaintGrid> {
  // Nearest pixel, because averaging would invent colours along every edge.
  const pixels = await sharp(picture)
    .resize(side, side, { fit: 'fill', kernel: 'nearest', fastShrinkOnLoad: false })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: side * side }, (_, cell) => {
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(cell * 4, cell * 4 + 4);
    return alpha < 128 ? undefined : paintOf(red, green, blue);
  });
}
