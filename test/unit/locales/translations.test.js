import { readdirSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';

import { english } from '../../../locales';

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
});
