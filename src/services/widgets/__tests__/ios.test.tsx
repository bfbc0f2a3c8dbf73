// The layout is evaluated as the extension does it: as text, in a bare context that holds expo-widgets' runtime.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { DAY_MS } from '@/lib/calendar';
import { publishWidgets } from '@/services/widgets/index.ios';
import { cover } from '@/theme/cover';
import { palettes } from '@/theme/palette';

import { NEMESES, nodesOf, NOW, snapshotWith, textsOf, TODAY, TWO_WRONG } from './snapshots';

const mockStored = {};
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  __esModule: true,
  default: {
    Widget: class {
      constructor(name, layout, initialProps) {
        Object.assign(mockStored, { name, layout, initialProps });
      }
      updateTimeline(timeline) {
        mockStored.timeline = timeline;
      }
    },
  },
}));

const extension = createContext({});

beforeAll(() => {
  // The script that Xcode runs to build the extension's runtime.
  const script = join(dirname(require.resolve('expo-widgets/package.json')), 'scripts/build-bundle.mjs');
  const runtime = '.build/widgets/ExpoWidgets.bundle';
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [script, process.cwd(), 'ios', runtime], { env, stdio: 'pipe' });
  runInContext(readFileSync(runtime, 'utf8'), extension);
}, 300_000);

async function widget(mode, sources = {}, { at = NOW, ...traits } = {}) {
  await publishWidgets(snapshotWith(sources));
  runInContext(`__expoWidgetLayout = (${mockStored.layout})`, extension);
  const { props } = mockStored.timeline.findLast(({ timestamp }) => timestamp <= at);
  const environment = {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    configuration: { mode },
    ...traits,
  };
  return {
    draw: () => extension.__expoWidgetRender(props, environment),
    press: (target) =>
      Object.assign(props, extension.__expoWidgetHandlePress(props, { ...environment, target })),
  };
}

const modifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);
const picturesOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.assetName ?? []);

describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
  test('Random shows a flag and its name, links to it, and Next brings another', async () => {
    const { draw, press } = await widget('random', {}, { widgetFamily });
    const { random, currentIso2 } = snapshotWith().frames[0];
    for (const flag of [random.deck[currentIso2], random.deck[random.deck[currentIso2].next]]) {
      expect(textsOf(draw())).toEqual([flag.name, 'Next']);
      expect(picturesOf(draw())).toEqual([`flag-${flag.iso2}`]);
      expect(modifier(draw(), 'widgetURL').url).toBe(`flaglearning://atlas/${flag.iso2}`);
      press(nodesOf(draw()).find(({ type }) => type === 'Button').props.target);
    }
  });

  test('Daily shows only the tiles won; three days unopened, it shows that day’s puzzle, answer hidden', async () => {
    const today = (await widget('daily', { attempts: [TWO_WRONG] }, { widgetFamily })).draw();
    expect(picturesOf(today)).toEqual([`flag-${TODAY.iso2}`, `flag-${TODAY.iso2}`]);

    const later = (
      await widget('daily', { attempts: [TWO_WRONG] }, { widgetFamily, at: NOW + 3 * DAY_MS })
    ).draw();
    expect(textsOf(later)).toEqual(['Daily Flag · Jan 9', ...'??????', 'Guess today’s flag']);
    expect(picturesOf(later)).toEqual([]);
    expect(JSON.stringify(later)).toContain(cover.ground);
    expect(modifier(later, 'widgetURL').url).toBe('flaglearning://daily');
  });

  test('Nemesis shows the list, or says that there is none', async () => {
    const listed = (await widget('nemesis', { nemesisAt: () => NEMESES }, { widgetFamily })).draw();
    expect(textsOf(listed)).toEqual(['Nemesis', 'Chad', '4×', 'Nepal', '1×']);
    expect(modifier(listed, 'widgetURL').url).toBe('flaglearning://nemesis');
    expect(textsOf((await widget('nemesis', {}, { widgetFamily })).draw())).toEqual([
      'Nemesis',
      'No nemesis yet',
    ]);
  });
});

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['dark', 'light', 'dark'],
  ['light', 'dark', 'light'],
])('with the theme %s on a %s phone, the widget is %s', async (theme, colorScheme, expected) => {
  const { draw } = await widget('random', { theme }, { colorScheme });
  expect(JSON.stringify(modifier(draw(), 'containerBackground'))).toContain(palettes[expected].card);
});

test('the timeline holds only what UserDefaults can store', async () => {
  await widget('daily', { attempts: [TWO_WRONG], nemesisAt: () => NEMESES });
  const unstorable = [];
  JSON.stringify(mockStored.timeline, (key, value) => (value == null ? void unstorable.push(key) : value));
  expect(unstorable).toEqual([]);
  expect(mockStored.timeline.every(({ timestamp }) => Number.isInteger(timestamp))).toBe(true);
});

test('before the app has written anything, the widget shows flags and opens the app', () => {
  jest.requireActual('../ios/initialLayout.ios');
  runInContext(`__expoWidgetLayout = (${mockStored.layout})`, extension);
  const tree = extension.__expoWidgetRender(mockStored.initialProps, { widgetFamily: 'systemSmall' });
  expect(textsOf(tree)).toEqual(['Flag Learning']);
  expect(picturesOf(tree)).toHaveLength(6);
  expect(modifier(tree, 'widgetURL').url).toBe('flaglearning://home');
});
