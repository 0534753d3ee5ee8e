import { readdirSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';

import { parseCoordinates } from '../../../features/weather/utils/parseCoordinates';
import { english, translationLoaders } from '../../../locales';

const LOCALES_DIRECTORY = path.join(__dirname, '../../../locales');
const LANGUAGES = readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));

/** Maps each dotted key to its text, or to its object of plural forms where `template` has one. */
function flattenEntries(node, template = english, prefix = '') {
    const entries = Object.entries(node).map(([key, value]) => {
        const isLeaf = typeof value === 'string' || (template[key]?.one && template[key].other);
        return isLeaf ? { [prefix + key]: value } : flattenEntries(value, template[key] ?? {}, `${prefix}${key}.`);
    });
    return Object.assign({}, ...entries);
}

const listPlaceholders = (entry) => uniq(JSON.stringify(entry).match(/%\{\w+\}|\$\{\w+\}|%@/g)).sort();
const englishEntries = flattenEntries(english);

test('the app has exactly 16 languages', () => {
    const expectedLanguages = 'da de en es fi fr it ja ko nb nl pl pt-BR sv tr zh-Hans'.split(' ');
    expect([...LANGUAGES].sort()).toEqual(expectedLanguages);
});

test('every language but English has a loader', () => {
    expect(['en', ...Object.keys(translationLoaders)].sort()).toEqual([...LANGUAGES].sort());
});

describe.each(LANGUAGES)('%s', (language) => {
    const entries = flattenEntries(require(path.join(LOCALES_DIRECTORY, `${language}.json`)));

    test('has the keys of English', () => {
        expect(Object.keys(entries).sort()).toEqual(Object.keys(englishEntries).sort());
    });

    test('has the placeholders of English', () => {
        expect(mapValues(entries, listPlaceholders)).toEqual(mapValues(englishEntries, listPlaceholders));
    });

    test('has a plural form for each category of the counts 0 to 200', () => {
        const rules = new Intl.PluralRules(language);
        const categories = uniq(['other', ...Array.from({ length: 201 }, (_, count) => rules.select(count))]).sort();
        const pluralKeys = Object.keys(pickBy(englishEntries, (entry) => typeof entry === 'object'));
        expect(pluralKeys.filter((key) => Object.keys(entries[key]).sort().join() !== categories.join())).toEqual([]);
    });

    test.each([
        ['latitude', 'hint', [52.52, -33.9]],
        ['latitude', 'invalid', [52.52, -33.9]],
        ['longitude', 'hint', [13.4, -104.99]],
        ['longitude', 'invalid', [13.4, -104.99]],
    ])('the examples in weather.place.%s.%s parse', (axis, key, expectedDegrees) => {
        const examples = entries[`weather.place.${axis}.${key}`].match(/\d+[.,]\d+(?:° \p{Lu})?/gu);
        const parseExample = (text) => parseCoordinates({ latitude: '', longitude: '', [axis]: text }, language)[axis];
        expect(examples.map(parseExample)).toEqual(expectedDegrees.map((value) => ({ value })));
    });
});
