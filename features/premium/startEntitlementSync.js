import isEqual from 'lodash/isEqual';
import pTimeout from 'p-timeout';

import { HOUR_MS } from '../../constants/time';
import { useClockStore } from '../../stores/clockStore';
import { subscribeToForeground } from '../../utils/appState';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { entitlementSchema, FREE_ENTITLEMENT, useEntitlementStore } from './entitlementStore';

const CHECK_INTERVAL_MS = HOUR_MS;
const CHECK_TIMEOUT_MS = 10_000;

function hasExpired({ premium, expiresAt }) {
    return premium && expiresAt !== null && Date.parse(expiresAt) <= Date.now();
}

/** Stores an Entitlement that Billing returned. One that is past its `expiresAt` grants nothing. */
export function applyEntitlement(reportedEntitlement) {
    const parsed = entitlementSchema.parse(reportedEntitlement);
    const entitlement = hasExpired(parsed) ? { ...parsed, premium: false, inTrial: false } : parsed;
    if (!isEqual(entitlement, useEntitlementStore.getState())) {
        useEntitlementStore.setState(entitlement);
    }
}

/** Asks Billing for the Entitlement. A failed check keeps the last known one until it expires. */
export async function refreshEntitlement(billing) {
    const lastKnown = useEntitlementStore.getState();
    const entitlement = await pTimeout(billing.entitlement(), { milliseconds: CHECK_TIMEOUT_MS })
        .then(entitlementSchema.parse)
        .catch(() => lastKnown);
    // A purchase that finished during the check is newer than the check's result.
    if (useEntitlementStore.getState() === lastKnown) {
        applyEntitlement(entitlement);
    }
}

/** Checks the Entitlement at launch, hourly, at its expiry, on reconnecting and on returning to the foreground. */
export function startEntitlementSync({ billing, network }) {
    if (!billing) {
        applyEntitlement(FREE_ENTITLEMENT);
        return () => {};
    }

    let checkedAt;
    function checkEntitlement() {
        checkedAt = Date.now();
        refreshEntitlement(billing);
    }

    checkEntitlement();
    const unsubscribeFunctions = [
        subscribeToForeground(checkEntitlement),
        network.onReconnect(checkEntitlement),
        useClockStore.subscribe(({ now }) => {
            if (Math.abs(now - checkedAt) >= CHECK_INTERVAL_MS || hasExpired(useEntitlementStore.getState())) {
                checkEntitlement();
            }
        }),
    ];
    return combineStopFunctions(unsubscribeFunctions);
}
