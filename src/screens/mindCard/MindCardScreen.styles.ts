import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  // A margin of page goes into the picture, so that its corners are never transparent.
  picture: { margin: -space.md, padding: space.md, backgroundColor: colours.page },
  type: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colours.mint,
  },
  score: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  footer: {
    minHeight: size.thumb,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
}));
