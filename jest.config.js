const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...neverTransformed] = transformIgnorePatterns;
const ES_MODULES = '@tamagui|@callstack|p-limit|yocto-queue';

function phone(platform) {
  const babel = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULES}|`),
      ...neverTransformed,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/logic/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
      transform: { '\\.ts$': '<rootDir>/__tests__/support/esbuildTransform.js' },
    },
    phone('ios'),
    phone('android'),
  ],
};
