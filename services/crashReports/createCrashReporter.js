import pLimit from 'p-limit';

import { buildCrashEvent } from './buildCrashEvent';

/** A native crash bypasses beforeSend, so the native SDK must collect nothing beyond the crash itself. */
const PRIVACY_OPTIONS = {
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkTracking: false,
    enableSwizzling: false,
    enableWatchdogTerminationTracking: false,
};

/** Sends errors to the Sentry project `dsn`. `loadSentry()` imports the SDK, and is first called by startReporting. */
export function createCrashReporter({ dsn, loadSentry }) {
    const enqueue = pLimit(1);
    const callSentry = (callback) => enqueue(async () => callback(await loadSentry()));
    let isReporting = false;

    function initializeSentry(Sentry) {
        Sentry.init({
            ...PRIVACY_OPTIONS,
            dsn,
            defaultIntegrations: false,
            integrations: [
                Sentry.reactNativeErrorHandlersIntegration(),
                Sentry.createReactNativeRewriteFrames(),
                Sentry.nativeReleaseIntegration(),
                Sentry.dedupeIntegration(),
            ],
            beforeSend: (event, hint) => (isReporting ? buildCrashEvent(event, hint.originalException) : null),
        });
    }

    return {
        isConfigured: Boolean(dsn),
        captureError: (error) => callSentry((Sentry) => Sentry.captureException(error)),

        startReporting() {
            isReporting = true;
            return callSentry(initializeSentry);
        },

        stopReporting() {
            isReporting = false;
            return callSentry((Sentry) => Sentry.close());
        },
    };
}
