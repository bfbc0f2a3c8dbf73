import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { SpokenView } from '@/components/text/SpokenView';
import { countryOf, NEPAL_OUTLINE } from '@/countries/catalog';
import type { FlagPart, Iso2 } from '@/countries/types';
import { useTheme } from '@/theme/theme';
import { line } from '@/theme/tokens';

import { useStyles } from './Flag.styles';
import { FLAG_IMAGES, NAMELESS_FLAG_IMAGES } from '@/countries/flagImages';
import { Picture } from './Picture';
import { Ring } from './Ring';

export interface FlagBox {
  width: number;
  height: number;
}

interface FlagProps {
  iso2: Iso2;
  /** The flag is centred in this box, as large as its true proportions allow. */
  box: FlagBox;
  /** The flag is being asked, so a name printed on it is blurred. */
  asked?: boolean;
  /** Leave it out where a control or a name beside the flag speaks for it. */
  label?: string;
  /** The part that the words beside the flag are about. It is never ringed on a flag that is asked. */
  ringed?: FlagPart | null;
}

export function Flag({ iso2, box, asked, label, ringed }: FlagProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const { aspect } = countryOf(iso2);
  const width = Math.min(box.width - 2 * line.thin, (box.height - 2 * line.thin) * aspect);
  const height = width / aspect;
  // Nepal's outline follows its shape.
  const edge = iso2 === 'NP' ? 0 : line.thin;
  const centred = {
    width: width + 2 * edge,
    marginHorizontal: (box.width - width) / 2 - edge,
    marginVertical: (box.height - height) / 2 - edge,
  };
  const Box = label ? SpokenView : View;
  const speech = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <Box style={[edge > 0 && styles.outline, centred]} {...speech}>
      <Picture
        source={(asked && NAMELESS_FLAG_IMAGES[iso2]) || FLAG_IMAGES[iso2]!}
        width={width}
        height={height}
      />
      {edge === 0 && (
        <Svg width={width} height={height} style={styles.overlay}>
          <Polygon
            points={NEPAL_OUTLINE.map(([x, y]) => `${x * width},${y * height}`).join(' ')}
            fill="none"
            stroke={colours.outline}
            strokeWidth={line.thin}
          />
        </Svg>
      )}
      {ringed && !asked && <Ring part={ringed} width={width} height={height} />}
    </Box>
  );
}
