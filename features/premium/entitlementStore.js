import { z } from 'zod';

import { listTiles } from '../../stores/configQueries';
import { useConfigStore } from '../../stores/configStore';
import { createPersistedStore } from '../../stores/createPersistedStore';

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
    const config = useConfigStore.getState();
    return { tiles: listTiles(config), cameras: config.cameras, isPremium: hasPremium() };
}
