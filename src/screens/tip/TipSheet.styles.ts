import { themedStyles } from '@/theme/theme';
import { line, motion, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  layer: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: colours.scrim },
  ground: {
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  content: { padding: space.lg, gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  offer: { gap: space.sm },
  tip: {
    minHeight: size.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: line.thin,
    borderColor: colours.outline,
  },
  name: { flexGrow: 1 },
  price: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colours.mint,
  },
  dimmed: { opacity: motion.dimmed },
  waiting: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
}));
