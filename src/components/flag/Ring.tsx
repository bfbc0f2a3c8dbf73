import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { FlagPart } from '@/countries/types';
import { ringColours } from '@/theme/teaching';

/** The line's thickness follows the flag's size, within these. */
const THICKNESS = { thinnest: 2, thickest: 5, ofFlagSize: 0.022 };
/** In thicknesses of the line: its distance from the part, and the most that its corners are rounded. */
const CLEARANCE = 1.3;
const CORNER = 3.4;
/** As long on a thumbnail as on a large flag: shorter dashes look like a circle of stars. */
const DASH = 5;
const DASH_SHARE = 0.6;

interface RingProps {
  part: FlagPart;
  /** The size of the flag's picture. */
  width: number;
  height: number;
}

/** A dashed line just outside a part of a flag. Nothing is filled or dimmed, so the flag stays whole. */
export function Ring({ part, width, height }: RingProps): ReactNode {
  const { thinnest, thickest, ofFlagSize } = THICKNESS;
  const thickness = Math.max(thinnest, Math.min(thickest, Math.sqrt(width * height) * ofFlagSize));
  const dashWidth = DASH_SHARE * thickness;
  const clearance = CLEARANCE * thickness;
  const margin = clearance + thickness;
  const shape = {
    x: thickness,
    y: thickness,
    width: part[2] * width + 2 * clearance,
    height: part[3] * height + 2 * clearance,
    rx: CORNER * thickness,
    fill: 'none',
  };
  return (
    <Svg
      width={shape.width + 2 * thickness}
      height={shape.height + 2 * thickness}
      style={{ position: 'absolute', left: part[0] * width - margin, top: part[1] * height - margin }}
      testID="ring"
    >
      <Rect {...shape} stroke={ringColours.line} strokeWidth={thickness} />
      <Rect
        {...shape}
        stroke={ringColours.dashes}
        strokeWidth={dashWidth}
        strokeDasharray={[DASH, DASH + dashWidth]}
        strokeLinecap="round"
      />
    </Svg>
  );
}
