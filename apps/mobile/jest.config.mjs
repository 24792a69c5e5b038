import expoPreset from 'jest-expo/jest-preset.js';

// Dependencies that are published as ES modules or with Flow or JSX syntax.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'lucide-react-native',
  'd3-',
  'internmap',
];

export default {
  preset: 'jest-expo',
  testEnvironment: './test/jest-environment.mjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/jest-setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // workerIdleMemoryLimit is in the test script, because here it would disable --runInBand.
};
