import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FlagBox } from '@/components/flag/Flag';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import type { Step } from '@/features/course';
import { useTheme } from '@/theme/theme';
import { flagBox, line, size, space } from '@/theme/tokens';

const COMMON_ASPECT = 3 / 2;
/** Of the free height: what one large flag may take, and what each row of flag options may. */
const SINGLE_SHARE = { alone: 0.46, overOptions: 0.32, overKeyboard: 0.24 };
const OPTION_SHARE = 0.17;

interface FlagBoxes {
  /** The box of each flag that this step shows. */
  forStep: (step: Step) => FlagBox;
  /** Each of the two flags after a miss. */
  compared: FlagBox;
}

/** Flags as large as the window allows while six options still fit a small phone. */
export function useFlagBoxes(): FlagBoxes {
  const { largeText } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const free = useWindowDimensions().height - top - bottom - size.bar - 2 * space.lg;
  const column = useColumnWidth(size.studyColumn);
  const inCard = column - 2 * space.lg;
  const inMissCard = column - 2 * space.sm;
  const inOption = (column - space.sm) / 2 - 2 * (space.sm + line.thin);
  const box = (width: number, share: number): FlagBox => ({
    width,
    height: Math.max(flagBox.medium.height, Math.min(width / COMMON_ASPECT, free * share)),
  });
  return {
    forStep: (step) => {
      if (step.kind === 'pair') return box(inOption, SINGLE_SHARE.alone);
      if (step.kind === 'pickFlag') return box(inOption, (OPTION_SHARE * 6) / step.options.length);
      if (step.kind === 'typing') return box(inCard, SINGLE_SHARE.overKeyboard);
      return box(inCard, 'options' in step ? SINGLE_SHARE.overOptions : SINGLE_SHARE.alone);
    },
    compared: box(
      (largeText ? inMissCard : (inMissCard - space.sm) / 2) - 2 * space.sm,
      SINGLE_SHARE.overOptions,
    ),
  };
}
