const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_DIRECTORIES = ['./components', './constants', './hooks', './services', './stores', './utils'];
const APP_DIRECTORIES = ['./App.jsx', './app', './features', ...SHARED_DIRECTORIES];
const RELEASE_PATHS = [...APP_DIRECTORIES, './modules', './index.js', './releaseServices.js'];
const TOOLING_FILES = ['dev/**', 'test/**', 'plugins/**', '*.config.js'];

const IMPORT_ZONES = [
    { target: RELEASE_PATHS, from: ['./dev', './test'], message: 'Release code cannot import dev/ or test/.' },
    { target: APP_DIRECTORIES, from: './modules', message: 'Only an entry imports modules/.' },
    { target: SHARED_DIRECTORIES, from: ['./features', './app'], message: 'Shared code cannot import a feature.' },
    { target: './features', from: './app', message: 'A feature cannot import a route.' },
    {
        target: './features/!(dashboard|settings|shell)/**',
        from: './features/dashboard/**',
        message: 'The dashboard imports other features, not the reverse.',
    },
    {
        target: './features/*/definition.js',
        from: ['./stores/**', './hooks/**', './components/**'],
        message: 'A tile definition imports no store and no React code.',
    },
];

/** The web globals that Hermes, React Native and Expo provide on iOS. Release code may use no other. */
const IOS_GLOBALS = [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'structuredClone',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'URLSearchParams',
];
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter((name) => !IOS_GLOBALS.includes(name));

const MISSING_PROPERTIES = [
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Promise', allowProperties: ['all', 'allSettled', 'any', 'race', 'reject', 'resolve'] },
    { object: 'signal', property: 'reason' },
    ...['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: 'Hermes and React Native do not reliably provide it on iOS.' }));

const BROWSER_ONLY_SYNTAX = [
    {
        selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
        message: "Expo's TextDecoder decodes only UTF-8.",
    },
    {
        selector: 'Property[key.name=/^(compactDisplay|notation|roundingMode|signDisplay)$/]',
        message: 'Intl.NumberFormat ignores this option on iOS.',
    },
    {
        selector: 'Property[key.name=/^(backdropFilter|overflow[XY]|overflowWrap|textOverflow|whiteSpace|wordBreak)$/]',
        message: 'iOS ignores this style property.',
    },
    {
        selector:
            'Property[key.name="position"][value.value=/^(fixed|sticky)$/], Property[value.value=/^[\\d.]+(px|r?em|v[hw])$/]',
        message: 'iOS does not accept this style value.',
    },
    {
        selector: 'JSXOpeningElement:has([name.name="onAccessibilityEscape"]):not(:has([name.name="collapsable"]))',
        message: 'Set collapsable={false}: iOS removes a view that only does layout, and this handler with it.',
    },
    {
        selector: 'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]',
        message: 'iOS has no HTML elements.',
    },
    {
        selector:
            'JSXAttribute[name.name=/^(aria-(current|describedby|invalid|live|pressed)|className|onClick|onKeyDown)$/]',
        message: 'iOS ignores this prop. AppText announces its text when its role is "alert" or "status".',
    },
];

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', '.scratch/', 'ios/', 'test-results/', 'playwright-report/'] },
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-empty': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-named-as-default-member': 'off',
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
        },
    },
    {
        ignores: TOOLING_FILES,
        rules: {
            'no-restricted-globals': ['error', 'Buffer', 'FinalizationRegistry', 'Iterator', ...BROWSER_ONLY_GLOBALS],
            'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
            'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX],
            'import/no-nodejs-modules': 'error',
        },
    },
    { files: TOOLING_FILES, languageOptions: { globals: globals.node } },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
