import { LOGIN_STATUS_CODES } from '../../constants/network';
import { createAuthorizer, selectChallenge } from '../rtsp/authentication';
import { listHeaderValues } from '../rtsp/messageHead';
import { OnvifError } from './OnvifError';
import { DEVICE_REQUESTS } from './onvifRequests';
import { readFault, readSystemTime } from './onvifResponses';
import { postSoapRequest } from './postSoapRequest';
import { formatEnvelope, formatSecurityHeader, parseEnvelope } from './soapEnvelope';

const CLOCK_REQUEST_TIMEOUT_MS = 2500;
const REQUEST_TIMEOUT_MS = 5000;
/** Cameras accept a timestamp that is a few seconds off, so a smaller difference cannot explain a refusal. */
const CLOCK_TOLERANCE_MS = 3000;
/** Allows for one request that the camera does not implement. */
const MAX_UNCONFIRMED_LOGIN_COUNT = 2;
const NONCE_BYTE_COUNT = 16;

const createRefusal = ({ operation }) => ({ error: new OnvifError('loginRefused', `${operation} was not authorized`) });
const findChallenge = (response) => selectChallenge(listHeaderValues(response, 'www-authenticate'));

/** Returns `{body}` for a successful response, else `{error}`. */
function readOutcome(request, { statusCode, body: xml }) {
    if (LOGIN_STATUS_CODES.includes(statusCode)) {
        return createRefusal(request);
    }
    try {
        const body = parseEnvelope(xml);
        const fault = readFault(body);
        if (!fault) {
            return { body };
        }
        if (fault.isLoginRefused) {
            return createRefusal(request);
        }
        return { error: new OnvifError('requestFailed', `${request.operation} returned a fault`) };
    } catch (error) {
        return { error };
    }
}

/** Advances `cameraTime` on the monotonic clock, so that a change of the device's time does not move it. */
function createCameraClock(cameraTime) {
    const startTime = performance.now();
    return () => cameraTime + performance.now() - startTime;
}

/**
 * Reads the clock of the device service at `deviceEndpoint`, without a login. Rejects unless it answers as ONVIF.
 * @returns {Promise<{deviceEndpoint: object, isClockKnown: boolean, sendRequest: Function}>}
 *     `sendRequest(endpoint, request)` resolves to the response's Body element, or rejects with an OnvifError.
 */
export async function openOnvifSession({ native, getRandomBytes }, { deviceEndpoint, username, password, signal }) {
    /** `readClock` adds a WS-Security token with that clock's time, and `challenge` adds HTTP authentication. */
    function postRequest(endpoint, { action, body }, { readClock, challenge, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
        const nonce = getRandomBytes(NONCE_BYTE_COUNT);
        const header = readClock ? formatSecurityHeader({ username, password, nonce, time: readClock() }) : '';
        const envelope = formatEnvelope({ header, body });
        const authorize = challenge && createAuthorizer({ challenge, username, password, getRandomBytes });
        const authorization = authorize?.('POST', endpoint.path, envelope);
        return postSoapRequest(native, { endpoint, action, envelope, authorization, timeoutMs, signal });
    }

    async function fetchCameraTime() {
        const request = DEVICE_REQUESTS.getSystemDateAndTime();
        const response = await postRequest(deviceEndpoint, request, { timeoutMs: CLOCK_REQUEST_TIMEOUT_MS });
        const { body, error } = readOutcome(request, response);
        if (error?.status === 'invalidResponse') {
            throw error;
        }
        return readSystemTime(body);
    }

    const cameraTime = await fetchCameraTime();
    const isClockKnown = cameraTime !== null;
    const isClockSkewed = isClockKnown && Math.abs(cameraTime - Date.now()) > CLOCK_TOLERANCE_MS;
    let readClock = isClockKnown ? createCameraClock(cameraTime) : Date.now;
    let isLoginConfirmed = false;
    let loginCount = 0;

    /** A wrong timestamp is refused like a wrong password. So a doubtful clock gets one more attempt. */
    async function sendWithLogin(endpoint, request, challenge) {
        loginCount += 1;
        const response = await postRequest(endpoint, request, { readClock, challenge });
        const outcome = readOutcome(request, response);
        isLoginConfirmed ||= !outcome.error;
        // A camera may refuse a login with a fault of its own wording.
        if (!isLoginConfirmed && loginCount >= MAX_UNCONFIRMED_LOGIN_COUNT) {
            return createRefusal(request);
        }
        const mayBeTimestamp = isClockSkewed || (!isClockKnown && challenge !== null);
        if (outcome.error?.status !== 'loginRefused' || !mayBeTimestamp || isLoginConfirmed) {
            return outcome;
        }
        // HTTP authentication needs no timestamp.
        readClock = challenge ? null : Date.now;
        return sendWithLogin(endpoint, request, findChallenge(response) ?? challenge);
    }

    /** The first attempt has no login, so its response shows which kind the camera takes without counting as a failure. */
    async function sendRequest(endpoint, request) {
        const response = await postRequest(endpoint, request);
        let outcome = readOutcome(request, response);
        if (outcome.error && username !== '') {
            outcome = await sendWithLogin(endpoint, request, findChallenge(response));
        }
        if (outcome.error) {
            throw outcome.error;
        }
        return outcome.body;
    }

    return { deviceEndpoint, isClockKnown, sendRequest };
}
