import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palettes } from './src/theme/palette.ts';

const APP_ID = 'app.flaglearning';

const config: ExpoConfig = {
  name: 'Flag Learning',
  slug: 'flag-learning',
  scheme: 'flaglearning',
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
    'expo-font',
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
  ],
};

export default config;
