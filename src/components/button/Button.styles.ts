import { themedStyles } from '@/theme/theme';
import { line, motion, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { transform: [{ scale: motion.pressedScale }], opacity: 0.85 },
  dimmed: { opacity: motion.dimmed },
  unseen: { display: 'none' },
  shieldLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  mint: { backgroundColor: colours.mint },
  yellow: { backgroundColor: colours.yellow },
  coral: { backgroundColor: colours.coral },
  plain: { backgroundColor: colours.card, borderWidth: line.thin, borderColor: colours.outline },
}));
