// Expo otherwise replaces fetch with its native implementation, which is an empty mock under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [testMatch],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', 'ios', '**/*.test.js'),
    createProject('android', 'android', '**/*.test.js'),
    createProject('real-data', 'ios', '**/realData/*.check.js'),
  ],
};
