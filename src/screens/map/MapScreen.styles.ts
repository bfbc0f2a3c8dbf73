import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  stack: { gap: space.md },
  beside: { flexDirection: 'row', gap: space.md },
  sideColumn: { width: size.sideColumn },
  counts: { flexGrow: 1, gap: space.sm },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 0, padding: space.sm },
  count: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: space.sm },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  keyWords: { flexShrink: 1 },
  sea: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: space.md },
  slidingSea: { padding: 0, overflow: 'hidden' },
  slider: { paddingHorizontal: space.sm, paddingVertical: space.md },
  // A phone measures a touch from the corner of the view that it hit, which must be this one.
  world: { pointerEvents: 'box-only' },
  tile: { position: 'absolute', alignItems: 'center', paddingTop: space.xs },
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radius.small,
    borderWidth: line.thick,
    borderColor: colours.heading,
  },
}));
