import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import App from '../../App';
import { refreshEntitlement } from '../../features/premium/startEntitlementSync';
import { createReleaseServices } from '../../releaseServices';
import { createBillingStandIn } from '../standIns/createBillingStandIn';
import { createNotifierStandIn } from '../standIns/createNotifierStandIn';

// The subscription is held in memory, so each launch starts with Premium.
const items = new Map();
const billing = createBillingStandIn({
    storage: { getItem: (key) => items.get(key) ?? null, setItem: (key, text) => items.set(key, text) },
    startsWithPremium: true,
    onLapse: () => refreshEntitlement(billing),
});
const notifier = createNotifierStandIn();
const services = { ...createReleaseServices(), billing, notifier };

registerDevMenuItems(
    [...billing.debugActions, ...notifier.debugActions].map(({ label, run }) => ({
        name: label,
        callback: run,
        shouldCollapse: true,
    })),
);

registerRootComponent(function DeviceApp() {
    return <App services={services} />;
});
