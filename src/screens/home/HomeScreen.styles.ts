import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  heading: { gap: space.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.md },
  day: { width: largeText ? '33%' : '14.28%', alignItems: 'center', gap: space.xs },
  bar: { width: size.icon, borderRadius: radius.small, backgroundColor: colours.mint },
  emptyBar: { backgroundColor: colours.track },
}));
