import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  column: { gap: space.md },
  known: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  heading: { flexShrink: 1, gap: space.xs },
  bar: { flexGrow: 1, minWidth: size.picture },
  marks: { flexDirection: 'row', gap: space.xs },
  mark: {
    width: size.thumb,
    height: size.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: line.thick,
    borderColor: colours.outline,
  },
  filled: { backgroundColor: colours.mint, borderColor: colours.mint },
  days: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.md },
  day: { width: largeText ? '33%' : '14.28%', alignItems: 'center', gap: space.xs },
  dayBar: { width: size.icon, borderRadius: radius.small, backgroundColor: colours.mint },
  emptyBar: { backgroundColor: colours.track },
}));
