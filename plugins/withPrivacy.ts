import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Expo's template and the libraries ask for these; the app uses none. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

const reasons = (category: string, codes: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: codes,
});

/** The reasons that the libraries' own manifests give, and 1C8F.1 for the snapshot shared with the widget. */
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    reasons('UserDefaults', ['CA92.1', '1C8F.1']),
    reasons('FileTimestamp', ['C617.1', '3B52.1']),
    reasons('SystemBootTime', ['35F9.1']),
    reasons('DiskSpace', ['E174.1']),
  ],
};

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup` no longer covers the copy that a new phone takes from the old one. */
const withoutAndroidTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** expo-sqlite keeps the database under Documents, and expo-widgets keeps the snapshot in the app group. */
const excludeFromBackup = (appGroup: string): string => `    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    let progressFolders: [URL?] = [
      FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first,
      FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")?
        .appendingPathComponent("Library"),
    ]
    for var folder in progressFolders.compactMap({ $0 }) {
      try? folder.setResourceValues(notBackedUp)
    }`;

const withoutICloudBackup: ConfigPlugin<string> = (config, appGroup) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeFromBackup(appGroup),
      tag: 'exclude-progress-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps progress on the device, and tells both stores so. */
export default function withPrivacy(config: ExpoConfig, appGroup: string): ExpoConfig {
  const declared = {
    ...config,
    android: { ...config.android, allowBackup: false, blockedPermissions: BLOCKED_PERMISSIONS },
    ios: { ...config.ios, privacyManifests: PRIVACY_MANIFEST },
  };
  return withoutICloudBackup(withoutAndroidTransfer(declared), appGroup);
}
