import { teachingSize } from '@/theme/teaching';
import { themedStyles } from '@/theme/theme';
import { line, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  map: { height: teachingSize.atlasMap },
  comparison: { flex: 1, gap: space.sm },
  compared: { alignItems: 'center', gap: space.xs },
  fact: { gap: space.xxs },
  lookAlike: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    borderTopWidth: line.thin,
    borderColor: colours.track,
  },
}));
