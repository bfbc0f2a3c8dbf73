import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/countries/types';
import { LINK_SCHEME } from '@/features/links';
import { WIDGET_NAME } from '@/features/widget/types';
import { NOTIFICATION_ICON } from '@/services/reminders/icon';

import { ROOT, runExpo } from './expo';

/** A library that brings another one fails the check, until it is blocked or added here and to the docs. */
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const { Manifest } = AndroidConfig;

/** What Gradle would merge in from the packages' manifests. Those inside Maven libraries are out of reach. */
async function libraryPermissions(): Promise<string[]> {
  const found: Record<string, { path: string }> = JSON.parse(
    runExpo('autolinking', ['search', '--platform', 'android', '--json'], ROOT),
  );
  const { dependencies }: { dependencies: Record<string, { root: string }> } = JSON.parse(
    runExpo('autolinking', ['react-native-config', '--platform', 'android', '--json'], ROOT),
  );
  const files = [
    ...Object.values(found).map(({ path }) => path),
    ...Object.values(dependencies).map(({ root }) => root),
  ]
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(files.map(Manifest.readAndroidManifestAsync));
  return manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $['android:name']);
}

export async function checkAndroidProject(folder: string): Promise<void> {
  const main = join(folder, 'app/src/main');
  const read = (path: string): string => readFileSync(join(main, path), 'utf8');
  const parsed = await Manifest.readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));
  const application = Manifest.getMainApplicationOrThrow(parsed);

  const declared = parsed.manifest['uses-permission'] ?? [];
  const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  const asked = new Set([...declared.map(({ $ }) => $['android:name']), ...(await libraryPermissions())]);
  assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), PERMISSIONS);
  assert.ok(removed.includes('com.google.android.gms.permission.AD_ID'), 'The advertising id is not blocked');

  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.match(read('res/xml/data_extraction_rules.xml'), /<device-transfer>\s*<exclude domain="root"/);

  assert.ok(AndroidConfig.Scheme.hasScheme(LINK_SCHEME, parsed), 'Deep links do not open the app');
  assert.ok(existsSync(join(main, `res/drawable-xxhdpi/${NOTIFICATION_ICON}.png`)), 'Reminders have no icon');

  const receivers = application.receiver?.map(({ $ }) => $['android:name']);
  assert.deepEqual(receivers, [`.widget.${WIDGET_NAME}`]);
  assert.match(read('AndroidManifest.xml'), /android\.appwidget\.action\.APPWIDGET_CONFIGURE/);
  const provider = read(`res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`);
  assert.match(provider, /android:configure="[\w.]+\.WidgetConfigurationActivity"/);
  assert.match(provider, /android:updatePeriodMillis="1800000"/);
  const description = /android:description="@string\/(\w+)"/.exec(provider)?.[1];
  for (const values of ['values', ...LANGUAGES.map((language) => `values-b+${language}`)]) {
    assert.match(read(`res/${values}/strings.xml`), new RegExp(`<string name="${description}">`));
  }
  assert.match(
    readFileSync(join(folder, 'settings.gradle'), 'utf8'),
    /expoAutolinking\.exclude = \['expo-widgets'\][^]*useExpoModules/,
  );
}
