const alias = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };

/** The real screens under a phone's preset, compiled by React Compiler as they are in the app. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    moduleNameMapper: alias,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    // The first match wins, so libraries keep the preset's transform and are not compiled.
    transform: { '^(?!.*node_modules).*src.*\\.tsx?$': ['babel-jest', { caller }], ...preset.transform },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|react-redux|immer|sonner-native))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test also waits for React Native to be transformed.
  testTimeout: 180_000,
  projects: [
    { displayName: 'rules', testMatch: ['<rootDir>/{src,tests}/**/*.test.ts'], moduleNameMapper: alias },
    phone('ios'),
    phone('android'),
  ],
};
