/** Dependencies that publish ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@exodus',
  'lucide-react-native',
  'uuid',
  'uqr',
  'fontkit',
  'restructure',
  'dfa',
  'brotli',
  'linebreak',
  'unicode-',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  // Skia's test environment would otherwise resolve packages as Node does.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  clearMocks: true,
};
