import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  track: {
    height: size.track,
    borderRadius: radius.pill,
    backgroundColor: colours.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  sunken: { backgroundColor: colours.page },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.group,
  },
}));
