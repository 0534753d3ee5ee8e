import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Lang, parse } from '@ast-grep/napi';
import get from 'lodash/get';

import { english } from '../../../locales';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SOURCE_DIRECTORIES = ['app', 'components', 'features', 'hooks', 'services', 'stores', 'utils'];

function listSourcePaths(directory) {
    return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
        .filter((relativePath) => /\.jsx?$/.test(relativePath))
        .map((relativePath) => path.join(ROOT_DIRECTORY, directory, relativePath));
}

/** Returns the string literals that the expression `node` can evaluate to. */
function listLiteralValues(node) {
    switch (node.kind()) {
        case 'string':
            return [node.text().slice(1, -1)];
        case 'ternary_expression':
            return [node.field('consequence'), node.field('alternative')].flatMap(listLiteralValues);
        case 'binary_expression':
            return [node.field('left'), node.field('right')].flatMap(listLiteralValues);
        default:
            return [];
    }
}

function listTextKeys(source) {
    const calls = parse(Lang.JavaScript, source).root().findAll('getText($$$ARGUMENTS)');
    return calls.flatMap((call) => listLiteralValues(call.getMultipleMatches('ARGUMENTS')[0]));
}

function hasEnglishText(key) {
    const entry = get(english, key);
    return typeof entry === 'string' || typeof entry?.other === 'string';
}

test.each([
    ["<Text>{getText('a.b', { name: 'c' })}</Text>", ['a.b']],
    ["getText(mode === 'on' ? 'a.b' : 'a.c')", ['a.b', 'a.c']],
    ["getText(key ?? 'a.b')", ['a.b']],
])('listTextKeys finds the literal keys in %s', (source, expectedKeys) => {
    expect(listTextKeys(source)).toEqual(expectedKeys);
});

test('every literal key that is passed to getText has an English text', () => {
    const sources = SOURCE_DIRECTORIES.flatMap(listSourcePaths).map((sourcePath) => readFileSync(sourcePath, 'utf8'));
    const missingKeys = sources.flatMap(listTextKeys).filter((key) => !hasEnglishText(key));
    expect(missingKeys).toEqual([]);
});
