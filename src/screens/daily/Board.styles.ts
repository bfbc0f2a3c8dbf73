import { cover } from '@/theme/cover';
import { themedStyles } from '@/theme/theme';
import { line } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, type }) => ({
  // Grey, since the page's white or navy beside a narrow flag would pass for one of its stripes.
  ground: { backgroundColor: colours.track },
  unseen: { opacity: 0 },
  cover: {
    ...type.display,
    position: 'absolute',
    textAlign: 'center',
    color: cover.ink,
    backgroundColor: cover.ground,
    borderWidth: line.thin,
    borderColor: colours.onAccent,
    userSelect: 'none',
  },
}));
