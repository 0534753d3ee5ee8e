// Shared by the relay and the page. One WebSocket carries one socket: the page sends `{id, method, args}`, and the
// relay answers `{id, result}` or `{id, error: {code, message}}`.

export const TOKEN_PATH = '/__relay/token';
export const SOCKET_PATHS = { tcp: '/__relay/tcp', udp: '/__relay/udp' };

const LENGTH_PREFIX_BYTES = 4;

/** Encodes `message` as a length prefix, its JSON, and then the raw bytes of every Uint8Array in it. */
export function encodeMessage(message) {
    const attachments = [];
    let attachedByteCount = 0;
    const json = JSON.stringify(message, function replaceBytes(key, value) {
        // `value` has already been through Buffer's toJSON; `this[key]` has not.
        const bytes = this[key];
        if (!ArrayBuffer.isView(bytes)) {
            return value;
        }
        const offset = attachedByteCount;
        attachments.push({ bytes, offset });
        attachedByteCount += bytes.length;
        return { byteRange: [offset, attachedByteCount] };
    });
    const header = new TextEncoder().encode(json);
    const attachmentsOffset = LENGTH_PREFIX_BYTES + header.length;
    const encoded = new Uint8Array(attachmentsOffset + attachedByteCount);
    new DataView(encoded.buffer).setUint32(0, header.length);
    encoded.set(header, LENGTH_PREFIX_BYTES);
    for (const { bytes, offset } of attachments) {
        encoded.set(bytes, attachmentsOffset + offset);
    }
    return encoded;
}

export function decodeMessage(encoded) {
    const headerLength = new DataView(encoded.buffer, encoded.byteOffset, encoded.byteLength).getUint32(0);
    const attachmentsOffset = LENGTH_PREFIX_BYTES + headerLength;
    const attachments = encoded.subarray(attachmentsOffset);
    const json = new TextDecoder().decode(encoded.subarray(LENGTH_PREFIX_BYTES, attachmentsOffset));
    return JSON.parse(json, (key, value) =>
        value?.byteRange ? new Uint8Array(attachments.subarray(...value.byteRange)) : value,
    );
}
