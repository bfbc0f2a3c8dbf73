import { themedStyles } from '@/theme/theme';
import { space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  centred: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  strip: { justifyContent: 'center', backgroundColor: colours.coral },
}));
