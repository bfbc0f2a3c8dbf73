import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  dots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.sm },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
    borderWidth: line.thick,
    borderColor: colours.outline,
  },
  filled: { backgroundColor: colours.mintText, borderColor: colours.mintText },
  skip: { maxWidth: '75%', justifyContent: 'center', paddingHorizontal: space.sm },
}));
