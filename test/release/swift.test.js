import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';
import difference from 'lodash/difference';

import { PROJECT_ROOT } from './runExpoSync';

registerDynamicLanguage({ swift: swiftLanguage });

/** The JavaScript that calls each module, besides the module's own binding. */
const CALLER_PATHS = {
    home: /^services\/home\//,
    music: /^services\/music\//,
    'network-camera': /^services\/(camera|discovery|onvif|rtsp)\//,
    presence: /^services\/platform\/createPresence/,
    shortcuts: /^services\/platform\/createShortcuts/,
};
const NATIVE_RECEIVERS = '^(native|nativeModule|\\w*[sS]ocket|decoder|player)$';
const INHERITED_MEMBERS = ['addListener', 'release'];

function listFiles(directory, extension) {
    return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
        .filter((file) => file.endsWith(extension))
        .map((file) => path.join(directory, file));
}

function parseFile(language, file) {
    return parse(language, readFileSync(path.join(PROJECT_ROOT, file), 'utf8')).root();
}

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
function listSyntaxErrorLines(node) {
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
    return isError ? [node.range().start.line + 1] : node.children().flatMap(listSyntaxErrorLines);
}

const findTexts = (roots, rule) => roots.flatMap((root) => root.findAll({ rule })).map((node) => node.text());

function listDeclaredNames(moduleName) {
    const roots = listFiles(`modules/${moduleName}`, '.swift').map((file) => parseFile('swift', file));
    const declaration = '^(Name|Events|Function|AsyncFunction|Class|Property|(self\\??\\.)?emit)\\(';
    const argumentList = { kind: 'value_arguments', inside: { inside: { regex: declaration }, kind: 'call_suffix' } };
    const viewArguments = { ...argumentList, inside: { inside: { regex: '^View\\(' }, kind: 'call_suffix' } };
    return [
        ...findTexts(roots, { kind: 'line_str_text', inside: { ...argumentList, stopBy: 'end' } }),
        // A view is named after its class.
        ...findTexts(roots, { kind: 'simple_identifier', inside: { ...viewArguments, stopBy: 'end' } }),
    ];
}

function listCalledNames(moduleName) {
    const binding = parseFile(Lang.JavaScript, `modules/${moduleName}/index.js`);
    const callerFiles = listFiles('services', '.js').filter((file) => CALLER_PATHS[moduleName].test(file));
    const roots = [binding, ...callerFiles.map((file) => parseFile(Lang.JavaScript, file))];
    const memberNames = findTexts(roots, {
        kind: 'property_identifier',
        inside: { kind: 'member_expression', has: { field: 'object', regex: NATIVE_RECEIVERS } },
    });
    const moduleAndEventNames = findTexts(roots, {
        kind: 'string_fragment',
        inside: { inside: { kind: 'arguments', follows: { regex: '(\\.addListener|requireNative\\w+)$' } } },
    });
    // A view is created by the binding, and reaches Swift through the module's name.
    const viewNames = findTexts([binding], { kind: 'property_identifier', regex: 'View$' });
    return difference([...memberNames, ...moduleAndEventNames], INHERITED_MEMBERS, viewNames);
}

test.each(listFiles('modules', '.swift'))('%s parses', (file) => {
    expect(listSyntaxErrorLines(parseFile('swift', file))).toEqual([]);
});

test.each(readdirSync(path.join(PROJECT_ROOT, 'modules')))(
    'the %s module declares each name that JavaScript calls',
    (moduleName) => {
        const calledNames = listCalledNames(moduleName);
        expect(calledNames.length).toBeGreaterThan(2);
        expect(difference(calledNames, listDeclaredNames(moduleName))).toEqual([]);
    },
);
