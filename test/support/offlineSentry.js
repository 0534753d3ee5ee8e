import * as Sentry from '@sentry/react-native';

export const LOOPBACK_DSN = 'http://key@127.0.0.1:9/1';

/** Returns the real SDK with a transport that keeps envelopes in memory instead of sending them. */
export function createOfflineSentry() {
    const envelopes = [];
    const createTransport = () => ({
        flush: async () => true,
        async send(envelope) {
            envelopes.push(envelope);
            return {};
        },
    });
    return {
        ...Sentry,
        // On any engine but Hermes, the SDK would replace the global Promise.
        reactNativeErrorHandlersIntegration: () =>
            Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
        init: (options) =>
            Sentry.init({ ...options, enableNative: false, enableNativeNagger: false, transport: createTransport }),
        controls: {
            listEnvelopes: () => envelopes,
            listEvents: () => envelopes.flatMap(([, items]) => items.map(([, payload]) => payload)),
        },
    };
}
