import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { COUNTRIES } from '@/countries/catalog';

const TARGET = 'ExpoWidgetsTarget';
const CATALOG = 'Flags.xcassets';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/** WidgetKit refuses a picture much larger than the widget, so the app's own are too big. */
const LONGEST_SIDE = 480;

async function writeCatalog(projectRoot: string, folder: string): Promise<void> {
  const { default: sharp } = await import('sharp');
  const describe = (path: string, contents: object): void => {
    mkdirSync(path, { recursive: true });
    const info = { author: 'xcode', version: 1 };
    writeFileSync(join(path, 'Contents.json'), JSON.stringify({ ...contents, info }));
  };
  describe(folder, {});
  await Promise.all(
    COUNTRIES.map(({ iso2 }) => {
      const imageSet = join(folder, `flag-${iso2}.imageset`);
      describe(imageSet, { images: [{ filename: 'flag.png', idiom: 'universal' }] });
      return sharp(join(projectRoot, 'assets/flags', `${iso2.toLowerCase()}.webp`))
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside' })
        .toFile(join(imageSet, 'flag.png'));
    }),
  );
}

/** Gives the iOS widget extension the flags and the privacy manifest. It cannot read the app's bundle. */
export const withWidgetResources: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot, projectName = '' } = mod.modRequest;
    const folder = join(platformProjectRoot, TARGET);
    await writeCatalog(projectRoot, join(folder, CATALOG));
    copyFileSync(join(platformProjectRoot, projectName, MANIFEST), join(folder, MANIFEST));

    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    for (const filepath of [CATALOG, MANIFEST]) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: TARGET,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return mod;
  });
