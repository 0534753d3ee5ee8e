import { startMinuteClock, useClockStore } from '../../stores/clockStore';
import { subscribeToForeground } from '../../utils/appState';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { applyDeviceRegion } from './deviceLocale';

/** Runs the minute clock, and keeps date formats in step with the time zone and the system's region settings. */
export function startClock({ locale }) {
    let timeZoneOffset = new Date().getTimezoneOffset();
    const unsubscribeFromTicks = useClockStore.subscribe(() => {
        if (timeZoneOffset !== new Date().getTimezoneOffset()) {
            timeZoneOffset = new Date().getTimezoneOffset();
            applyDeviceRegion(locale);
        }
    });

    let stopMinuteClock = startMinuteClock();
    const unsubscribeFromForeground = subscribeToForeground(() => {
        applyDeviceRegion(locale);
        stopMinuteClock();
        stopMinuteClock = startMinuteClock();
    });

    return combineStopFunctions([unsubscribeFromTicks, unsubscribeFromForeground, () => stopMinuteClock()]);
}
