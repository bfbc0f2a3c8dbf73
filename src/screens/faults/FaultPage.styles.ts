import { themedStyles } from '@/theme/theme';
import { space } from '@/theme/tokens';

export const useStyles = themedStyles(() => ({
  centred: { flexGrow: 1, justifyContent: 'center', gap: space.md },
}));
