import type { Palette } from '@/theme/palette';

export type Mood = 'calm' | 'happy' | 'oops' | 'sleepy';

export interface MascotPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const OPEN_EYES = disc(44, 42, 4.2) + disc(68, 45, 4.2);

const FACES: Record<Mood, { filled: string; drawn: string }> = {
  calm: { filled: OPEN_EYES, drawn: 'M49 53q6 8 13 1.5' },
  happy: { filled: 'M47 51l17 2q-2 11-10 10t-7-12z', drawn: 'M39 43q5-7 10 1M63 46q6-7 10 1' },
  oops: { filled: OPEN_EYES + disc(55, 57, 3.6), drawn: 'M39 33l8-2M66 34l8 4' },
  sleepy: { filled: '', drawn: 'M39 41q5 6 10 1M63 44q4 6 10 1M52 56q3 3 7 1' },
};

/** The mascot, a waving flag with a face, on a 100 by 100 canvas. The app icon is drawn from it too. */
export function mascotPaths(mood: Mood, colours: Palette): MascotPath[] {
  const ink = colours.onAccent;
  return [
    { d: 'M17 14V94', fill: 'none', stroke: colours.heading, strokeWidth: 7 },
    {
      d: 'M20 22q18-9 36 0t37 2q-5 24 0 48q-19 7-37-1t-36 0z',
      fill: colours.mint,
      stroke: colours.heading,
      strokeWidth: 4,
    },
    { d: disc(17, 11, 7), fill: colours.yellow, stroke: colours.heading, strokeWidth: 4 },
    { d: disc(35, 52, 4.5) + disc(76, 56, 4.5), fill: colours.coral },
    { d: FACES[mood].filled, fill: ink },
    { d: FACES[mood].drawn, fill: 'none', stroke: ink, strokeWidth: 3.5 },
  ].filter(({ d }) => d !== '');
}
