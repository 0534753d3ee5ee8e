import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSentryStandIn } from '../../../dev/standIns/createSentryStandIn';
import { setCrashReportsEnabled } from '../../../features/crashReports/crashReportStore';
import { startCrashReports } from '../../../features/crashReports/startCrashReports';
import { createCrashReporter } from '../../../services/crashReports/createCrashReporter';
import { reportError } from '../../../utils/errorReporting';
import { createOfflineSentry, LOOPBACK_DSN } from '../../support/offlineSentry';

let stopReports;

function launchReporter(sentry, dsn = LOOPBACK_DSN) {
    const loadSentry = jest.fn(async () => sentry);
    stopReports = startCrashReports({ crashReporter: createCrashReporter({ dsn, loadSentry }) });
    return loadSentry;
}

async function raiseError() {
    reportError(Object.assign(new TypeError('No route to Yard'), { code: 'ERR_CONNECTION_FAILED' }));
    await flushPromises();
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

afterEach(async () => {
    stopReports();
    setCrashReportsEnabled(false);
    await flushPromises();
});

describe.each([
    ['the Sentry SDK', createOfflineSentry],
    ['the stand-in', createSentryStandIn],
])('crash reports over %s', (_, createSentry) => {
    test('the SDK is not loaded by default', async () => {
        const loadSentry = launchReporter(createSentry());
        await raiseError();
        expect(loadSentry).not.toHaveBeenCalled();
    });

    test('the SDK is not loaded without a DSN', async () => {
        const loadSentry = launchReporter(createSentry(), '');
        setCrashReportsEnabled(true);
        await raiseError();
        expect(loadSentry).not.toHaveBeenCalled();
    });

    test('an event has the type and the code of the error', async () => {
        const sentry = createSentry();
        launchReporter(sentry);
        setCrashReportsEnabled(true);
        await raiseError();
        expect(sentry.controls.listEvents()).toMatchObject([
            { exception: { values: [{ type: 'TypeError', value: 'ERR_CONNECTION_FAILED' }] } },
        ]);
    });

    test('nothing is sent from the moment that reports are switched off', async () => {
        const sentry = createSentry();
        launchReporter(sentry);
        setCrashReportsEnabled(true);
        await flushPromises();
        setCrashReportsEnabled(false);
        sentry.captureException(new Error('Uncaught'));
        await raiseError();
        expect(sentry.controls.listEvents()).toEqual([]);
    });
});

test('the native SDK is told to record no breadcrumbs, sessions or screenshots', async () => {
    const sentry = createOfflineSentry();
    launchReporter(sentry);
    setCrashReportsEnabled(true);
    await flushPromises();
    expect(sentry.getClient().getOptions()).toMatchObject({
        maxBreadcrumbs: 0,
        sendDefaultPii: false,
        attachScreenshot: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
    });
});
