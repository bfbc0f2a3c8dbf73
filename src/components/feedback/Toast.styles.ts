import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  toastLayer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: line.thick,
    borderColor: colours.heading,
    backgroundColor: colours.card,
  },
}));
