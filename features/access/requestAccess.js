import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { create } from 'zustand';

import { getSnapshot } from '../../stores/deviceStore';
import { requirePin } from '../pin/requirePin';
import { getAccessPurpose } from './utils/accessPurpose';

const REPEAT_INTERVAL_MS = 1000;

/** The unfinished request `{actions, isSending}` of each device or scene, by its current id. */
export const useAccessRequestStore = create(() => ({}));

function removeRequest(id, actions) {
    const requests = useAccessRequestStore.getState();
    if (requests[id]?.actions === actions) {
        useAccessRequestStore.setState(omit(requests, [id]), true);
    }
}

async function authorizeActions(actions) {
    const purpose = actions.map((action) => getAccessPurpose(action, getSnapshot(action.deviceId))).find(Boolean);
    return !purpose || requirePin(purpose);
}

/**
 * The only route to an unlock, an open or a disarm. Asks for the PIN if any of `actions`
 * (`{deviceId, characteristic, value}`) gives access, then calls `sendRequest()` once and resolves to its result.
 *
 * A call for the device or scene `id` resolves to false while another is being sent. A call with the same `actions`
 * also does so for REPEAT_INTERVAL_MS after that, and until `waitForConfirmation()` has resolved.
 */
export async function requestAccess({ id, actions, sendRequest, waitForConfirmation }) {
    const previousRequest = useAccessRequestStore.getState()[id];
    if (previousRequest?.isSending || isEqual(previousRequest?.actions, actions)) {
        return false;
    }
    useAccessRequestStore.setState({ [id]: { actions, isSending: true } });
    const repeatGuards = [];
    try {
        if (!(await authorizeActions(actions))) {
            return false;
        }
        const isAccepted = await sendRequest();
        repeatGuards.push(new Promise((resolve) => setTimeout(resolve, REPEAT_INTERVAL_MS)));
        if (isAccepted) {
            repeatGuards.push(waitForConfirmation?.());
        }
        return isAccepted;
    } finally {
        useAccessRequestStore.setState({ [id]: { actions, isSending: false } });
        Promise.all(repeatGuards).then(() => removeRequest(id, actions));
    }
}
