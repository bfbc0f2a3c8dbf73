import { ICON_FONT } from '@/theme/fonts';
import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, type }) => ({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  capitals: { textTransform: 'uppercase' },
  icon: { fontFamily: ICON_FONT, userSelect: 'none' },
  field: {
    ...type.lead,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colours.heading,
    backgroundColor: colours.card,
    borderWidth: line.thin,
    borderColor: colours.outline,
    borderRadius: radius.button,
  },
}));
