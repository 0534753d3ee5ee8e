import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export function decodeUtf8(bytes) {
    return new TextDecoder().decode(bytes);
}

/** Percent-decodes `text`. Text that is not valid percent-encoding, such as "100%", is literal. */
export function decodePercentEncoding(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

/** Returns the SHA-256 hash of `text` in hexadecimal. */
export function hashText(text) {
    return bytesToHex(sha256(utf8ToBytes(text)));
}
