const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Rules, storage and sync need no React Native. Their tests end in .test.ts.
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
    },
    // Screens, components and native adapters. Their tests end in .test.tsx.
    {
      ...sharedOptions,
      displayName: 'native',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/jestSetup.js'],
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|nativewind|standard-navigation|uuid))',
      ],
    },
  ],
};
