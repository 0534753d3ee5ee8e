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

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', '.scratch/', 'ios/', 'test-results/', 'playwright-report/'] },
    expoConfig,
    {
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-empty': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-named-as-default-member': 'off',
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        },
    },
    {
        ignores: TOOLING_FILES,
        rules: {
            // Hermes does not provide these.
            'no-restricted-globals': ['error', 'Buffer', 'document', 'window', 'localStorage', 'crypto'],
            'import/no-nodejs-modules': 'error',
        },
    },
    { files: TOOLING_FILES, languageOptions: { globals: globals.node } },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
