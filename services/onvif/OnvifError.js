/** An ONVIF failure. `message` never contains a URL, a login or text sent by the camera. */
export class OnvifError extends Error {
    /**
     * @param {'unreachable'|'loginRefused'|'requestFailed'|'invalidResponse'} status
     * @param {string} message
     */
    constructor(status, message) {
        super(message);
        this.name = 'OnvifError';
        this.status = status;
    }
}

/** Resolves to `fallback` when `promise` rejects with an OnvifError. A refused login still rejects, to end all attempts. */
export async function withFallback(promise, fallback) {
    try {
        return await promise;
    } catch (error) {
        if (error instanceof OnvifError && error.status !== 'loginRefused') {
            return fallback;
        }
        throw error;
    }
}
