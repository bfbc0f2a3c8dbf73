import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { COUNTRIES } from '@/countries/catalog';
import { LANGUAGES } from '@/countries/types';
import { LINK_SCHEME } from '@/features/links';
import { WIDGET_MODES, WIDGET_NAME } from '@/features/widget/types';

const APP = 'FlagLearning';
const WIDGET = 'ExpoWidgetsTarget';

const tagged = (tag: string, plist: string): string[] =>
  [...plist.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'g'))].map((match) => match[1]!);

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
}
