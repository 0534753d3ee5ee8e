import { reportError } from '../../utils/errorReporting';
import { preloadLazyComponents } from '../../utils/lazyComponent';
import { startAlerts } from '../alerts/startAlerts';
import { startDisplay } from '../display/startDisplay';
import { startHistory } from '../history/startHistory';
import { startHomeSync } from '../home/startHomeSync';
import { startEntitlementSync } from '../premium/startEntitlementSync';
import { startClock } from './startClock';

const PRELOAD_DELAY_MS = 1000;

function startPreloading() {
    const timer = setTimeout(() => preloadLazyComponents().catch(reportError), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
}

const TASKS = [
    startHomeSync,
    startClock,
    startEntitlementSync,
    startDisplay,
    startAlerts,
    startHistory,
    startPreloading,
];

/** Starts the work that runs whichever screen is shown. Returns a stop function. */
export function startBackgroundTasks(services) {
    const stopFunctions = TASKS.map((startTask) => startTask(services));
    return () => stopFunctions.forEach((stopTask) => stopTask());
}
