import { reportError } from '../../utils/errorReporting';

/** Stands in for @sentry/react-native. It keeps the events that beforeSend lets through, and sends nothing. */
export function createSentryStandIn() {
    const events = [];
    const createIntegration = () => ({});
    let options = null;

    return {
        createReactNativeRewriteFrames: createIntegration,
        dedupeIntegration: createIntegration,
        nativeReleaseIntegration: createIntegration,
        reactNativeErrorHandlersIntegration: createIntegration,

        init(nextOptions) {
            options = nextOptions;
        },

        async close() {
            options = null;
        },

        captureException(error) {
            const rawEvent = { level: 'error', exception: { values: [{ type: error.name, value: error.message }] } };
            const event = options?.beforeSend(rawEvent, { originalException: error });
            if (event) {
                events.push(event);
            }
        },

        controls: {
            isRunning: () => options !== null,
            listEvents: () => events,
            raiseError: (message) => reportError(new Error(message)),
        },
    };
}
