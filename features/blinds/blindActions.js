import { create } from 'zustand';

import { getSnapshot, sendCommand, writeValues } from '../../stores/deviceStore';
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

/** Sends the axis `axisName` ('position' or 'tilt') of the blind `id` to `percent`. */
export function moveBlind(id, config, axisName, percent) {
    const axis = readBlind(getSnapshot(id), config)[axisName];
    if (!axis) {
        return;
    }
    const key = getRequestKey(id, axisName);
    writeValues(id, { [AXES[axisName].targetName]: convertFromPercent(percent, axis) });
    clearTimeout(useBlindRequestStore.getState()[key]);
    useBlindRequestStore.setState({ [key]: setTimeout(() => clearRequest(key), REQUEST_DURATION_MS) });
}

/** Stops the blind. One that has no stop command is sent to the position that it last reported. */
export function stopBlind(id) {
    const { device, values } = getSnapshot(id);
    clearRequest(getRequestKey(id, 'position'));
    return device?.characteristics.holdPosition?.isWritable
        ? sendCommand(id, 'holdPosition', true)
        : writeValues(id, { targetPosition: values.currentPosition });
}
