import { themedStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  page: { flex: 1, backgroundColor: colours.page },
  column: { alignSelf: 'center' },
  content: { paddingTop: space.lg, gap: space.md },
  aboveDock: { paddingBottom: space.sm },
  dock: { paddingTop: space.sm, gap: space.sm },
  barGround: { backgroundColor: colours.card, zIndex: 1 },
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  barTitle: { flex: 1, marginLeft: space.xs },
  mascot: { marginBottom: -space.md },
  streak: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, paddingHorizontal: space.xs },
}));
