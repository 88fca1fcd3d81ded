// Each directory of src/ may import only itself and the ones listed for it.
const LEAVES = ['i18n', 'theme', 'utils'];
const ALLOWED_IMPORTS = {
  screens: ['components', 'stores', 'api', ...LEAVES],
  components: ['stores', 'api', ...LEAVES],
  stores: ['api', ...LEAVES],
  api: LEAVES,
  services: LEAVES,
  i18n: LEAVES,
  theme: LEAVES,
  utils: LEAVES,
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([name, allowedNames]) => ({
    target: `./src/${name}`,
    from: './src',
    except: [name, ...allowedNames.filter(other => other !== name)],
  })),
  {target: ['./src', './index.js'], from: './web'},
  {
    target: ['./src', './index.js', './web'],
    from: ['./dev', './e2e', './test'],
  },
  {target: ['./dev', './web'], from: './src/services'},
];

// Node and Chromium have these, so no test would notice that a phone does not.
const message = 'Hermes does not implement it.';
const globalsMissingInHermes = ['structuredClone', 'TextDecoder', 'Iterator'];
const propertiesMissingInHermes = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Promise', property: 'try'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {property: 'throwIfAborted'},
  {object: 'crypto', property: 'randomUUID'},
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: [
    '!.ci',
    '/build/',
    '/coverage/',
    '/playwright-report/',
    '/server/',
    '/ios/',
    '/android/',
    '/vendor/',
    '*.d.ts',
  ],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: importZones},
    ],
    'import/named': 'error',
    'import/default': 'error',
    'import/no-duplicates': 'error',
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...globalsMissingInHermes.map(name => ({name, message})),
        ],
        'no-restricted-properties': [
          'error',
          ...propertiesMissingInHermes.map(entry => ({...entry, message})),
        ],
      },
    },
    {
      files: ['.ci/**', 'dev/**', 'e2e/**', 'web/**'],
      env: {browser: true, node: true},
    },
    {files: ['__tests__/**', 'test/**'], env: {jest: true, node: true}},
  ],
};
