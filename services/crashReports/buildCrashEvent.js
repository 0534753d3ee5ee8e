import pick from 'lodash/pick';

const EVENT_KEYS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment'];
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$][\w$.#]*$/;
const BUNDLE_FILENAME = 'app:///main.jsbundle';

function buildFrame(frame, message) {
    // A stack starts with the error's message, and the stack parser can mistake a line of that for a frame.
    const isFunctionName = FUNCTION_NAME_PATTERN.test(frame.function ?? '') && !message.includes(frame.function);
    return {
        ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
        function: isFunctionName ? frame.function : '?',
    };
}

function buildException({ type, value = '', mechanism, stacktrace }, error) {
    const frames = (stacktrace?.frames ?? []).filter((frame) => frame.filename === BUNDLE_FILENAME);
    return {
        type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
        value: ERROR_CODE_PATTERN.test(error?.code) ? error.code : '',
        mechanism: mechanism && pick(mechanism, ['type', 'handled']),
        stacktrace: { frames: frames.map((frame) => buildFrame(frame, String(error?.message ?? value))) },
    };
}

/**
 * Copies the allowed fields of Sentry's `event` for `error` into a new event. The message is not among them,
 * because it can quote an address, a password or a name.
 */
export function buildCrashEvent(event, error) {
    const exceptions = event.exception?.values ?? [];
    return {
        ...pick(event, EVENT_KEYS),
        exception: { values: exceptions.map((exception) => buildException(exception, error)) },
    };
}
