import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { reportError } from '../../utils/errorReporting';
import { preloadLazyComponents } from '../../utils/lazyComponent';
import { startAlerts } from '../alerts/startAlerts';
import { startBackup } from '../backup/startBackup';
import { startCameraConnections } from '../cameras/startCameraConnections';
import { startCrashReports } from '../crashReports/startCrashReports';
import { startDisplay } from '../display/startDisplay';
import { startDoorbell } from '../doorbell/startDoorbell';
import { startHistory } from '../history/startHistory';
import { startHomeSync } from '../home/startHomeSync';
import { startPin } from '../pin/pinStorage';
import { startEntitlementSync } from '../premium/startEntitlementSync';
import { startShortcuts } from '../shortcuts/startShortcuts';
import { startTimelapseRecovery } from '../timelapse/timelapseJobs';
import { startClock } from './startClock';

const PRELOAD_DELAY_MS = 1000;

function startPreloading() {
    const timer = setTimeout(() => preloadLazyComponents().catch(reportError), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
}

/** A task that keeps running returns its stop function. */
const TASKS = [
    startCrashReports,
    startPin,
    startHomeSync,
    startClock,
    startEntitlementSync,
    startDisplay,
    startAlerts,
    startDoorbell,
    startCameraConnections,
    startTimelapseRecovery,
    startHistory,
    startBackup,
    startShortcuts,
    startPreloading,
];

/** Starts the work that runs whichever screen is shown. Returns a stop function. */
export function startBackgroundTasks(services) {
    return combineStopFunctions(TASKS.map((startTask) => startTask(services)));
}
