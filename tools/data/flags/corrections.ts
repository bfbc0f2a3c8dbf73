import type { Iso2 } from '@/countries/types';

/** Text to find in the package's SVG, and what replaces it everywhere. */
export type Edit = [find: string, replacement: string];

function enlarged(scale: number, x: number, y: number): string {
  return `transform="translate(${x} ${y}) scale(${scale}) translate(${-x} ${-y})"`;
}

export const CORRECTIONS: Record<Iso2, Edit[]> = {
  // Shades
  AT: [['#ed2939', '#c8102e']],
  BS: [
    ['#00abc9', '#00778b'],
    ['#fae042', '#ffc72c'],
  ],
  BY: [
    ['#C8313E', '#ce1720'],
    ['#4AA657', '#007c30'],
  ],
  EE: [['#4891D9', '#0072ce']],
  FR: [
    ['#002395', '#002654'],
    ['#ED2939', '#ce1126'],
  ],
  HN: [['#0073cf', '#0d3b99']],
  ID: [['#CE1126', '#f00']],
  IN: [
    ['#f93', '#ff671f'],
    ['#128807', '#046a38'],
  ],
  SI: [
    ['#005da4', '#0000e6'],
    ['#ed1c24', '#f00'],
  ],
  TM: [['#28ae66', '#00843d']],
  VC: [
    ['#0072c6', '#002674'],
    ['#009e60', '#007c2e'],
  ],

  // Emblems that the package draws too small or off their place
  HT: [['<g id="coa"', `<g id="coa" ${enlarged(1.85, 250, 150)}`]],
  MA: [['id="path6"', `id="path6" ${enlarged(1.4, 450, 300)}`]],
  SK: [['<g>', '<g transform="translate(-0.46)">']],

  // 4:7, by cutting the stripes short at the fly
  OM: [
    ['viewBox="0 0 1200 600"', 'viewBox="0 0 1050 600"'],
    ['x="300"', 'x="350"'],
  ],
};
