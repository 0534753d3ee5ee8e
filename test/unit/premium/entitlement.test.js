import { hasPremium, useEntitlementStore } from '../../../features/premium/entitlementStore';
import { startEntitlementSync } from '../../../features/premium/startEntitlementSync';
import { startMinuteClock } from '../../../stores/clockStore';

jest.mock('../../../utils/appState', () => ({ subscribeToForeground: () => () => {} }));

const HOUR_MS = 3_600_000;
const network = { onReconnect: () => () => {} };
const buildEntitlement = (hourCount) => ({
    premium: true,
    inTrial: false,
    expiresAt: new Date(hourCount * HOUR_MS).toISOString(),
});
const failingBilling = { entitlement: () => Promise.reject(new Error('Offline')) };

let stopFunctions;

function startSync(billing) {
    useEntitlementStore.setState(buildEntitlement(2.5));
    stopFunctions = [startMinuteClock(), startEntitlementSync({ billing, network })];
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => stopFunctions.forEach((stop) => stop()));

test('a failed check keeps the last known entitlement', async () => {
    startSync(failingBilling);
    await jest.advanceTimersByTimeAsync(2.4 * HOUR_MS);
    expect(hasPremium()).toBe(true);
});

test('the last known entitlement ends at its expiry while checks fail', async () => {
    startSync(failingBilling);
    await jest.advanceTimersByTimeAsync(2.5 * HOUR_MS);
    expect(hasPremium()).toBe(false);
});

test('a renewal takes over with no moment on the free tier', async () => {
    startSync({ entitlement: async () => buildEntitlement(Date.now() < 2.5 * HOUR_MS ? 2.5 : 100) });
    const premiumValues = [];
    stopFunctions.push(useEntitlementStore.subscribe(({ premium }) => premiumValues.push(premium)));
    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);
    expect(premiumValues).toEqual([true]);
});

test('a build without Billing never grants Premium', () => {
    startSync(undefined);
    expect(hasPremium()).toBe(false);
});
