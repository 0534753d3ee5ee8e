import dayjs from 'dayjs';

import { PURCHASE_CANCELLED } from '../../services/Billing';

const STORAGE_KEY = 'standIn.billing';

/**
 * A store that grants a one-week trial and then yearly terms, until the subscription is cancelled.
 * `storage` has the synchronous getItem and setItem of localStorage.
 */
export function createBillingStandIn({ storage, startsWithPremium, initialFailure = null, onLapse }) {
    let failure = initialFailure;

    const loadSubscription = () => JSON.parse(storage.getItem(STORAGE_KEY));
    const saveSubscription = (subscription) => storage.setItem(STORAGE_KEY, JSON.stringify(subscription));

    function startTerm(inTrial) {
        saveSubscription({ inTrial, expiresAt: dayjs().add(1, inTrial ? 'week' : 'year'), willRenew: true });
    }

    function getEntitlement() {
        const subscription = loadSubscription();
        if (!subscription) {
            return { premium: false, expiresAt: null, inTrial: false };
        }
        const { expiresAt, inTrial, willRenew } = subscription;
        const premium = dayjs().isBefore(expiresAt);
        if (!premium && willRenew) {
            saveSubscription({ inTrial: false, expiresAt: dayjs(expiresAt).add(1, 'year'), willRenew });
            return getEntitlement();
        }
        return { premium, expiresAt, inTrial: premium && inTrial };
    }

    async function answerRequest(getResult) {
        if (failure === 'fail') {
            throw new Error('The billing stand-in is set to fail');
        }
        return getResult();
    }

    function completePurchase() {
        if (failure === 'cancel') {
            throw Object.assign(new Error('The purchase was cancelled'), { code: PURCHASE_CANCELLED });
        }
        startTerm(!loadSubscription());
        return getEntitlement();
    }

    if (startsWithPremium && !loadSubscription()) {
        startTerm(false);
    }

    const controls = {
        /** `nextFailure` is 'fail', 'cancel' or null. */
        setFailure(nextFailure) {
            failure = nextFailure;
        },
        cancelRenewal: () => loadSubscription() && saveSubscription({ ...loadSubscription(), willRenew: false }),
        lapseSubscription() {
            saveSubscription({ inTrial: false, expiresAt: dayjs(), willRenew: false });
            onLapse();
        },
    };

    return {
        getOffer: () => answerRequest(() => ({ price: '$19.99', hasTrial: !loadSubscription() })),
        purchase: () => answerRequest(completePurchase),
        restore: () => answerRequest(getEntitlement),
        entitlement: () => answerRequest(getEntitlement),
        controls,
        debugActions: [
            { label: 'End Premium now', run: controls.lapseSubscription },
            { label: 'Store fails', run: () => controls.setFailure('fail') },
            { label: 'Owner cancels purchases', run: () => controls.setFailure('cancel') },
            { label: 'Store works', run: () => controls.setFailure(null) },
        ],
    };
}
