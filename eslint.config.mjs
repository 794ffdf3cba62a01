import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

const IMPORT_GROUPS = {
  tooling: {
    regex: '(^|/)(dev|test|e2e|bench|server)/|^node:',
    message: 'The app must not import development tooling, server code or Node modules.',
  },
  platform: {
    regex: '(^|/)(platform|modules)/',
    message: 'Only an entry point imports platform/. Use Services instead.',
  },
  routes: { regex: '(^|/)app/', message: 'Route files are imported by expo-router alone.' },
  features: {
    regex: '(^|/)features/',
    message: 'link/, database/ and ui/ must not depend on a feature.',
  },
  framework: {
    regex: '^(react|expo|@expo|zustand)|(^|/)(ui|database)/|/services$',
    message: 'src/link is pure TypeScript: pass dependencies as parameters.',
  },
  barrels: {
    regex: '^(lucide-react-native|@expo-google-fonts/[^/]+|zod)$',
    allowTypeImports: true,
    message: 'Metro does not tree-shake: import one icon, one font weight or zod/mini.',
  },
};

function restrictImports(files, groupNames) {
  const patterns = ['tooling', 'routes', 'barrels', ...groupNames].map(
    (groupName) => IMPORT_GROUPS[groupName],
  );
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.tsx', '{src,dev,server,modules,bench,scripts,e2e}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'server/tsconfig.json',
          'dev/tsconfig.json',
          'tsconfig.tools.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: 'The global URL omits punycode on the phone. Use link/url.ts.' },
        { name: 'URLSearchParams', message: 'Import it from whatwg-url-minimum.' },
        { name: 'TextDecoder', message: 'It is UTF-8 only on the phone. Use @exodus/bytes.' },
        { name: 'Buffer', message: 'Hermes has no Buffer.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes requests only through fetchNoRedirect and BlogSource.',
        })),
        { name: '__DEV__', message: 'Inject the difference through Services.' },
      ],
    },
  },
  restrictImports(['src/**'], ['platform']),
  restrictImports(['src/platform/**'], []),
  restrictImports(['src/{ui,database}/**'], ['platform', 'features']),
  restrictImports(['src/link/**'], ['platform', 'features', 'framework']),
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
);
