import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { COUNTRIES } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';
import { LINK_SCHEME, linkTo } from '@/features/links';
import { WIDGET_MODES, WIDGET_NAME } from '@/features/widget/types';
import { palettes } from '@/theme/palette';

import { ROOT } from './expo';

const APP = 'FlagLearning';
const WIDGET = 'ExpoWidgetsTarget';

const tagged = (tag: string, plist: string): string[] =>
  [...plist.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'g'))].map((match) => match[1]!);

/** Runs the script with which Xcode builds the widget's initial layout. */
function checkInitialLayout(folder: string): void {
  const script = join(
    dirname(require.resolve('expo-widgets/package.json')),
    'scripts/build-layout-registry.mjs',
  );
  const registry = join(folder, 'layouts.json');
  const config = join(folder, WIDGET, 'ExpoWidgetsLayoutRegistry.config.json');
  execFileSync(process.execPath, [script, ROOT, 'ios', registry, config], { stdio: 'pipe' });
  const { layout, initialProps } = JSON.parse(readFileSync(registry, 'utf8')).widgets[WIDGET_NAME];
  assert.match(layout, /welcome/);
  assert.deepEqual([initialProps.colours, initialProps.welcome.link], [palettes, linkTo('home')]);
}

export function checkIosProject(projectRoot: string): void {
  const folder = join(projectRoot, 'ios');
  const read = (path: string): string => readFileSync(join(folder, path), 'utf8');
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const filesOf = (target: string, phase: 'Sources' | 'Resources'): string[] => {
    const [uuid] = IOSConfig.Target.findNativeTargetByName(project, target);
    const { files } = project.buildPhaseObject(`PBX${phase}BuildPhase`, phase, uuid);
    return files.map(({ comment }: { comment: string }) => comment.replace(` in ${phase}`, ''));
  };

  assert.deepEqual(
    IOSConfig.Target.getNativeTargets(project).map(([, { name, productType }]) => `${name} ${productType}`),
    [`${APP} "com.apple.product-type.application"`, `${WIDGET} "com.apple.product-type.app-extension"`],
  );

  const [appGroup] = tagged('string', read(`${APP}/${APP}.entitlements`));
  for (const target of [APP, WIDGET]) {
    // The app group and nothing else: no push, no iCloud.
    const entitlements = read(`${target}/${target}.entitlements`);
    assert.deepEqual(tagged('key', entitlements), ['com.apple.security.application-groups']);
    assert.deepEqual(tagged('string', entitlements), [appGroup]);
    assert.ok(read(`${target}/Info.plist`).includes(`<string>${appGroup}</string>`));

    const privacy = read(`${target}/PrivacyInfo.xcprivacy`);
    assert.match(privacy, /NSPrivacyTracking<\/key>\s*<false\/>/);
    assert.match(privacy, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    assert.match(privacy, /1C8F\.1/);
    assert.ok(filesOf(target, 'Resources').includes('PrivacyInfo.xcprivacy'), `${target} lacks its manifest`);
  }

  assert.ok(
    tagged('string', read(`${APP}/Info.plist`)).includes(LINK_SCHEME),
    'Deep links do not open the app',
  );
  for (const plist of [
    `${APP}/Info.plist`,
    ...LANGUAGES.map((language) => `${APP}/Supporting/${language}.lproj/InfoPlist.strings`),
  ]) {
    assert.match(read(plist), /NSPhotoLibraryAddUsageDescription/, `Save Image would end the app: ${plist}`);
  }
  const delegate = read(`${APP}/AppDelegate.swift`);
  assert.match(
    delegate,
    /didFinishLaunchingWithOptions[^]*isExcludedFromBackup = true[^]*\.documentDirectory/,
  );
  assert.ok(delegate.includes(`"${appGroup}"`), "The widget's snapshot is backed up");

  assert.deepEqual(filesOf(WIDGET, 'Sources'), ['index.swift', `${WIDGET_NAME}.swift`]);
  assert.match(read(`${WIDGET}/${WIDGET_NAME}.swift`), new RegExp(`case ${WIDGET_MODES.join('\\s+case ')}`));
  const resources = filesOf(WIDGET, 'Resources');
  assert.equal(resources.filter((file) => file === 'Localizable.strings').length, LANGUAGES.length);
  assert.ok(resources.includes('Flags.xcassets'), 'The widget has no flags');
  for (const { iso2 } of COUNTRIES) {
    const picture = `${WIDGET}/Flags.xcassets/flag-${iso2}.imageset/flag.png`;
    assert.ok(existsSync(join(folder, picture)), `${picture} is missing`);
  }
  checkInitialLayout(folder);
}
