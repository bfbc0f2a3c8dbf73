import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withPlugins,
  withSettingsGradle,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { ParseKeys } from 'i18next';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import type { Language } from '@/countries/types';
import { WIDGET_MODES, WIDGET_NAME } from '@/features/widget/types';
import { translatorFor } from '@/i18n/translator';
import { MINUTE_MS } from '@/lib/calendar';

import { type SystemTexts, withLocales } from './withLocales';
import { withWidgetResources } from './withWidgetResources';

const english = translatorFor('en');

/** The string resource that react-native-android-widget refers to. */
const ANDROID_DESCRIPTION = `widget_${WIDGET_NAME.toLowerCase()}_description`;

const IOS_TEXT_KEYS = ['name', 'description', 'mode', ...WIDGET_MODES.map((mode) => `modes.${mode}`)].map(
  (key) => `widget.${key}` as ParseKeys,
);

/** What the system shows in its widget gallery and editor. iOS looks each text up by its English wording. */
function systemText(language: Language): SystemTexts {
  const t = translatorFor(language);
  return {
    android: { [ANDROID_DESCRIPTION]: t('widget.description') },
    ios: { 'Localizable.strings': Object.fromEntries(IOS_TEXT_KEYS.map((key) => [english(key), t(key)])) },
  };
}

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: english('widget.name'),
  description: english('widget.description'),
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium'],
    contentMarginsDisabled: true,
    initialLayout: './src/services/widgets/ios/initialLayout.ios.ts',
    configuration: {
      title: english('widget.name'),
      parameters: {
        mode: {
          type: 'enum',
          title: english('widget.mode'),
          default: WIDGET_MODES[0],
          values: WIDGET_MODES.map((value) => ({ value, name: english(`widget.modes.${value}`) })),
        },
      },
    },
  },
};

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/app_name',
      description: english('widget.description'),
      previewImage: './assets/app/icon.png',
      minWidth: '130dp',
      minHeight: '130dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable',
      // Android's shortest period: the most that a widget can lag behind a new Daily Flag.
      updatePeriodMillis: 30 * MINUTE_MS,
    },
  ],
};

/** The library marks its description as not translatable. */
const withTranslatableDescription: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const { Strings, Resources } = AndroidConfig;
    const item = Resources.buildResourceItem({
      name: ANDROID_DESCRIPTION,
      value: english('widget.description'),
    });
    mod.modResults = Strings.setStringItem(
      [item],
      Strings.removeStringItem(ANDROID_DESCRIPTION, mod.modResults),
    );
    return mod;
  });

const withExpoWidgetsOnIosOnly: ConfigPlugin = (config) =>
  withSettingsGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: "expoAutolinking.exclude = ['expo-widgets']",
      tag: 'expo-widgets-on-ios-only',
      anchor: /expoAutolinking\.useExpoModules\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default function withWidgets(config: ExpoConfig, groupIdentifier: string): ExpoConfig {
  const bundleIdentifier = `${config.ios?.bundleIdentifier}.widgets`;
  // Expo runs the last plugin first, so those that build on a library's work come before it.
  return withPlugins(withLocales(config, systemText), [
    withWidgetResources,
    ['expo-widgets', { bundleIdentifier, groupIdentifier, widgets: [IOS_WIDGET] }],
    withExpoWidgetsOnIosOnly,
    withTranslatableDescription,
    ['react-native-android-widget', ANDROID_WIDGETS],
  ]);
}
