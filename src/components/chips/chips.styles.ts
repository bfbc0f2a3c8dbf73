import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: line.thin,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.mint, borderColor: colours.mintText },
  swatch: {
    width: size.iconSmall,
    height: size.iconSmall,
    borderRadius: radius.pill,
    borderWidth: line.thin,
    borderColor: colours.outline,
  },
}));
