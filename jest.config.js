const alias = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };

/** The real screens under a phone's preset, compiled by React Compiler as they are in the app. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
    moduleNameMapper: alias,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|react-redux|immer|sonner-native))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'rules', testMatch: ['<rootDir>/{src,tests}/**/*.test.ts'], moduleNameMapper: alias },
    phone('ios'),
    phone('android'),
  ],
};
