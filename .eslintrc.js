const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.*', '**/test/**', '**/__tests__/**', 'e2e/**'];

/** The workspace packages that each package may import. */
const PACKAGE_DEPENDENCIES = {
  brand: [],
  document: [],
  fonts: ['typography'],
  typography: ['document'],
  contracts: ['document'],
  mockups: ['document'],
  renderer: ['document', 'typography'],
  editor: ['document', 'typography'],
  preflight: ['document', 'typography'],
};

/** Layers of `src`, outermost first. A layer imports only itself and the layers after it. */
const APP_LAYERS = [
  ['screens'],
  ['components'],
  ['queries', 'hooks', 'store', 'contexts'],
  ['rendering'],
  ['sync'],
  ['api'],
  ['platform'],
];

const DEV_DIRECTORIES = ['dev', 'e2e', 'benchmarks'];
const toAppPaths = directories => directories.map(directory => `src/${directory}`);

const importZones = [
  ...fs.readdirSync(path.join(__dirname, 'packages')).map(name => ({
    target: `packages/${name}`,
    from: 'packages',
    except: [name, ...PACKAGE_DEPENDENCIES[name]],
  })),
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: toAppPaths(layer),
    from: toAppPaths(APP_LAYERS.slice(0, index + 1).flat()),
  })),
  { target: 'packages', from: ['src', 'server', 'console', 'content', ...DEV_DIRECTORIES] },
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: ['server', 'console', 'content', ...DEV_DIRECTORIES],
  },
  { target: 'server', from: ['src', 'console', 'content', ...DEV_DIRECTORIES] },
  { target: 'console', from: ['src', 'server', 'content', ...DEV_DIRECTORIES] },
  { target: 'content', from: ['src', 'console', ...DEV_DIRECTORIES] },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['node_modules', 'generated', 'dist', 'artifacts', 'android', 'ios', '.data'],
  settings: {
    'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
    'import/ignore': ['node_modules', 'generated'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['App.tsx', 'src/**', 'packages/*/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'FinalizationRegistry', 'Buffer'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy'].map(property => ({ property, message: HERMES_MESSAGE })),
          ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message:
                  'Import from lucide-react-native/icons/<name>; the root bundles every icon.',
              },
              {
                name: 'react-native',
                importNames: ['Alert'],
                message: 'Use ConfirmationSheet or a toast.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['packages/document/src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@shopify/*', 'canvaskit-wasm'] },
        ],
      },
    },
    { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
    {
      // Vitest and Playwright accept a message as the second argument of expect.
      files: TEST_FILES,
      excludedFiles: ['src/**'],
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
    { files: ['console/**'], rules: { 'react-native/no-inline-styles': 'off' } },
  ],
};
