const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship only as ES modules or untranspiled source.
const TRANSPILED = ['nativewind', '@exodus', '@gorhom', '@shopify/flash-list', 'preact', 'qr'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,testing}/**/*.test.tsx'],
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
  setupFiles: ['<rootDir>/testing/phone/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/testing/phone/styles.ts' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSPILED.join('|')}|`),
  ),
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: '<rootDir>/testing/phone/compileStyles.js',
  testTimeout: 300_000,
};
