import { themedStyles } from '@/theme/theme';
import { space } from '@/theme/tokens';

export const useStyles = themedStyles(() => ({
  filters: { gap: space.sm, paddingBottom: space.sm },
  found: { marginTop: space.xs, marginHorizontal: space.xs },
  story: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
