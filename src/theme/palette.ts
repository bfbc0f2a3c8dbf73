const NAVY = '#00214D';
const PAPER = '#FFFFFE';

const light = {
  page: '#F2F4F6',
  card: PAPER,
  heading: NAVY,
  body: '#1B2D45',
  mint: '#00EBC7',
  coral: '#FF5470',
  yellow: '#FDE24F',
  /** Text on mint and on yellow. */
  onAccent: NAVY,
  onCoral: NAVY,
  mintText: '#007563',
  coralText: '#C2203F',
  yellowText: '#7A6200',
  hairline: '#E9E9E9',
  /** Around controls and flags, where an edge has to be seen. */
  outline: '#76849A',
  /** The empty part of a bar, and map tiles not yet started. */
  track: '#D9DEE6',
  /** A learning tile's empty part and its level, then a mastered tile and its tick. */
  tileStarted: '#FFE9A8',
  tileLevel: '#E59500',
  tileLit: '#007563',
  onTileLit: PAPER,
  scrim: 'rgba(0, 21, 52, 0.6)',
  bronze: '#E0A070',
  silver: '#C9D2DE',
  gold: '#FDE24F',
  platinum: '#A5F3FC',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#001534',
  card: '#1B2D45',
  heading: PAPER,
  body: '#B7C9E4',
  mint: '#00CAAC',
  coral: '#CE3B53',
  yellow: '#EBD247',
  onCoral: PAPER,
  mintText: '#00CAAC',
  coralText: '#FF8095',
  yellowText: '#EBD247',
  hairline: NAVY,
  track: '#3A4C66',
  tileStarted: '#4A3F22',
  tileLevel: '#CC8A14',
  tileLit: '#4DFFDF',
  onTileLit: NAVY,
  scrim: 'rgba(0, 0, 0, 0.7)',
  gold: '#EBD247',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
