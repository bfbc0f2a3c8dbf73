import { themedStyles } from '@/theme/theme';
import { line, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  fact: { gap: space.xxs },
  lookAlike: { paddingTop: space.md, gap: space.xs, borderTopWidth: line.thin, borderColor: colours.track },
}));
