import { locatorColours } from '@/theme/teaching';
import { themedStyles } from '@/theme/theme';
import { line, radius, space } from '@/theme/tokens';

export const useStyles = themedStyles(({ colours, scheme }) => ({
  map: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radius.group,
    borderWidth: line.thin,
    borderColor: colours.track,
    backgroundColor: locatorColours[scheme].sea,
  },
  drawing: { position: 'absolute', top: 0, left: 0 },
  continent: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.button,
    backgroundColor: colours.heading,
  },
}));
