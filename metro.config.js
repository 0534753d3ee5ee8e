const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Their imports lead to the persisted stores and the lazy components, which register when they are evaluated. */
const EAGER_IMPORT_DIRECTORIES = ['app', 'components', 'dev', 'features', 'hooks', 'stores'];

function listPaths(directory, options) {
    return readdirSync(directory, options).map((name) => path.join(directory, name));
}

function listEagerImportPaths() {
    const nestedPaths = EAGER_IMPORT_DIRECTORIES.flatMap((name) =>
        listPaths(path.join(__dirname, name), { recursive: true }),
    );
    return [...listPaths(__dirname), ...nestedPaths];
}

const config = getDefaultConfig(__dirname);

// Inline requires evaluate what a file imports on first use, which shortens the start. The files in the root and in
// EAGER_IMPORT_DIRECTORIES are exempt. Metro lists them when it starts, so restart it after adding one.
config.transformer.getTransformOptions = async () => ({
    transform: {
        experimentalImportSupport: true,
        inlineRequires: { blockList: Object.fromEntries(listEagerImportPaths().map((filePath) => [filePath, true])) },
    },
});

module.exports = config;
