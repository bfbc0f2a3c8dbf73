import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FlagBox } from '@/components/flag/Flag';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import type { Step } from '@/features/course';
import { useTheme } from '@/theme/theme';
import { flagBox, line, size, space } from '@/theme/tokens';

import { teaches, type TeachingStep, warnedOf } from './wording';

const COMMON_ASPECT = 3 / 2;
/** Of the free height: what one large flag may take, and what each row of flag options may. */
const SINGLE_SHARE = { alone: 0.46, overOptions: 0.32, overKeyboard: 0.24, withMap: 0.3 };
const OPTION_SHARE = 0.15;
/** The free height that an introduction needs to put its map under its flag. */
const STACKS_FROM = { alone: 520, withLookAlike: 680 };
const ROOMY_FROM = 670;
/** Of the card's width, what the flag takes when the map is beside it. */
const BESIDE_MAP = 0.58;

interface FlagBoxes {
  /** The box of each flag that this step shows. */
  forStep: (step: Step) => FlagBox;
  /** Each of the two flags after a miss. */
  compared: FlagBox;
  /** The window is tall enough for a miss to use larger words and a larger mascot. */
  roomy: boolean;
  /** The window is too short for this introduction's map to go under its flag. */
  mapBeside: (step: TeachingStep) => boolean;
}

/** Flags as large as the window allows while six options still fit a small phone. */
export function useFlagBoxes(): FlagBoxes {
  const { largeText } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const free = useWindowDimensions().height - top - bottom - size.bar - 2 * space.lg;
  const column = useColumnWidth(size.studyColumn);
  const inCard = column - 2 * space.lg;
  const inMissPanel = column - 2 * (space.sm + space.md);
  const inOption = (column - space.sm) / 2 - 2 * (space.sm + line.thin);
  const box = (width: number, share: number): FlagBox => ({
    width,
    height: Math.max(flagBox.medium.height, Math.min(width / COMMON_ASPECT, free * share)),
  });
  const mapBeside = (step: TeachingStep): boolean =>
    !largeText && free < STACKS_FROM[warnedOf(step) ? 'withLookAlike' : 'alone'];
  return {
    roomy: free >= ROOMY_FROM,
    mapBeside,
    forStep: (step) => {
      if (teaches(step)) return box(inCard * (mapBeside(step) ? BESIDE_MAP : 1), SINGLE_SHARE.withMap);
      if (step.kind === 'pair') return box(inOption, SINGLE_SHARE.alone);
      if (step.kind === 'pickFlag') return box(inOption, (OPTION_SHARE * 6) / step.options.length);
      if (step.kind === 'typing') return box(inCard, SINGLE_SHARE.overKeyboard);
      return box(inCard, 'options' in step ? SINGLE_SHARE.overOptions : SINGLE_SHARE.alone);
    },
    compared: box(largeText ? inMissPanel : (inMissPanel - space.lg) / 2, SINGLE_SHARE.overOptions),
  };
}
