/** The `code` of an error from HomeSystem or its native half. */
export const HOME_ERROR_CODES = {
    refused: 'ERR_HOME_REFUSED',
    unreachable: 'ERR_HOME_UNREACHABLE',
    notFound: 'ERR_HOME_NOT_FOUND',
    failed: 'ERR_HOME_FAILED',
};

export function createHomeError(code, message) {
    return Object.assign(new Error(message), { code });
}
