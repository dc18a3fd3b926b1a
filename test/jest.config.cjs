const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
/** Packages that publish JSX, Flow or ES modules. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: path.join(ROOT_DIRECTORY, 'mobile/babel.config.js'),
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/native/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/device-mocks.ts'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/plugin/',
      '/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/support/empty-module.cjs',
      '^@/(.*)$': '<rootDir>/mobile/$1',
      // Jest has no XMLHttpRequest, so axios needs its Node adapter.
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  silent: true,
  // The app's cache and polling timers outlive its last test.
  forceExit: true,
  // With an empty cache, the first hook also compiles React Native.
  testTimeout: 600_000,
};
