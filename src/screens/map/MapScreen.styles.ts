import { themedStyles } from '@/theme/theme';
import { line, motion, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  counts: { flexGrow: 1, gap: space.sm },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 0, padding: space.sm },
  count: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: space.sm },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { width: size.iconSmall, height: size.iconSmall },
  sea: { padding: 0, overflow: 'hidden' },
  slider: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: space.md },
  placed: { position: 'absolute', minWidth: 0, minHeight: 0 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: space.xxs, overflow: 'hidden' },
  bigTile: { justifyContent: 'flex-start', paddingTop: space.xs, borderRadius: radius.small },
  unmet: { backgroundColor: colours.track },
  learning: { backgroundColor: colours.card, borderWidth: line.thin, borderColor: colours.outline },
  mastered: { backgroundColor: colours.mint },
  // Mint is pale in greyscale, so a dark line marks how high it stands.
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colours.mint,
    borderTopWidth: line.thin,
    borderColor: colours.mintText,
  },
  tick: { borderColor: colours.onAccent, transform: [{ rotate: '-45deg' }] },
  tileFlag: { marginBottom: space.xs + space.xxs },
  dimmed: { opacity: motion.dimmed },
}));
