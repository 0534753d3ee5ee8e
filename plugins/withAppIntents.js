const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { IOSConfig, withPlugins } = require('expo/config-plugins');

const INTENTS_DIRECTORY = path.join(__dirname, '../modules/shortcuts/intents');

/** Adds the App Intents to the sources of the app's target. */
module.exports = function withAppIntents(config) {
    const plugins = readdirSync(INTENTS_DIRECTORY)
        .filter((fileName) => fileName.endsWith('.swift'))
        .map((fileName) => {
            const contents = readFileSync(path.join(INTENTS_DIRECTORY, fileName), 'utf8');
            return [IOSConfig.XcodeProjectFile.withBuildSourceFile, { filePath: fileName, contents, overwrite: true }];
        });
    return withPlugins(config, plugins);
};
