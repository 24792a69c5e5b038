import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const MOBILE_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

const importRestrictions = {
  deviceSdk: {
    regex:
      '^(expo(-(?!status-bar).+)?|@kingstinct/.+|@react-native-community/.+|react-native-google-mobile-ads)$',
    message: 'Only src/platform imports device and store SDKs. Use a service.',
  },
  deviceApi: {
    regex: '^react-native$',
    importNames: ['Alert', 'AppState', 'Linking', 'Share'],
    message: 'Only src/platform calls device APIs. Use a service.',
  },
  watermelon: {
    regex: '^@nozbe/',
    message: 'Only src/database imports WatermelonDB.',
  },
  tooling: {
    regex: '(^|/)(dev|test|testing|bench)(/|$)',
    message: 'Production code must not import development or test modules.',
  },
  platform: {
    regex: '/platform/',
    message: 'Only entry points import src/platform. Use a service.',
  },
  upperLayer: {
    regex: '/(features|app-root)/',
    message: 'Only src/app-root imports features.',
  },
  // Feature directories are flat, so `../name` is always another feature.
  siblingFeature: {
    regex: '^\\.\\./[^.]',
    message: 'Features must not import each other. Move shared code to src/ui or src/hooks.',
  },
};

/** Returns the config that applies every import restriction to `layer`, except `allowedNames`. */
function restrictLayerImports(layer, allowedNames) {
  const patterns = Object.entries(importRestrictions)
    .filter(([name]) => !allowedNames.includes(name))
    .map(([, pattern]) => pattern);
  return {
    files: [`${MOBILE_SOURCE}/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Node and Chromium implement these, so a test would pass while the phone crashes.
const hermesRestrictions = [
  ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
  ),
  ...['toSorted', 'formatRange'].map((property) => ({
    property,
    message: 'Hermes does not implement it.',
  })),
];

const syntaxRestrictions = {
  currentTime: {
    selector:
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
    message: 'Only the clock service reads the time.',
  },
  colorLiteral: {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/]',
    message: 'Colors come from the theme tokens.',
  },
  developmentBranch: {
    selector: "Identifier[name='__DEV__'], Literal[value='web']",
    message: 'Development and browser code belongs in apps/mobile/dev.',
  },
};
const { currentTime, colorLiteral, developmentBranch } = syntaxRestrictions;

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/public/',
    '**/test-results/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: ['**/e2e/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [`${MOBILE_SOURCE}/**`, 'packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': ['error', currentTime, colorLiteral, developmentBranch],
    },
  },
  {
    files: [`${MOBILE_SOURCE}/platform/system-clock.ts`],
    rules: { 'no-restricted-syntax': ['error', colorLiteral, developmentBranch] },
  },
  {
    files: [`${MOBILE_SOURCE}/ui/theme-tokens.ts`],
    rules: { 'no-restricted-syntax': ['error', currentTime, developmentBranch] },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(node:|react|expo)', message: 'The domain package has no UI and no I/O.' },
            importRestrictions.tooling,
          ],
        },
      ],
    },
  },
  restrictLayerImports('features', []),
  restrictLayerImports('{concurrency,hooks,i18n,navigation,services,ui}', ['siblingFeature']),
  restrictLayerImports('app-root', ['siblingFeature', 'upperLayer']),
  restrictLayerImports('database', ['siblingFeature', 'watermelon']),
  restrictLayerImports('platform', ['siblingFeature', 'deviceSdk', 'deviceApi']),
);
