// A file or folder imports only from those below it, types included.
const LAYERS = {
  src: [
    'launch|App',
    'navigation',
    'screens',
    'components',
    'state',
    'db|services',
    'theme|i18n|locales',
    'features',
    'countries',
    'lib',
  ],
  'src/features/course': [
    'index',
    'advance',
    'study',
    'changes|course',
    'questions',
    'day',
    'params',
    'learner',
    'card',
    'time',
  ],
  'src/countries': ['descriptions|names', 'catalog|twins|types'],
  'src/db': ['backupStore|courseStore', 'repositories', 'database'],
};
const TESTS = '__tests__|\\.test\\.';

const layerRules = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.slice(1).map((layer, index) => ({
    name: `layer:${layer}`,
    from: { path: `^${root}/(${layer})[/.]` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})[/.]` },
  })),
);

const rules = [
  ...layerRules,
  { name: 'no-cycle-of-files', from: { path: '^src' }, to: { circular: true } },
  { name: 'no-cycle-of-folders', scope: 'folder', from: { path: '^src/' }, to: { circular: true } },
  {
    name: 'the-course-has-one-door',
    from: { pathNot: '^src/features/course/' },
    to: { path: '^src/features/course/', pathNot: '^src/features/course/index\\.ts$' },
  },
  {
    name: 'only-state-calls-storage-and-services',
    from: { path: '^src/(navigation|screens|components)/' },
    to: { path: '^src/(db|services)/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    includeOnly: '^(src|tools|e2e)/',
    exclude: TESTS,
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
