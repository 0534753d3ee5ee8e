const ES_MODULE_PACKAGES = ['@noble', '@scure', 'p-timeout', 'make-plural'];
const REACT_NATIVE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@gorhom',
    '@sentry',
    'react-freeze',
    'reanimated-color-picker',
    'standard-navigation',
];

// As Metro compiles for iOS, with React Compiler.
const IOS_BABEL_OPTIONS = {
    caller: { name: 'metro', bundler: 'jest', platform: 'ios', supportsReactCompiler: true },
    plugins: ['./test/support/transformMetroSyntax.js'],
};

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
            resolver: '<rootDir>/test/support/resolveLikeMetro.js',
            transform: { '\\.[jt]sx?$': ['babel-jest', IOS_BABEL_OPTIONS] },
            testMatch: ['<rootDir>/test/ios/**/*.test.{js,jsx}'],
            transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setupCommon.js'],
            setupFilesAfterEnv: ['<rootDir>/test/support/setupTimeout.js'],
        },
    ],
};
