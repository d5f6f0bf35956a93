const path = require('node:path');

const SOURCE_FILES = '\\.[jt]sx?$';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_FILES];
  const [compiledLibraries, ...babelPlugins] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(__dirname),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeModules.ts'],
    transform: {
      [SOURCE_FILES]: [
        babelJest,
        { ...babelOptions, configFile: require.resolve('./babel.config') },
      ],
    },
    // MobX gives React Native an ES module, and the sheet has worklets to compile.
    transformIgnorePatterns: [
      compiledLibraries.replace('(?!(', '(?!(mobx|@gorhom/bottom-sheet|'),
      ...babelPlugins,
    ],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
