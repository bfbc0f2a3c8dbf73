import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  meter: { minHeight: size.button, justifyContent: 'center', gap: space.xs },
  holdings: { padding: space.md, borderRadius: radius.group, backgroundColor: colours.page },
  losses: { gap: space.xs, padding: space.md, borderRadius: radius.group, backgroundColor: colours.page },
}));
