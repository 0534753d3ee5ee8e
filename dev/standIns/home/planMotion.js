const STEP_INTERVAL_MS = 250;
const POSITION_STEP = 10;
const LOCK_DURATION_MS = 700;
const ALARM_DURATION_MS = 1000;
const DOOR_DURATION_MS = 2500;

const POSITION_STATES = { closing: 0, opening: 1, stopped: 2 };
const DOOR_STATES = { open: 0, opening: 2, closing: 3 };

function planTravel(target, { currentPosition }) {
    const start = currentPosition ?? 0;
    const stepCount = Math.ceil(Math.abs(target - start) / POSITION_STEP);
    const steps = Array.from({ length: stepCount }, (_, index) => ({
        delayMs: STEP_INTERVAL_MS,
        values: { currentPosition: Math.round(start + ((target - start) * (index + 1)) / stepCount) },
    }));
    const positionState = target > start ? POSITION_STATES.opening : POSITION_STATES.closing;
    const stop = { delayMs: 0, values: { positionState: POSITION_STATES.stopped } };
    return stepCount === 0 ? [stop] : [{ delayMs: 0, values: { positionState } }, ...steps, stop];
}

function planDoor(target, { currentDoorState }) {
    if (target === currentDoorState) {
        return [];
    }
    const movingState = target === DOOR_STATES.open ? DOOR_STATES.opening : DOOR_STATES.closing;
    return [
        { delayMs: 0, values: { currentDoorState: movingState } },
        { delayMs: DOOR_DURATION_MS, values: { currentDoorState: target } },
    ];
}

/** Returns 0 for idle, 1 for heating or 2 for cooling. */
function getClimateDemand(temperature, heatBelow, coolAbove) {
    if (temperature < heatBelow) {
        return 1;
    }
    return temperature > coolAbove ? 2 : 0;
}

function planThermostat(_, values) {
    const { targetTemperature: target, heatingThreshold = target, coolingThreshold = target } = values;
    const limitsByMode = [[], [target], [undefined, target], [heatingThreshold, coolingThreshold]];
    const limits = limitsByMode[values.targetHeatingCoolingState] ?? [];
    const currentHeatingCoolingState = getClimateDemand(values.currentTemperature, ...limits);
    return [{ delayMs: STEP_INTERVAL_MS, values: { currentHeatingCoolingState } }];
}

function planHeaterCooler(_, values) {
    const { heatingThreshold, coolingThreshold } = values;
    const limitsByMode = [[heatingThreshold, coolingThreshold], [heatingThreshold], [undefined, coolingThreshold]];
    const demand = getClimateDemand(values.currentTemperature, ...(limitsByMode[values.targetHeaterCoolerState] ?? []));
    return [
        { delayMs: STEP_INTERVAL_MS, values: { currentHeaterCoolerState: values.active === false ? 0 : demand + 1 } },
    ];
}

const PLANNERS = {
    targetPosition: planTravel,
    holdPosition: (_, { currentPosition }) => [
        { delayMs: 0, values: { targetPosition: currentPosition, positionState: POSITION_STATES.stopped } },
    ],
    targetTilt: (currentTilt) => [{ delayMs: STEP_INTERVAL_MS, values: { currentTilt } }],
    targetDoorState: planDoor,
    targetLockState: (currentLockState) => [{ delayMs: LOCK_DURATION_MS, values: { currentLockState } }],
    targetAlarmState: (currentAlarmState) => [{ delayMs: ALARM_DURATION_MS, values: { currentAlarmState } }],
};
const CLIMATE_PLANNERS = { thermostat: planThermostat, heaterCooler: planHeaterCooler };

/**
 * Returns what a device does after a write to its characteristic `name`, as steps `{delayMs, values}`.
 * `values` are the device's values after that write. Each delay counts from the previous step.
 */
export function planMotion(deviceType, name, values) {
    const planSteps = CLIMATE_PLANNERS[deviceType] ?? PLANNERS[name];
    return planSteps?.(values[name], values) ?? [];
}
