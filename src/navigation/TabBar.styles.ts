import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  ground: { backgroundColor: colours.card, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.studyColumn },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.button },
  selected: { backgroundColor: colours.mint },
  dueDot: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
    backgroundColor: colours.coralText,
  },
  // It starts where the icon ends, however wide the tab and the number are.
  due: { position: 'absolute', top: -space.xs, left: '50%', marginLeft: size.icon / 2 },
}));
