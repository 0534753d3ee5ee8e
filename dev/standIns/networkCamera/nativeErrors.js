export const createNativeError = (code, message) => Object.assign(new Error(message), { code });

/** Swift receives bytes as `Data`, which accepts only a Uint8Array. */
export function assertBytes(value, parameterName) {
    if (value instanceof Uint8Array) {
        return;
    }
    throw new TypeError(`${parameterName} must be a Uint8Array, got ${Object.prototype.toString.call(value)}`);
}
