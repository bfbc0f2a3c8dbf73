import { themedStyles } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  // Grey, since the page's white or navy beside a narrow flag would pass for one of its stripes.
  ground: { backgroundColor: colours.track },
  unseen: { opacity: 0 },
  cover: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.yellow,
    borderWidth: line.thin,
    borderColor: colours.onAccent,
  },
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
  choice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
}));
