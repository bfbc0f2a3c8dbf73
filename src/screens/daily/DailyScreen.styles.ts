import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, largeText }) => ({
  card: { alignItems: 'center', gap: space.sm, padding: space.md },
  solved: { backgroundColor: colours.mint },
  unsolved: { backgroundColor: colours.coral },
  words: { alignSelf: 'stretch', gap: space.xxs },
  header: { gap: space.md, paddingBottom: space.sm },
  marks: {
    flexDirection: 'row',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.small,
    backgroundColor: colours.card,
  },
  mark: {
    width: size.thumb,
    height: size.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colours.track,
  },
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
  },
  guess: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  guessName: { flexGrow: 1, flexShrink: 1 },
  way: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lastGame: { alignSelf: 'stretch' },
}));
