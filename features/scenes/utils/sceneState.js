import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { snapValue } from '../../../services/home/characteristicValues';
import { isResponding } from '../../../utils/deviceStatus';
import { getConfirmingCharacteristic } from '../../access/utils/accessStates';

/** Devices round what they are sent, for example to 8 bits or to whole degrees Fahrenheit. */
const TOLERANCES = {
    brightness: 2,
    hue: 5,
    saturation: 3,
    colorTemperature: 8,
    targetPosition: 2,
    targetTilt: 3,
    targetTemperature: 0.3,
    heatingThreshold: 0.3,
    coolingThreshold: 0.3,
};
const OFF_VALUES = { on: false, active: false, targetHeatingCoolingState: 0 };
const HUE_PERIOD = 360;

/** Returns what `scene` sets, as `{[deviceId]: {[characteristic]: value}}`. */
export function getSceneTargets(scene) {
    const validActions = scene?.actions.filter((action) => action.value !== undefined);
    return mapValues(groupBy(validActions, 'deviceId'), (actions) =>
        Object.fromEntries(actions.map(({ characteristic, value }) => [characteristic, value])),
    );
}

/** Drops the target values that have no visible effect, which a device is free not to store. */
function selectEffectiveValues(targetValues) {
    const offValues = pickBy(targetValues, (value, name) => value === OFF_VALUES[name]);
    if (Object.keys(offValues).length > 0) {
        return offValues;
    }
    if (targetValues.saturation === 0) {
        return omit(targetValues, 'hue');
    }
    return 'hue' in targetValues ? omit(targetValues, 'colorTemperature') : targetValues;
}

function matchesValue({ device, values }, name, targetValue) {
    const confirmingName = getConfirmingCharacteristic(name);
    const value = values[confirmingName in device.characteristics ? confirmingName : name];
    if (!(name in TOLERANCES)) {
        return value === targetValue;
    }
    const difference = Math.abs(value - snapValue(targetValue, device.characteristics[name]));
    return (name === 'hue' ? Math.min(difference, HUE_PERIOD - difference) : difference) <= TOLERANCES[name];
}

/** Whether the device of `snapshot` is at `targetValues`. Returns null if none of them can be read back. */
function matchesTarget(snapshot, targetValues) {
    if (!snapshot.device || !isResponding(snapshot)) {
        return false;
    }
    const readableEntries = Object.entries(selectEffectiveValues(targetValues)).filter(
        ([name]) => snapshot.device.characteristics[name]?.isReadable,
    );
    return readableEntries.length === 0 ? null : readableEntries.every((entry) => matchesValue(snapshot, ...entry));
}

/** Whether the home matches `scene`. `snapshots` are those of the devices that it sets. */
export function isSceneActive(scene, snapshots) {
    const matches = Object.entries(getSceneTargets(scene)).map(([deviceId, targetValues]) => {
        const snapshot = snapshots.find(({ id }) => id === deviceId);
        return snapshot !== undefined && matchesTarget(snapshot, targetValues);
    });
    return matches.includes(true) && !matches.includes(false);
}
