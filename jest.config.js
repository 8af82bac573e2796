const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const IGNORED_PATHS = ['<rootDir>/(\\.cache|dev/dist|ios|android)/'];

/** Package name prefixes of dependencies that ship untranspiled or as ES modules. */
const NODE_PACKAGES_TO_TRANSFORM = ['uuid', 'fast-check', 'pure-rand'];
const NATIVE_PACKAGES_TO_TRANSFORM = [
  ...['@?react-native', '@?expo', 'standard-navigation', '@shopify', '@gorhom'],
  ...['victory-native', 'sonner-native', 'd3-', 'internmap', 'uuid'],
];

function buildTransformIgnorePattern(packages) {
  return `/node_modules/(?!(${packages.join('|')}))`;
}

/** Runs `*.test.ts`: rules, SQL and services, without React Native. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/setup/nodeEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/nodeSetup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: IGNORED_PATHS,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [buildTransformIgnorePattern(NODE_PACKAGES_TO_TRANSFORM)],
};

/** Runs `*.test.tsx` through the real routes, compiled by React Compiler as in the app. */
function createScreenProject(platform, preset, testMatch) {
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/screenEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/screenSetup.ts'],
    modulePathIgnorePatterns: IGNORED_PATHS,
    transform: {
      '\\.[jt]sx?$': [babelJest, { ...babelOptions, caller }],
      '\\.mjs$': [babelJest, babelOptions],
    },
    transformIgnorePatterns: [buildTransformIgnorePattern(NATIVE_PACKAGES_TO_TRANSFORM)],
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  // A worker with a heap of that size needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    nodeProject,
    createScreenProject('ios', iosPreset, ['<rootDir>/test/**/*.test.tsx']),
    createScreenProject('android', androidPreset, [
      '<rootDir>/test/{acceptance,adapters}/*.test.tsx',
    ]),
  ],
};
