// react-native-android-widget's own JavaScript builds the trees; only its native module is replaced.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';

import { DAY_MS } from '@/lib/calendar';
import { cover } from '@/theme/cover';
import { publishWidgets, registerWidgets } from '@/services/widgets/index.android';
import { palettes } from '@/theme/palette';

import { NEMESES, nodesOf, NOW, snapshotWith, textsOf, TWO_WRONG } from './snapshots';

const info = (widgetId, side = 160) => ({ widgetName: 'FlagWidget', widgetId, width: side, height: side });
const mockLauncher = { drawn: {}, placed: [info(1), info(2)], results: [] };
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => mockLauncher.placed,
    drawWidgetById: (trees, _, id) => (mockLauncher.drawn[id] = trees),
    finishWidgetConfiguration: (...result) => mockLauncher.results.push(result),
  },
}));
// Jest gives every picture the same number; here each is its code.
jest.mock('@/countries/flagImages', () => ({ FLAG_IMAGES: new Proxy({}, { get: (_, iso2) => iso2 }) }));
jest.mock('expo-sqlite', () => {
  throw new Error('A widget must not load the database');
});

let runTask, ConfigurationScreen;
const shown = (widgetId = 1) => mockLauncher.drawn[widgetId].light;
const picturesOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.image?.uri ?? []);

async function configure(label, widgetId = 1) {
  await render(<ConfigurationScreen widgetInfo={info(widgetId)} />);
  await fireEvent.press(screen.getByRole('button', { name: label }));
}

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, task) => (runTask = task()));
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, get) => (ConfigurationScreen = get()));
  registerWidgets();
});

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  for (const file of Paths.document.list()) file.delete();
});

test('Random shows a flag and its name, links to it, and Next changes that widget only', async () => {
  await publishWidgets(snapshotWith());
  const { random, currentIso2 } = snapshotWith().frames[0];
  const first = random.deck[currentIso2];
  expect(textsOf(shown())).toEqual([first.name, 'Next']);
  expect(picturesOf(shown())).toEqual([first.iso2]);
  expect(shown().props.clickActionData).toEqual({ uri: `flaglearning://atlas/${first.iso2}` });

  const { clickAction, clickActionData } = nodesOf(shown()).find(
    ({ props }) => props.accessibilityLabel === 'Next',
  ).props;
  await runTask({
    ...info(1),
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
  await runTask({ ...info(1), widgetAction: 'WIDGET_UPDATE' });
  await runTask({ ...info(2), widgetAction: 'WIDGET_UPDATE' });
  expect(textsOf(shown(1))).toEqual([random.deck[first.next].name, 'Next']);
  expect(picturesOf(shown(2))).toEqual([first.iso2]);
});

test('Daily shows only the tiles won; three days unopened, it shows that day’s puzzle, answer hidden', async () => {
  await publishWidgets(snapshotWith({ attempts: [TWO_WRONG] }));
  await configure('Daily Flag');
  expect(mockLauncher.results.at(-1)).toEqual([1, 'ok']);
  expect(textsOf(shown())).toEqual(['Daily Flag · Jan 6', ...'????', 'Guesses left: 4']);

  Date.now.mockReturnValue(NOW + 3 * DAY_MS);
  await runTask({ ...info(1), widgetAction: 'WIDGET_UPDATE' });
  expect(textsOf(shown())).toEqual(['Daily Flag · Jan 9', ...'??????', 'Guess today’s flag']);
  expect(picturesOf(shown())).toEqual([]);
  expect(JSON.stringify(shown())).toContain(cover.ground);
  expect(shown().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'flaglearning://daily' },
  });
});

test('Nemesis says that there is none, then follows the app', async () => {
  await configure('Nemesis');
  expect(textsOf(shown())).toEqual(['Nemesis', 'No nemesis yet']);
  await publishWidgets(snapshotWith({ nemesisAt: () => NEMESES }));
  expect(textsOf(shown())).toEqual(['Nemesis', 'Chad', '4×', 'Nepal', '1×']);
  expect(shown().props.accessibilityLabel).toBe('Nemesis. Chad. Misses: 4. Nepal. Misses: 1');
});

test.each([
  ['system', 'light', 'dark'],
  ['dark', 'dark', 'dark'],
])('with the theme %s, the widget is %s by day and %s by night', async (theme, ...schemes) => {
  await publishWidgets(snapshotWith({ theme }));
  const grounds = Object.values(mockLauncher.drawn[1]).map(({ props }) => props.backgroundColor);
  expect(grounds).toEqual(schemes.map((scheme) => palettes[scheme].card));
});

test.each(['Random flag', 'Daily Flag', 'Nemesis'])(
  '%s has drawable pictures before Android gives a size',
  async (mode) => {
    await publishWidgets(snapshotWith({ attempts: [TWO_WRONG], nemesisAt: () => NEMESES }));
    await configure(mode);
    await runTask({ ...info(1, 0), widgetAction: 'WIDGET_ADDED' });
    const sides = nodesOf(shown()).flatMap(({ props }) =>
      props.image ? [props.imageWidth, props.imageHeight] : [],
    );
    expect(sides).not.toEqual([]);
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(1);
  },
);

test('a removed widget leaves no file behind', async () => {
  await configure('Nemesis');
  await runTask({ ...info(1), widgetAction: 'WIDGET_DELETED' });
  expect(Paths.document.list().map(({ name }) => name)).toEqual(['widget-snapshot.json']);
});
