import { palettes } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const textOn = {
  page: ['heading', 'body', 'mintText', 'coralText', 'yellowText'],
  card: ['heading', 'body', 'mintText', 'coralText', 'yellowText'],
  mint: ['onAccent'],
  yellow: ['onAccent'],
  coral: ['onCoral'],
  tileLit: ['onTileLit'],
};

describe.each(Object.entries(palettes))('the %s palette', (_, colours) => {
  test.each(Object.entries(textOn))('text on %s meets WCAG AA', (ground, inks) => {
    for (const ink of inks) expect(contrast(colours[ink], colours[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['track', 'tileLit', 3],
    ['tileStarted', 'tileLit', 3],
    ['tileStarted', 'tileLevel', 2],
    ['tileLevel', 'tileLit', 2],
    ['track', 'tileLevel', 1.75],
  ])('on the map, %s and %s differ in greyscale', (a, b, least) => {
    expect(contrast(colours[a], colours[b])).toBeGreaterThanOrEqual(least);
  });

  test.each(['page', 'card'])('outlines can be seen on the %s', (ground) => {
    expect(contrast(colours.outline, colours[ground])).toBeGreaterThanOrEqual(3);
  });
});
