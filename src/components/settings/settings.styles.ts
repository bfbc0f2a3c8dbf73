import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

const KNOB = size.thumb - space.xs;

export const useStyles = themedStyles(({ colours, largeText }) => ({
  section: { gap: space.sm },
  groupTitle: { marginTop: space.xs, marginHorizontal: space.xs },
  group: {
    backgroundColor: colours.card,
    borderRadius: radius.group,
    borderWidth: line.thin,
    borderColor: colours.hairline,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: line.thin, borderColor: colours.hairline },
  row: { minHeight: size.row, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  toggleRow: largeText ? { flexDirection: 'column', alignItems: 'flex-start' } : {},
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: space.xxs },
  chosen: { backgroundColor: colours.mint },
  toggle: {
    width: size.button,
    padding: space.xxs,
    borderRadius: radius.pill,
    borderWidth: line.thin,
    borderColor: colours.outline,
    backgroundColor: colours.page,
  },
  toggleOn: { backgroundColor: colours.mint, alignItems: 'flex-end' },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    backgroundColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knobOn: { backgroundColor: colours.onAccent },
}));
