import { themedStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ largeText }) => ({
  heading: largeText
    ? {}
    : { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  param: { padding: space.md, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flexShrink: 0 },
  slider: { flex: 1, height: size.touch },
  fill: { flex: 1 },
  touchArea: { position: 'absolute', inset: 0 },
  drawing: { height: size.touch },
}));
