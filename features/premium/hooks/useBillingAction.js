import { useState } from 'react';

import { PURCHASE_CANCELLED } from '../../../services/Billing';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../stores/toastStore';
import { playSuccessHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { hasPremium } from '../entitlementStore';
import { applyEntitlement } from '../startEntitlementSync';

/** Resolves to the key of the message that says why `action` did not grant Premium, or to null if it did. */
async function requestEntitlement(billing, action) {
    if (!billing) {
        return 'unavailable';
    }
    try {
        applyEntitlement(await billing[action]());
    } catch (error) {
        return error.code === PURCHASE_CANCELLED ? 'cancelled' : `${action}Failed`;
    }
    return hasPremium() ? null : `${action}NotGranted`;
}

/** Returns `runAction('purchase' | 'restore')`, the action in progress, and Notice props for the last failure. */
export default function useBillingAction(onGranted) {
    const { billing } = useServices();
    const [pendingAction, setPendingAction] = useState(null);
    const [problem, setProblem] = useState(null);

    async function runAction(action) {
        setProblem(null);
        setPendingAction(action);
        const nextProblem = await requestEntitlement(billing, action);
        setPendingAction(null);
        setProblem(nextProblem);
        if (!nextProblem) {
            playSuccessHaptic();
            showToast(getText('premium.granted'));
            onGranted?.();
        }
    }

    const notice = problem && {
        severity: problem === 'cancelled' ? 'info' : 'error',
        message: getText(`premium.problems.${problem}`),
    };
    return { runAction, pendingAction, notice };
}
