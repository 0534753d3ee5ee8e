import { useState } from 'react';

import useDevice from '../../../hooks/useDevice';
import { playMediumHaptic } from '../../../utils/haptics';
import { getRequestKey, moveBlind, stopBlind, useBlindRequestStore } from '../blindActions';
import { readBlind } from '../utils/blindState';

/**
 * Returns the live `snapshot` and `blind` (see readBlind), with the functions that control it.
 * `previewAxis` only changes what is shown, so that a drag starts the motor once, with `moveAxis` at its end.
 */
export default function useBlind(id, config) {
    const snapshot = useDevice(id);
    const position = useBlindRequestStore((timers) => timers[getRequestKey(id, 'position')] !== undefined);
    const tilt = useBlindRequestStore((timers) => timers[getRequestKey(id, 'tilt')] !== undefined);
    const [preview, setPreview] = useState(null);
    const blind = readBlind(snapshot, config, { position, tilt });

    return {
        snapshot,
        blind:
            preview && blind[preview.axisName]
                ? { ...blind, [preview.axisName]: { ...blind[preview.axisName], percent: preview.percent } }
                : blind,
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
