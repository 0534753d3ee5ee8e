const ES_MODULE_PACKAGES = ['@noble', '@scure', 'p-timeout', 'make-plural'];
const REACT_NATIVE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@gorhom',
    '@sentry',
    'reanimated-color-picker',
    'standard-navigation',
];

const ignoreAllExcept = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const createNodeProject = (name) => ({
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, 'expo']),
    setupFiles: ['<rootDir>/test/support/setupCommon.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTimeout.js'],
});

module.exports = {
    projects: [
        createNodeProject('unit'),
        createNodeProject('interop'),
        createNodeProject('release'),
        {
            displayName: 'ios',
            preset: 'jest-expo/ios',
            resolver: 'react-native-worklets/jest/resolver',
            testMatch: ['<rootDir>/test/ios/**/*.test.{js,jsx}'],
            transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setupCommon.js'],
            setupFilesAfterEnv: ['<rootDir>/test/support/setupTimeout.js'],
        },
    ],
};
