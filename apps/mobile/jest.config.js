const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Each file in test/device stands in for the package that it is named after, with + for a slash.
const deviceFakes = Object.fromEntries(
  readdirSync(join(__dirname, 'test/device')).map((file) => [
    `^${file.replace(/\.tsx?$/, '').replaceAll('+', '/')}$`,
    `<rootDir>/test/device/${file}`,
  ]),
);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: deviceFakes,
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@noble|@scure))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 90_000, maxWorkers: 2 };
