import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    padding: largeText ? space.md : space.xl,
    gap: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colours.card,
  },
  confetti: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -space.lg, width: space.md, height: space.sm, borderRadius: space.xxs },
  headline: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  stretch: { alignSelf: 'stretch' },
}));
