import { listTiles } from '../../stores/configQueries';
import { useConfigStore } from '../../stores/configStore';
import { useIsPremium } from '../premium/entitlementStore';
import { requirePremium } from '../premium/requirePremium';
import { getTileDefinition } from '../tileDefinitions';

/** Returns the gate's `usage` with `layout`, which may be a draft, instead of its saved version. */
export function useUsage(layout) {
    const layouts = useConfigStore((config) => config.layouts);
    const cameras = useConfigStore((config) => config.cameras);
    const isPremium = useIsPremium();
    const otherLayouts = layouts.filter(({ id }) => id !== layout.id);
    return { tiles: listTiles({ layouts: [layout, ...otherLayouts] }), cameras, isPremium };
}

/** Calls requirePremium with the feature that unlocks a tile of `kind`. */
export function requirePremiumForKind(kind) {
    return requirePremium(getTileDefinition(kind).requiresPremium ? kind : 'limits');
}
