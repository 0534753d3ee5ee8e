import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.resolve(__dirname, '../../modules');
const CLASS_PATTERN = /^ {4}Class\("(\w+)".*?^ {4}\}/gms;
const VIEW_PATTERN = /^ {4}View\((\w+)\.self\).*?^ {4}\}/gms;
const FUNCTION_PATTERN = /(?:Async)?Function\("(\w+)"\) \{(?: \((.*?)\))?/g;
const PROP_PATTERN = /Prop\("(\w+)"\) \{ \(view: \w+, \w+: (.+?)\)/g;

const listMatches = (source, pattern) => Array.from(source.matchAll(pattern), (match) => match[1]);

/** Returns an object with an entry for each match, keyed by its first group. */
function indexMatches(source, pattern, getValue = (match) => match[2]) {
    return Object.fromEntries(Array.from(source.matchAll(pattern), (match) => [match[1], getValue(match)]));
}

function readEvents(source) {
    return listMatches(source, /\bEvents\((.+)\)/g).flatMap((names) => JSON.parse(`[${names}]`));
}

/** JavaScript passes neither the owner of a method, whose type is `className`, nor a trailing Promise. */
function readFunctions(source, className) {
    return indexMatches(source, FUNCTION_PATTERN, ([declaration, , parameters = '']) => ({
        isAsync: declaration.startsWith('Async'),
        parameterTypes: listMatches(parameters, /\w+: ([^,]+)/g).filter(
            (type) => ![className, 'Promise'].includes(type),
        ),
    }));
}

/** Reads what the Swift source of modules/`directoryName` declares to JavaScript. Types are Swift's own text. */
export function readSwiftDefinition(directoryName) {
    const directory = path.join(MODULES_DIRECTORY, directoryName, 'ios');
    const sources = readdirSync(directory, { recursive: true })
        .filter((file) => file.endsWith('.swift'))
        .map((file) => readFileSync(path.join(directory, file), 'utf8'));
    const findSource = (text) => sources.find((source) => source.includes(text));
    const allSources = sources.join('\n');
    const moduleSource = findSource('-> ModuleDefinition');
    const topLevelSource = moduleSource.replace(CLASS_PATTERN, '').replace(VIEW_PATTERN, '');

    return {
        name: listMatches(moduleSource, /\bName\("(\w+)"\)/g)[0],
        className: listMatches(moduleSource, /public final class (\w+): Module\b/g)[0],
        events: readEvents(topLevelSource),
        functions: readFunctions(topLevelSource),
        classes: indexMatches(moduleSource, CLASS_PATTERN, ([source, name]) => ({
            functions: readFunctions(source, name),
            events: listMatches(findSource(`class ${name}: SharedObject`), /emit\(event: "(\w+)"/g),
        })),
        views: indexMatches(moduleSource, VIEW_PATTERN, ([source]) => ({
            props: indexMatches(source, PROP_PATTERN),
            events: readEvents(source),
        })),
        records: indexMatches(allSources, /^struct (\w+): Record \{.*?^\}/gms, ([source]) =>
            indexMatches(source, /@Field var (\w+): (\S+)/g),
        ),
        enums: indexMatches(allSources, /^enum (\w+): String, Enumerable \{.*?^\}/gms, ([source]) =>
            listMatches(source, /^ {2}case (\w+)$/gm),
        ),
        emittedEvents: listMatches(allSources, /(?:emitEvent|sendEvent)\??\("(\w+)"/g),
        errorCodes: listMatches(allSources, /"(ERR_\w+)"/g),
    };
}
