import { z } from 'zod';

import { useConfigStore } from '../../stores/configStore';
import { createPersistedStore } from '../../stores/createPersistedStore';
import { getUsage } from './utils/gate';

export const FREE_ENTITLEMENT = { premium: false, expiresAt: null, inTrial: false };

export const entitlementSchema = z.object({
    premium: z.boolean(),
    expiresAt: z.iso.datetime({ offset: true }).nullable().default(null),
    inTrial: z.boolean(),
});

/** The last known Entitlement. It is not part of a backup. */
export const useEntitlementStore = createPersistedStore({
    key: 'sconce.entitlement',
    schema: entitlementSchema,
    initialState: FREE_ENTITLEMENT,
});

export function useIsPremium() {
    return useEntitlementStore((entitlement) => entitlement.premium);
}

export function hasPremium() {
    return useEntitlementStore.getState().premium;
}

/** Returns the `usage` argument of the gate's functions for the saved configuration. */
export function getSavedUsage() {
    return getUsage(useConfigStore.getState(), hasPremium());
}
