import { inspect } from 'node:util';

import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

import { readSwiftDefinition } from './swiftDefinition';

const PRIMITIVE_CHECKS = {
    Bool: (value) => typeof value === 'boolean',
    Data: (value) => value?.[Symbol.toStringTag] === 'Uint8Array',
    Double: Number.isFinite,
    Int: Number.isInteger,
    String: (value) => typeof value === 'string',
    UIColor: (value) => /^(#[\da-f]{6}|rgba?\(.+\))$/i.test(value),
};

/** Also logs the error, because the app catches most failures of a native call. */
function assertContract(condition, message) {
    if (!condition) {
        console.error(message);
        throw new Error(message);
    }
}

/** A record must have exactly its declared fields: Expo would silently use the default of a misspelt one. */
export function matchesType(value, type, definition) {
    const matchesAll = (values, valueType) => values.every((entry) => matchesType(entry, valueType, definition));
    if (type.endsWith('?')) {
        return value == null || matchesType(value, type.slice(0, -1), definition);
    }
    if (type.startsWith('[String: ')) {
        return isPlainObject(value) && matchesAll(Object.values(value), type.slice('[String: '.length, -1));
    }
    if (type.startsWith('[')) {
        return Array.isArray(value) && matchesAll(value, type.slice(1, -1));
    }
    if (type in definition.classes) {
        return value instanceof globalThis.expo.modules[definition.name][type];
    }
    const fields = definition.records[type];
    if (fields) {
        const matchesField = (key) => key in fields && matchesType(value[key], fields[key], definition);
        return isPlainObject(value) && Object.keys({ ...fields, ...value }).every(matchesField);
    }
    return definition.enums[type]?.includes(value) ?? PRIMITIVE_CHECKS[type](value);
}

/** Exposes the `functions` and `events` that Swift declares for a module or a class, and runs them on `target`. */
function bridgeMembers(target, { functions, events }, definition) {
    function bridgeFunction({ isAsync, parameterTypes }, name) {
        function callTarget(...args) {
            const isValid =
                args.length <= parameterTypes.length &&
                parameterTypes.every((type, index) => matchesType(args[index], type, definition));
            assertContract(isValid, `${name}(${parameterTypes.join(', ')}) was called with ${inspect(args)}`);
            const result = target[name](...args);
            assertContract(Boolean(result?.then) === isAsync, `${name} must ${isAsync ? '' : 'not '}return a promise`);
            return result;
        }

        function checkErrorCode(error) {
            const isDeclared = !error.code || definition.errorCodes.includes(error.code);
            assertContract(isDeclared, `${name} rejected with ${error.code}, which Swift never produces`);
            throw error;
        }

        return isAsync ? async (...args) => callTarget(...args).catch(checkErrorCode) : callTarget;
    }

    return {
        ...mapValues(functions, bridgeFunction),
        addListener(eventName, listener) {
            assertContract(events.includes(eventName), `Swift declares no event ${eventName}`);
            return target.addListener(eventName, listener);
        },
    };
}

function bridgeClass(TargetClass, members, definition) {
    return class SharedObject {
        #target = new TargetClass();

        constructor() {
            Object.assign(this, bridgeMembers(this.#target, members, definition));
        }

        release() {
            this.#target.release();
        }
    };
}

/**
 * Registers `standIn` as the native half of modules/`directoryName`, behind a bridge that accepts only the functions,
 * argument types, events and error codes that the module's Swift source declares.
 */
export function installNativeModule(directoryName, standIn) {
    const definition = readSwiftDefinition(directoryName);
    globalThis.expo.modules[definition.name] = {
        ...bridgeMembers(standIn, definition, definition),
        ...mapValues(definition.classes, (members, name) => bridgeClass(standIn[name], members, definition)),
    };
}

/** Returns a new instance of the JavaScript binding modules/`directoryName` over `standIn`. */
export function loadBinding(directoryName, standIn) {
    installNativeModule(directoryName, standIn);
    jest.resetModules();
    return require(`../../modules/${directoryName}`).default;
}
