import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 100 });

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
