import { themedStyles } from '@/theme/theme';
import { line, radius, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  medalCard: { gap: space.sm },
  nearest: { gap: space.sm, borderWidth: line.thick, borderColor: colours.mintText },
  prize: {
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'stretch' : 'center',
    gap: space.md,
    marginBottom: space.xs,
  },
  prizeWords: { flexShrink: 1, gap: space.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  medals: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: space.xs },
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  stamps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.md },
  stamp: {
    width: largeText ? '100%' : '48%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.group,
    borderWidth: line.thick,
    borderStyle: 'dashed',
    borderColor: colours.mintText,
  },
  picture: { marginVertical: space.xs },
}));
