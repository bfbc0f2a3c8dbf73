import type { Iso2 } from '@/countries/types';

function svg(width: number, height: number, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
}

function band(top: number, height: number, fill: string): string {
  return `<rect y="${top}" width="100%" height="${height}" fill="${fill}"/>`;
}

/** An upright five-pointed star: every second corner of a pentagon. */
function star(x: number, y: number, radius: number, fill: string): string {
  const corners = [0, 2, 4, 1, 3].map((corner) => {
    const angle = (corner * 2 * Math.PI) / 5;
    return `${x + radius * Math.sin(angle)},${y - radius * Math.cos(angle)}`;
  });
  return `<polygon points="${corners.join(' ')}" fill="${fill}"/>`;
}

/** Since 2023: forty straight rays around a yurt's crown, whose laths cross in two sets of four. */
function kyrgyzstan(): string {
  const [red, yellow] = ['#f00', '#ff0'];
  const rays = Array.from(
    { length: 40 },
    (_, ray) => `<path d="M0-112l8-14L0-184l-8 58z" transform="rotate(${ray * 9})"/>`,
  );
  const laths = [160, 176, 192, 208].flatMap((radius) =>
    [-1, 1].map((side) => `<circle cx="${side * 108}" cy="111" r="${radius}"/>`),
  );
  return svg(
    1000,
    600,
    band(0, 600, red),
    '<clipPath id="crown"><circle r="92"/></clipPath>',
    `<g transform="translate(500 300)" fill="${yellow}">${rays.join('')}<circle r="111"/>`,
    `<g fill="none" stroke="${red}"><circle r="92" stroke-width="10"/>`,
    `<g clip-path="url(#crown)" stroke-width="7">${laths.join('')}</g></g></g>`,
  );
}

/** Flags that the package has in an outdated or a state form. */
export const DRAWINGS: Record<Iso2, string> = {
  KG: kyrgyzstan(),
  MR: svg(
    900,
    600,
    band(0, 600, '#d01c1f'),
    band(120, 360, '#00a95c'),
    '<path d="M225 200a225 220 0 0 0 450 0a228 185 0 0 1-450 0z" fill="#ffd700"/>',
    star(450, 243, 63, '#ffd700'),
  ),
  PE: svg(900, 600, band(0, 600, '#d91023'), '<rect x="300" width="300" height="600" fill="#fff"/>'),
  SS: svg(
    1200,
    600,
    band(0, 600, '#00914c'),
    band(0, 420, '#fff'),
    band(0, 180, '#000'),
    band(210, 180, '#e22028'),
    '<path d="M0 0l520 300L0 600z" fill="#00b6f2"/>',
    star(173, 300, 100, '#ffe51a'),
  ),
  SY: svg(
    900,
    600,
    band(0, 600, '#000'),
    band(0, 400, '#fff'),
    band(0, 200, '#007a3d'),
    ...[225, 450, 675].map((x) => star(x, 308, 82, '#ce1126')),
  ),
};
