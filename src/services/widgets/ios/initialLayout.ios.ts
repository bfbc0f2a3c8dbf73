// Xcode builds this into the widget extension. In that build only relative imports resolve, so no `@/` here or below.
import { createWidget } from 'expo-widgets';

import { linkTo } from '../../../features/links';
import { WIDGET_NAME } from '../../../features/widget/types';
import { palettes } from '../../../theme/palette';
import { FlagWidget } from './FlagWidget';

// The extension cannot tell the learner's language or the day's puzzle, so it shows flags and the app's name.
createWidget(WIDGET_NAME, FlagWidget, {
  colours: palettes,
  welcome: {
    title: 'Flag Learning',
    link: linkTo('home'),
    rows: [
      ['JP', 'KE', 'FR'],
      ['ZA', 'KR', 'CZ'],
    ].map((row) => row.map((iso2) => ({ iso2, aspect: 3 / 2, outlined: true }))),
  },
});
