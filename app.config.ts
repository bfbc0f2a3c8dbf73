// Lets this file and the plugins import the app's own TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LINK_SCHEME } from './src/features/links';
import { NOTIFICATION_ICON } from './src/services/reminders/icon';
import { palettes } from './src/theme/palette';

const APP_ID = 'app.flaglearning';
const APP_GROUP = `group.${APP_ID}`;

const config: ExpoConfig = {
  name: 'Flag Learning',
  slug: 'flag-learning',
  scheme: LINK_SCHEME,
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      backgroundColor: palettes.light.heading,
    },
  },
  web: { output: 'single', favicon: './assets/app/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    './plugins/withPhotoPermission.ts',
    ['./plugins/withPrivacy.ts', APP_GROUP],
    ['./plugins/withWidgets.ts', APP_GROUP],
    'expo-font',
    'expo-iap',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 180,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/app/splash-dark.png', backgroundColor: palettes.dark.page },
      },
    ],
    [
      'react-native-notify-kit',
      { android: { icons: [{ name: NOTIFICATION_ICON, path: './assets/app/splash.png', type: 'small' }] } },
    ],
  ],
};

export default config;
