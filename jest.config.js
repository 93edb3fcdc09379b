const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  // The XLSX writer depends on packages that are published only as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!.*(is-stream|zip-stream|compress-commons|crc32-stream)/)',
  ],
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
    ],
  },
};

const nativeProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@notifee|nanoid|standard-navigation)/)',
  ],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Number(process.env.AXLEPORT_TEST_WORKERS ?? 2),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'domain',
      testRegex: '(?<!\\.server|\\.native|\\.screens)\\.test\\.tsx?$',
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testRegex: '\\.server\\.test\\.tsx?$',
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    },
    {
      ...nativeProject,
      displayName: 'native',
      testRegex: '\\.native\\.test\\.tsx?$',
    },
    {
      ...nativeProject,
      displayName: 'screens',
      testRegex: '\\.screens\\.test\\.tsx$',
      // Firestore's React Native build needs XMLHttpRequest, so its Node build reaches the emulator.
      testEnvironment: 'node',
      testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
      setupFilesAfterEnv: ['<rootDir>/test/screens/mockNativeLibraries.ts'],
    },
  ],
};
