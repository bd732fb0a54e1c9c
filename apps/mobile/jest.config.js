const ESM_PACKAGES = ['ky', 'mobx', '@lingui', '@messageformat', '@formatjs', '@legendapp', '@sentry'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default is one less than the number of cores, which leaves half of a 2-core machine idle.
  maxWorkers: 2,
  testTimeout: 60_000,
};
