const { readdirSync } = require('node:fs');
const path = require('node:path');

const mapKeys = require('lodash/mapKeys');
const mapValues = require('lodash/mapValues');
const merge = require('lodash/merge');

const LOCALES_DIRECTORY = path.join(__dirname, '../locales');

function readTranslations() {
    const fileNames = readdirSync(LOCALES_DIRECTORY).filter((fileName) => fileName.endsWith('.json'));
    return Object.fromEntries(
        fileNames.map((fileName) => [
            path.basename(fileName, '.json'),
            require(path.join(LOCALES_DIRECTORY, fileName)),
        ]),
    );
}

/** Expo puts each value between quotes without escaping it. A .strings file has the escapes of JSON. */
function escapeValues(strings) {
    return mapValues(strings, (text) => JSON.stringify(text).slice(1, -1));
}

/** Writes the texts that iOS shows for the app, in each language of locales/: the usage strings and the App Intents. */
module.exports = function withNativeStrings(config) {
    const locales = mapValues(readTranslations(), ({ infoPlist, intents }) => {
        const intentStrings = mapKeys(intents, (_, key) => `intents.${key}`);
        return {
            ios: {
                ...escapeValues(infoPlist),
                'Localizable.strings': escapeValues(intentStrings),
            },
        };
    });
    return merge(config, { locales, ios: { infoPlist: { CFBundleLocalizations: Object.keys(locales) } } });
};
