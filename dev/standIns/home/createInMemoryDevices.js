import { coerceValue } from '../../../services/home/characteristicValues';
import { createHomeError, HOME_ERROR_CODES } from '../../../services/home/homeErrors';
import { planMotion } from './planMotion';

// Ranges are 32-bit floats, and the app rounds them.
const RANGE_TOLERANCE = 1e-4;

function acceptsValue({ isWritable, minValue, maxValue, validValues }, value) {
    const isInRange =
        value >= (minValue ?? -Infinity) - RANGE_TOLERANCE && value - RANGE_TOLERANCE <= (maxValue ?? Infinity);
    return isWritable && Number.isFinite(value) && isInRange && (!validValues?.length || validValues.includes(value));
}

/** The read, write, notification and scene functions of the in-memory home. */
export function createInMemoryDevices({ getModel, faults, emitEvent, onWrite }) {
    const notifyingIds = new Set();
    const motionTimers = new Map();
    let writes = [];
    let sceneRuns = [];
    let readCount = 0;

    /** Changes a value at the device. It raises an event only if the app has enabled its notification. */
    function setValue(deviceId, name, value, { isSilent = false } = {}) {
        const characteristic = getModel().getDevice(deviceId).rawCharacteristics[name];
        if (!characteristic) {
            throw new Error(`"${deviceId}" has no characteristic "${name}"`);
        }
        characteristic.value = value;
        if (!isSilent && notifyingIds.has(characteristic.id) && getModel().isReachable(deviceId)) {
            emitEvent('onValueChange', { characteristicId: characteristic.id, value });
        }
    }

    function applyStep(device, { values }) {
        for (const [name, value] of Object.entries(values)) {
            if (device.rawCharacteristics[name]) {
                setValue(device.id, name, value);
            }
        }
    }

    function runSteps(motorId, device, [step, ...remainingSteps]) {
        clearTimeout(motionTimers.get(motorId));
        motionTimers.delete(motorId);
        if (!step) {
            return;
        }
        const timer = setTimeout(() => {
            applyStep(device, step);
            runSteps(motorId, device, remainingSteps);
        }, step.delayMs);
        motionTimers.set(motorId, timer);
    }

    /** Stores a value that the app wrote. Like HomeKit, it raises no event for that characteristic. */
    function applyWrite(characteristicId, value, { isInstant = false } = {}) {
        const { device, name, characteristic } = getModel().locateCharacteristic(characteristicId);
        characteristic.value = value;
        const steps = planMotion(device.type, name, getModel().getValues(device.id));
        if (isInstant) {
            steps.forEach((step) => applyStep(device, step));
        } else {
            runSteps(name === 'targetTilt' ? characteristicId : device.id, device, steps);
        }
    }

    const functions = {
        async readValue(characteristicId) {
            const { device, characteristic } = getModel().locateCharacteristic(characteristicId);
            readCount += 1;
            await faults.awaitResponse(device.id);
            if (!characteristic.isReadable) {
                throw createHomeError(HOME_ERROR_CODES.refused, `"${characteristicId}" is write-only`);
            }
            return characteristic.value ?? null;
        },

        async writeValue(characteristicId, value) {
            const { device, name, characteristic } = getModel().locateCharacteristic(characteristicId);
            writes.push({ deviceId: device.id, characteristic: name, value: coerceValue(name, value) });
            await faults.awaitAcceptance(device.id);
            if (!acceptsValue(characteristic, value)) {
                throw createHomeError(HOME_ERROR_CODES.refused, `"${characteristicId}" does not accept ${value}`);
            }
            applyWrite(characteristicId, value);
            onWrite(characteristicId, value);
        },

        async setNotificationEnabled(characteristicId, isEnabled) {
            notifyingIds.delete(characteristicId);
            const { device } = getModel().locateCharacteristic(characteristicId);
            if (isEnabled && getModel().isReachable(device.id)) {
                notifyingIds.add(characteristicId);
            } else if (isEnabled) {
                throw createHomeError(HOME_ERROR_CODES.unreachable, `"${device.id}" is unreachable`);
            }
        },

        async executeScene(sceneId) {
            const { actions } = getModel().getScene(sceneId);
            sceneRuns.push(sceneId);
            await faults.awaitAcceptance(sceneId);
            const reachableActions = actions.filter(({ characteristicId }) => getModel().isReachable(characteristicId));
            for (const { characteristicId, value } of reachableActions) {
                applyWrite(characteristicId, value);
                onWrite(characteristicId, value);
            }
            if (reachableActions.length < actions.length) {
                throw createHomeError(HOME_ERROR_CODES.failed, `Some actions of "${sceneId}" failed`);
            }
        },
    };

    const controls = {
        setValue,
        setValues: (deviceId, values) => Object.entries(values).forEach((entry) => setValue(deviceId, ...entry)),
        getValue: (deviceId, name) => getModel().getValues(deviceId)[name],
        getValues: (deviceId) => getModel().getValues(deviceId),
        /** Returns every write that the app attempted, as `{deviceId, characteristic, value}`. */
        getWrites: () => [...writes],
        getSceneRuns: () => [...sceneRuns],
        getReadCount: () => readCount,
        /** Reports `value` without storing it, as a bridge does when it echoes an earlier write late. */
        emitEcho(deviceId, name, value) {
            const storedValue = getModel().getValues(deviceId)[name];
            setValue(deviceId, name, value);
            setValue(deviceId, name, storedValue, { isSilent: true });
        },
        clearWrites() {
            writes = [];
            sceneRuns = [];
        },
    };

    function resetDevices() {
        notifyingIds.clear();
        motionTimers.forEach((timer) => clearTimeout(timer));
        motionTimers.clear();
    }

    return { functions, controls, notifyingIds, applyWrite, resetDevices };
}
