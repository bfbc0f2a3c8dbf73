import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  // The list takes in the gutters, so that they scroll too and chips can slide to the screen's edge.
  frame: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
  row: {
    minHeight: size.button,
    justifyContent: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.group,
    backgroundColor: colours.card,
  },
}));
