import { create } from 'zustand';

import { getSnapshot, sendCommand, writeValues } from '../../stores/deviceStore';
import { listBlindMemberIds } from './utils/blindGroups';
import { AXES, convertFromPercent, readBlind } from './utils/blindState';

/** How long a requested target is shown although the blind has not reported that it moves. */
const REQUEST_DURATION_MS = 10_000;

/** Maps the key of each axis that was just set in the app to the timer that removes it. */
export const useBlindRequestStore = create(() => ({}));

export function getRequestKey(id, axisName) {
    return `${id}/${axisName}`;
}

function clearRequest(key) {
    clearTimeout(useBlindRequestStore.getState()[key]);
    useBlindRequestStore.setState({ [key]: undefined });
}

function listBlindSnapshots(id) {
    const memberIds = listBlindMemberIds(getSnapshot(id).device);
    return (memberIds.length > 0 ? memberIds : [id]).map(getSnapshot);
}

/** Sends the axis `axisName` ('position' or 'tilt') of the blind or group `id` to `percent`. */
export function moveBlind(id, config, axisName, percent) {
    for (const snapshot of listBlindSnapshots(id)) {
        const axis = readBlind(snapshot, config)[axisName];
        if (axis?.isWritable) {
            writeValues(snapshot.id, { [AXES[axisName].targetName]: convertFromPercent(percent, axis) });
        }
    }
    const key = getRequestKey(id, axisName);
    clearTimeout(useBlindRequestStore.getState()[key]);
    useBlindRequestStore.setState({ [key]: setTimeout(() => clearRequest(key), REQUEST_DURATION_MS) });
}

/** A blind that has no stop command is sent to the position that it last reported. */
function stopMotor({ id, device, values }) {
    return device.characteristics.holdPosition?.isWritable
        ? sendCommand(id, 'holdPosition', true)
        : writeValues(id, { targetPosition: values.currentPosition });
}

/** Stops the blind or group `id`. */
export function stopBlind(id) {
    clearRequest(getRequestKey(id, 'position'));
    const coverings = listBlindSnapshots(id).filter(({ device }) => device?.type === 'windowCovering');
    return Promise.all(coverings.map(stopMotor));
}
