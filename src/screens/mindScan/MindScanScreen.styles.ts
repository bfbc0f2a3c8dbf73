import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  dots: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: largeText ? space.xxs : space.sm,
    padding: space.xs,
  },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
    borderWidth: line.thick,
    borderColor: colours.outline,
  },
  filled: { backgroundColor: colours.mintText, borderColor: colours.mintText },
  skip: { maxWidth: '80%', justifyContent: 'center', paddingHorizontal: space.sm },
}));
