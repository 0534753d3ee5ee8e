import { startStoreEffect } from '../../stores/startStoreEffect';
import { subscribeToErrors } from '../../utils/errorReporting';
import { useCrashReportStore } from './crashReportStore';

// A failure of the reporter is only logged: reportError would hand it back to the reporter.
function runReporter(crashReporter) {
    crashReporter.startReporting().catch(console.warn);
    const unsubscribe = subscribeToErrors((error) => crashReporter.captureError(error).catch(console.warn));
    return () => {
        unsubscribe();
        crashReporter.stopReporting().catch(console.warn);
    };
}

/** Runs the crash reporter while the build has a DSN and the owner has switched reports on. */
export function startCrashReports({ crashReporter }) {
    return startStoreEffect(
        [useCrashReportStore],
        ({ isEnabled }) => isEnabled && crashReporter.isConfigured,
        (shouldRun) => (shouldRun ? runReporter(crashReporter) : undefined),
    );
}
