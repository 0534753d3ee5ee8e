const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Returns the offset after the first line of `bytes`, or -1. */
export function findLineEnd(bytes) {
    const index = bytes.indexOf(LINE_FEED);
    return index === -1 ? -1 : index + 1;
}

/** Returns the offset after the blank line (CRLF or bare LF) that ends an RTSP or HTTP head, or -1. */
export function findHeadEnd(bytes) {
    for (let index = bytes.indexOf(LINE_FEED); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
        if (bytes[index + 1] === LINE_FEED) {
            return index + 2;
        }
        if (bytes[index + 1] === CARRIAGE_RETURN && bytes[index + 2] === LINE_FEED) {
            return index + 3;
        }
    }
    return -1;
}

/**
 * Parses the head of an RTSP or HTTP message. `statusCode` is null for a request. Lines without a colon are ignored.
 * @returns {{startLine: string, statusCode: number|null, headers: {name: string, value: string}[]}}
 */
export function parseMessageHead(text) {
    const [startLine, ...lines] = text.replace(/\r?\n[ \t]+/g, ' ').split(/[\r\n]+/);
    const statusMatch = /^\w+\/[\d.]+ +(\d{3})\b/.exec(startLine);
    const headers = lines
        .filter((line) => line.includes(':'))
        .map((line) => {
            const colonIndex = line.indexOf(':');
            return { name: line.slice(0, colonIndex).trim().toLowerCase(), value: line.slice(colonIndex + 1).trim() };
        });
    return { startLine, statusCode: statusMatch && Number(statusMatch[1]), headers };
}

/** Returns every value of the header with the lower-case `name`. */
export function listHeaderValues(message, name) {
    return message.headers.filter((header) => header.name === name).map((header) => header.value);
}

/** Returns the first value of the header with the lower-case `name`, or undefined. */
export function getHeaderValue(message, name) {
    return listHeaderValues(message, name)[0];
}

/** Serializes a head. An array value gives one line for each element, and an undefined value gives none. */
export function formatMessageHead(startLine, headers) {
    const lines = Object.entries(headers).flatMap(([name, values = []]) =>
        [values].flat().map((value) => `${name}: ${value}`),
    );
    return [startLine, ...lines, '', ''].join('\r\n');
}
