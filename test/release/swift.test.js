import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';
import difference from 'lodash/difference';

import { readSwiftDefinition } from '../support/swiftDefinition';
import { PROJECT_ROOT } from './runExpoSync';

registerDynamicLanguage({ swift: swiftLanguage });

/** The JavaScript that calls each module, besides the module's own binding. */
const CALLER_PATHS = {
    home: /^services\/home\//,
    music: /^services\/music\//,
    'network-camera': /^services\/(camera|discovery|onvif|rtsp|withSocket)/,
    presence: /^services\/platform\/createPresence/,
    shortcuts: /^services\/platform\/createShortcuts/,
};
/** The names of the variables that hold an instance of each class. */
const INSTANCE_PATTERNS = [
    { pattern: '[sS]ocket$', classNames: ['TcpSocket', 'UdpSocket'] },
    { pattern: '^decoder$', classNames: ['VideoDecoder'] },
    { pattern: '^player$', classNames: ['AudioPlayer'] },
];
const INHERITED_MEMBERS = ['addListener', 'release'];

function listFiles(directory, extension) {
    return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
        .filter((file) => file.endsWith(extension))
        .map((file) => path.join(directory, file));
}

const readFile = (file) => readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
const parseFile = (file) => parse(file.endsWith('.swift') ? 'swift' : Lang.JavaScript, readFile(file)).root();
const findTexts = (files, rule) =>
    files.flatMap((file) => parseFile(file).findAll({ rule })).map((node) => node.text());

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
function listSyntaxErrorLines(node) {
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
    return isError ? [node.range().start.line + 1] : node.children().flatMap(listSyntaxErrorLines);
}

function findMemberNames(files, objectPattern) {
    const inside = { kind: 'member_expression', has: { field: 'object', regex: objectPattern } };
    return new Set(difference(findTexts(files, { kind: 'property_identifier', inside }), INHERITED_MEMBERS));
}

function findPropNames(componentName) {
    const inside = { kind: 'jsx_attribute', inside: { has: { field: 'name', regex: `^${componentName}$` } } };
    const files = listFiles('features', '.jsx').filter((file) => readFile(file).includes(`<${componentName}`));
    return new Set(findTexts(files, { kind: 'property_identifier', inside }));
}

const listCallerFiles = (moduleName) =>
    listFiles('services', '.js').filter((file) => CALLER_PATHS[moduleName].test(file));

test.each(listFiles('modules', '.swift'))('%s parses', (file) => {
    expect(listSyntaxErrorLines(parseFile(file))).toEqual([]);
});

describe.each(readdirSync(path.join(PROJECT_ROOT, 'modules')))('the %s module', (moduleName) => {
    const { name, className, functions, classes, events, emittedEvents, views } = readSwiftDefinition(moduleName);
    const bindingFile = `modules/${moduleName}/index.js`;
    const bindingSource = readFile(bindingFile);

    test('is registered under the class that Swift declares', () => {
        expect(JSON.parse(readFile(`modules/${moduleName}/expo-module.config.json`)).apple.modules).toEqual([
            className,
        ]);
    });

    test('is required under the name that Swift declares', () => {
        expect(new Set(bindingSource.match(/(?<=requireNative\w+\(')\w+/g))).toEqual(new Set([name]));
    });

    test('binds exactly the functions and classes that Swift declares', () => {
        expect(findMemberNames([bindingFile], '^nativeModule$')).toEqual(
            new Set(Object.keys({ ...functions, ...classes })),
        );
    });

    test('binds each member that its service uses', () => {
        const boundNames = findTexts([bindingFile], { kind: 'property_identifier', inside: { kind: 'pair' } });
        expect(difference([...findMemberNames(listCallerFiles(moduleName), '\\bnative$')], boundNames)).toEqual([]);
    });

    test('emits exactly the events that it declares', () => {
        expect(new Set(emittedEvents)).toEqual(new Set(events));
    });

    test('has a listener for exactly the events that Swift emits', () => {
        const classEvents = Object.values(classes).flatMap((members) => members.events);
        const listenedEvents = findTexts(listCallerFiles(moduleName), { kind: 'string_fragment', regex: '^on[A-Z]' });
        expect(new Set(listenedEvents)).toEqual(new Set([...events, ...classEvents]));
    });

    test('has views that get exactly the props that Swift declares', () => {
        // Without a view name, the binding gets the module's first view.
        const bindings = bindingSource.matchAll(/(\w+): requireNativeView\('\w+'(?:, '(\w+)')?\)/g);
        const passedProps = Array.from(bindings, ([, key, viewName]) => [
            viewName ?? Object.keys(views)[0],
            findPropNames(key),
        ]);
        const declaredProps = Object.entries(views).map(([viewName, view]) => [
            viewName,
            new Set([...Object.keys(view.props), ...view.events, 'style']),
        ]);
        expect(Object.fromEntries(passedProps)).toEqual(Object.fromEntries(declaredProps));
    });
});

test.each(INSTANCE_PATTERNS)('JavaScript calls exactly the methods of $classNames', ({ pattern, classNames }) => {
    const { classes } = readSwiftDefinition('network-camera');
    const declaredNames = classNames.flatMap((className) => Object.keys(classes[className].functions));
    expect(findMemberNames(listCallerFiles('network-camera'), pattern)).toEqual(new Set(declaredNames));
});
