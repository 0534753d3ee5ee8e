import { useState } from 'react';

import useDevice from '../../../hooks/useDevice';
import useDevices from '../../../hooks/useDevices';
import { playMediumHaptic } from '../../../utils/haptics';
import { getRequestKey, moveBlind, stopBlind, useBlindRequestStore } from '../blindActions';
import { listBlindMemberIds, readBlinds } from '../utils/blindGroups';

function applyPreview(blind, { axisName, percent }) {
    return { ...blind, [axisName]: blind[axisName] && { ...blind[axisName], percent, spread: undefined } };
}

/**
 * Returns the `device`, `snapshots` and `blind` (see readBlinds) of the blind or group `id`, and functions to move it.
 * `previewAxis` only changes what is shown, so that a drag starts the motor once, with `moveAxis` at its end.
 */
export default function useBlind(id, config) {
    const snapshot = useDevice(id);
    const memberSnapshots = useDevices(listBlindMemberIds(snapshot.device));
    const snapshots = memberSnapshots.length > 0 ? memberSnapshots : [snapshot];
    const position = useBlindRequestStore((timers) => timers[getRequestKey(id, 'position')] !== undefined);
    const tilt = useBlindRequestStore((timers) => timers[getRequestKey(id, 'tilt')] !== undefined);
    const [preview, setPreview] = useState(null);
    const blind = readBlinds(snapshots, config, { position, tilt });

    return {
        device: snapshot.device,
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
