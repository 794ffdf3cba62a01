const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Jest 29 loads CommonJS only, so Babel converts the packages that ship only ES modules.
const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@open-draft',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'lucide-react-native',
  'marked',
  'rettime',
  'until-async',
];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@react-native',
  'expo',
  'react-native',
  'standard-navigation',
];

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!${transformedPackages.join('|')})`;
}

/** `*.test.tsx` files render the app, once under each phone platform's preset. */
function createPhoneProject(preset) {
  // watchPlugins is a global option, which Jest rejects in a project.
  const { watchPlugins, ...project } = preset;
  return {
    ...project,
    testMatch: ['**/*.test.tsx'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      createIgnorePattern([...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES]),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.js'],
  };
}

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: {
      '\\.(m?js|ts)$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', isServer: true } },
      ],
    },
    transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('Node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    }),
    createPhoneProject(iosPreset),
    createPhoneProject(androidPreset),
    createNodeProject('Browser', {
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
    }),
  ],
};
