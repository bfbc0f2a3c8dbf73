import { themedStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  filters: { gap: space.sm, paddingBottom: space.sm },
  found: { marginTop: space.xs, marginHorizontal: space.xs },
  // Each cell brings half of the gap between columns, which the grid takes back at its edges.
  cell: { flexGrow: 1, marginHorizontal: space.xs },
  grid: { paddingHorizontal: space.lg - space.xs },
  aroundGrid: { paddingHorizontal: space.xs },
  active: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colours.yellow,
  },
  underList: { marginBottom: space.md },
  search: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
}));
