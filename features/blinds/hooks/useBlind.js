import { useState } from 'react';

import useDeviceGroup from '../../../hooks/useDeviceGroup';
import { playMediumHaptic } from '../../../utils/haptics';
import { getRequestKey, moveBlind, stopBlind, useBlindRequestStore } from '../blindActions';
import { BLIND_TYPES, readBlinds } from '../utils/blindGroups';

function applyPreview(blind, { axisName, percent }) {
    return { ...blind, [axisName]: blind[axisName] && { ...blind[axisName], percent, spread: undefined } };
}

/**
 * Returns the `device`, `snapshots` and `blind` (see readBlinds) of the blind or group `id`, and functions to move it.
 * `previewAxis` only changes what is shown, so that a drag starts the motor once, with `moveAxis` at its end.
 */
export default function useBlind(id, config) {
    const { device, snapshots } = useDeviceGroup(id, BLIND_TYPES);
    const position = useBlindRequestStore((timers) => timers[getRequestKey(id, 'position')] !== undefined);
    const tilt = useBlindRequestStore((timers) => timers[getRequestKey(id, 'tilt')] !== undefined);
    const [preview, setPreview] = useState(null);
    const blind = readBlinds(snapshots, config, { position, tilt });

    return {
        device,
        snapshots,
        isUnreachable: snapshots.every(({ status }) => status === 'unreachable'),
        blind: preview ? applyPreview(blind, preview) : blind,
        previewAxis: (axisName, percent) => setPreview({ axisName, percent }),
        moveAxis(axisName, percent) {
            moveBlind(id, config, axisName, percent);
            setPreview(null);
            playMediumHaptic();
        },
        stopMovement() {
            stopBlind(id);
            playMediumHaptic();
        },
    };
}
