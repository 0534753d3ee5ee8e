import { LOCAL_NETWORK_DENIED, LOGIN_STATUS_CODES } from '../../constants/network';

/** A stream failure. `message` never contains a URL, a login or text sent by the camera. */
export class RtspError extends Error {
    /**
     * @param {'unreachable'|'passwordNeeded'|'loginRefused'|'notFound'|'unsupported'|'busy'|'certificateChanged'
     *     |'localNetworkDenied'} status The stream status that the failure produces.
     * @param {string} message
     * @param {object} [details] Stream state fields that explain the failure, such as `unsupportedCodec`.
     */
    constructor(status, message, details = {}) {
        super(message);
        this.name = 'RtspError';
        this.status = status;
        this.details = details;
    }
}

const BUSY_STATUS_CODES = [429, 453, 503];

function getFailureStatus(method, statusCode) {
    if (LOGIN_STATUS_CODES.includes(statusCode)) {
        return 'loginRefused';
    }
    if (BUSY_STATUS_CODES.includes(statusCode)) {
        return 'busy';
    }
    // Cameras report an unknown path with 400, 404, 451, 454 and other client errors.
    if (method === 'DESCRIBE' && statusCode >= 400 && statusCode < 500) {
        return 'notFound';
    }
    return 'unreachable';
}

export function isSuccessful({ statusCode }) {
    return statusCode >= 200 && statusCode < 300;
}

export function createResponseError(method, { statusCode }) {
    return new RtspError(getFailureStatus(method, statusCode), `${method} failed with status code ${statusCode}`);
}

/** Wraps a native socket error; returns an RtspError unchanged. */
export function convertToRtspError(error) {
    if (error instanceof RtspError) {
        return error;
    }
    return new RtspError(error.code === LOCAL_NETWORK_DENIED ? 'localNetworkDenied' : 'unreachable', error.message);
}
