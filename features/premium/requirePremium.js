import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';
import { getTileDefinition } from '../tileDefinitions';
import { hasPremium } from './entitlementStore';

const PaywallSheet = createLazyComponent(() => import('./components/PaywallSheet'));

/**
 * Resolves to true if the owner has Premium, after showing the Paywall if they did not.
 * `feature` is the key in PREMIUM_FEATURES that the Paywall highlights.
 */
export async function requirePremium(feature) {
    return hasPremium() || (await openOverlay(PaywallSheet, { feature })) === true;
}

/** Calls requirePremium with the feature that unlocks a tile of `kind`. */
export function requirePremiumForKind(kind) {
    return requirePremium(getTileDefinition(kind).requiresPremium ? kind : 'limits');
}
