import { themedStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  change: { padding: space.md, borderRadius: radius.card, backgroundColor: colours.card },
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
}));
