const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
});

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/logic/**/*.test.ts'],
      transform: { '\\.ts$': '<rootDir>/__tests__/support/esbuildTransform.js' },
    },
    phone('ios'),
    phone('android'),
  ],
};
