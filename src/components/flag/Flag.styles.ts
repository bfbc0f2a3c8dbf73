import { themedStyles } from '@/theme/theme';
import { line, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  outline: { borderWidth: line.thin, borderColor: colours.outline },
  overlay: { position: 'absolute' },
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  misses: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  missBar: { flex: 1 },
  rowText: { flexGrow: 1, flexShrink: 1, flexBasis: largeText ? '100%' : 0, gap: space.xs },
}));
