import { useConfigStore } from '../../../stores/configStore';
import { useIsPremium } from '../../premium/entitlementStore';
import { getUsage } from '../../premium/utils/gate';

/** Returns the gate's `usage` with `layout`, which may be a draft, instead of its saved version. */
export default function useUsage(layout) {
    const layouts = useConfigStore((config) => config.layouts);
    const cameras = useConfigStore((config) => config.cameras);
    const isPremium = useIsPremium();
    const otherLayouts = layouts.filter(({ id }) => id !== layout.id);
    return getUsage({ layouts: [layout, ...otherLayouts], cameras }, isPremium);
}
