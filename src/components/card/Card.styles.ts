import { themedStyles } from '@/theme/theme';
import { motion, radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  card: { backgroundColor: colours.card, borderRadius: radius.card, padding: space.lg, gap: space.md },
  tile: { flexGrow: 1, alignItems: 'center', gap: space.xxs, padding: space.md },
  picture: {
    height: size.picture,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: motion.tilt }],
  },
}));
