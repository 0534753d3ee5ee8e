const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['app', 'components', 'dev', 'features', 'hooks', 'stores'];

function listPaths(directory, options) {
    return readdirSync(directory, options).map((name) => path.join(directory, name));
}

function listSourcePaths() {
    const nestedPaths = SOURCE_DIRECTORIES.flatMap((name) =>
        listPaths(path.join(__dirname, name), { recursive: true }),
    );
    return [...listPaths(__dirname), ...nestedPaths];
}

const config = getDefaultConfig(__dirname);

// A library's modules are evaluated on first use, which shortens the start. The app's own modules are evaluated on
// import, because that registers the persisted stores and the lazy components.
config.transformer.getTransformOptions = async () => ({
    transform: {
        experimentalImportSupport: true,
        inlineRequires: { blockList: Object.fromEntries(listSourcePaths().map((sourcePath) => [sourcePath, true])) },
    },
});

module.exports = config;
