// The directories that each layer may import from.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'theme'],
  screens: [
    'components',
    'hooks',
    'services',
    'theme',
    'utils',
    'navigation/routeNames',
    'assets',
  ],
  components: ['hooks', 'theme', 'utils'],
  hooks: ['context', 'services', 'utils'],
  context: ['repositories', 'services', 'theme', 'utils'],
  services: ['utils'],
  repositories: ['utils'],
  platform: ['utils'],
  theme: ['utils'],
  utils: [],
};
const LAYERS_WITHOUT_REACT = ['services', 'repositories'];
const APP_FILES = [
  'App.js',
  './index.js',
  ...Object.keys(ALLOWED_IMPORTS).map(layer => `${layer}/**`),
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
// Either would reach the restricted globals by another name.
const GLOBAL_OBJECTS = ['global', 'globalThis'];

const createImportRule = patterns => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'lodash-es',
          message: 'Import one function: lodash-es/<name>.',
        },
        {
          name: 'react-native',
          importNames: ['Linking', 'Networking'],
          message: 'The app makes no network call.',
        },
      ],
      patterns,
    },
  ],
});

const createLayerOverride = ([layer, allowedPaths]) => {
  const isReactFree = LAYERS_WITHOUT_REACT.includes(layer);
  const group = [
    '../*',
    // A file can be allowed only after its directory is.
    ...allowedPaths.flatMap(allowedPath => {
      const [directory, fileName] = allowedPath.split('/');
      return fileName
        ? [`!../${directory}`, `../${directory}/*`, `!../${allowedPath}`]
        : [`!../${directory}`];
    }),
    ...(isReactFree ? ['react', 'react-native*'] : []),
  ];
  const message = `${layer}/ may import only: ${allowedPaths.join(', ') || 'libraries'}.`;
  return {
    files: [`${layer}/**`],
    rules: createImportRule([{ group, message }]),
  };
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/all'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/'],
  rules: {
    // Hints are optional in both platforms' guidelines, and most labels need none.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: APP_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...BROWSER_GLOBALS,
          ...GLOBAL_OBJECTS,
        ],
        'react-native/no-color-literals': 'error',
        ...createImportRule([
          { group: ['./dev'], message: 'dev/ is not part of the app.' },
        ]),
      },
    },
    ...Object.entries(ALLOWED_IMPORTS).map(createLayerOverride),
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['scripts/**', '__tests__/**', '*.config.js'],
      env: { node: true },
    },
  ],
};
