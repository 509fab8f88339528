const path = require('node:path');

// These packages ship ES modules or Flow, which Babel must compile for Jest.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [
    transformer,
    {
      ...babelOptions,
      configFile: path.join(__dirname, 'babel.config.js'),
      plugins: [path.join(__dirname, '../test/native/require-context-plugin.cjs')],
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../test/native/set-up.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default of all cores but one would run the tests serially on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
