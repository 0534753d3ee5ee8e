const UNAVAILABLE_TEXT_KEYS = { unreachable: 'status.noResponse', notFound: 'status.notFound' };

/** Returns the text key of the reason that the device of a snapshot cannot be used, or undefined if it can. */
export function getUnavailableTextKey({ status }) {
    return UNAVAILABLE_TEXT_KEYS[status];
}

export function isResponding(snapshot) {
    return getUnavailableTextKey(snapshot) === undefined;
}

/** Whether the values of a snapshot were read from the device, and not from a cache. */
export function hasConfirmedValues({ status }) {
    return status === 'ready' || status === 'slow';
}
