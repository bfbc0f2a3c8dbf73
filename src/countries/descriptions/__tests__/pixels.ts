import sharp from 'sharp';

const SIZE = 180;

/** What a child would call a pixel; null for greys, browns and see-through. */
function nameOf([red, green, blue, alpha]) {
  const [high, low] = [Math.max(red, green, blue), Math.min(red, green, blue)];
  if (alpha < 255) return null;
  if (high - low < 25) return low > 215 ? 'white' : high < 60 ? 'black' : null;
  const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  if (hue > -40 && hue < 14) return 'red';
  if (hue >= 14 && hue < 70) return high < 150 ? null : hue < 37 ? 'orange' : 'yellow';
  return hue >= 70 || hue < -178 ? 'green' : hue < -90 ? 'blue' : null;
}

/** The flag's picture, squeezed to a square without blending any colours. */
export async function readFlag(iso2) {
  const data = await sharp(`assets/flags/${iso2.toLowerCase()}.webp`)
    .resize(SIZE, SIZE, { fit: 'fill', kernel: 'nearest' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const rgba = (x, y) => {
    const start = (y * SIZE + x) * 4;
    return [data[start], data[start + 1], data[start + 2], data[start + 3]];
  };
  // Naming is the slow step, and a flag has few different pixels.
  const names = new Map();
  const nameAt = (x, y) => {
    const pixel = data.readInt32LE((y * SIZE + x) * 4);
    if (!names.has(pixel)) names.set(pixel, nameOf(rgba(x, y)));
    return names.get(pixel);
  };
  const steps = [...Array(SIZE).keys()];
  const rows = steps.map((y) => steps.map((x) => nameAt(x, y)));
  const cell = (fraction) => Math.floor(fraction * SIZE);
  return {
    rows,
    columns: rows.map((_, x) => rows.map((row) => row[x])),
    rgbAt: (x, y) => rgba(cell(x), cell(y)).slice(0, 3),
    colourAt: (x, y) => rows[cell(y)][cell(x)],
    /** The share of a region, given in fractions, that has a colour. */
    share(colour, [left, top, right, bottom] = [0, 0, 1, 1]) {
      const region = rows.slice(cell(top), cell(bottom)).flatMap((row) => row.slice(cell(left), cell(right)));
      return region.filter((name) => name === colour).length / region.length;
    },
    /** The share of the flag that has none of the colours, lies in none of the regions, and is no blended edge. */
    strayShare(colours, regions) {
      const isStray = (x, y) =>
        rows[y][x] &&
        !colours.includes(rows[y][x]) &&
        rows[y + 1]?.[x + 1] === rows[y][x] &&
        !regions.some(
          ([left, top, right, bottom]) =>
            x >= cell(left) && x <= cell(right) && y >= cell(top) && y <= cell(bottom),
        );
      return steps.flatMap((y) => steps.filter((x) => isStray(x, y))).length / SIZE ** 2;
    },
  };
}

/** The bands along a line of pixels, less the blended pixel between two of them. */
export function bandsOf(line) {
  const bands = [];
  for (const colour of line) {
    if (bands.at(-1)?.colour === colour) bands.at(-1).width++;
    else bands.push({ colour, width: 1 });
  }
  return bands.filter((band) => band.width > 1);
}
