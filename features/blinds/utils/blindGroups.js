import mean from 'lodash/mean';

import { listGroupMemberIds } from '../../../utils/deviceGroups';
import { isResponding } from '../../../utils/deviceStatus';
import { readBlind } from './blindState';

export const BLIND_TYPES = ['windowCovering', 'slats'];

/** Blinds that were sent to one position can each stop a little beside it. */
const PERCENT_TOLERANCE = 2;

/** Returns the ids of the blinds in a group, or an empty array for any other `device`. */
export function listBlindMemberIds(device) {
    return listGroupMemberIds(device, BLIND_TYPES);
}

function combineAxes(blinds, axisName) {
    const axes = blinds.map((blind) => blind[axisName]).filter(Boolean);
    if (axes.length === 0) {
        return null;
    }
    const percents = axes.map((axis) => axis.percent);
    const spread = [Math.min(...percents), Math.max(...percents)];
    const steps = axes.map(({ range }) => Math.ceil((100 * range.step) / (range.max - range.min)));
    return {
        range: { min: 0, max: 100, step: Math.max(...steps) },
        isWritable: axes.some((axis) => axis.isWritable),
        percent: percents.includes(undefined) ? undefined : Math.round(mean(percents)),
        spread: spread[1] - spread[0] > PERCENT_TOLERANCE ? spread : undefined,
    };
}

/**
 * Reads the `snapshots` of one blind or of a group's members, with the arguments and result of readBlind. A group also
 * has `unresponsiveCount`, and on each axis the mean `percent` and, where members differ, their `spread` [min, max].
 */
export function readBlinds(snapshots, config, requestedAxes) {
    const responding = snapshots.filter(isResponding);
    if (snapshots.length === 1 || responding.length === 0) {
        return readBlind(snapshots[0], config, requestedAxes);
    }
    const blinds = responding.map((snapshot) => readBlind(snapshot, config, requestedAxes));
    const blockedBlind = blinds.find((blind) => blind.isBlocked);
    return {
        position: combineAxes(blinds, 'position'),
        tilt: combineAxes(blinds, 'tilt'),
        condition: (blockedBlind ?? blinds.find((blind) => blind.condition))?.condition,
        isBlocked: blockedBlind !== undefined,
        unresponsiveCount: snapshots.length - responding.length,
    };
}
