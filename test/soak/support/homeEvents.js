import fc from 'fast-check';

const createRange = (min, max) => fc.integer({ min, max });
const temperature = createRange(32, 56).map((halfDegrees) => halfDegrees / 2);
const lampValues = fc.record({ on: fc.boolean(), brightness: createRange(1, 100) });

/** Values in which the current and the target characteristic `name` agree, as they do on a device at rest. */
const createRestingValues = (name, max) =>
    createRange(0, max).map((value) => ({ [`current${name}`]: value, [`target${name}`]: value }));

const VALUES_BY_DEVICE_IDS = [
    [['living-floor-lamp', 'living-ceiling', 'kitchen-pendant'], lampValues],
    [['hall-light', 'porch-light'], fc.record({ on: fc.boolean() })],
    [['living-thermostat'], fc.record({ currentTemperature: temperature, targetTemperature: temperature })],
    [['garden-thermometer', 'bedroom-air-conditioner'], fc.record({ currentTemperature: temperature })],
    [['living-blind', 'bedroom-shade'], createRestingValues('Position', 100)],
    [['front-door-lock', 'back-door-lock'], createRestingValues('LockState', 1)],
    [['garage-door', 'driveway-gate'], createRestingValues('DoorState', 1)],
    [['house-alarm'], createRestingValues('AlarmState', 3)],
    [['kitchen-window', 'bedroom-window', 'patio-door-contact'], fc.record({ contactState: createRange(0, 1) })],
    [['porch-motion', 'hall-motion'], fc.record({ motionDetected: fc.boolean() })],
    [['bathroom-humidity'], fc.record({ humidity: createRange(30, 90) })],
    [['living-air'], fc.record({ airQuality: createRange(1, 5), carbonDioxideLevel: createRange(400, 1800) })],
    [['solar-production', 'solar-consumption', 'garden-light-level'], fc.record({ lightLevel: createRange(1, 9000) })],
    [['solar-battery'], fc.record({ lightLevel: createRange(1, 100) })],
];

/** A change `{deviceId, values}` at one device of the demo home. */
export const homeEventArbitrary = fc.oneof(
    ...VALUES_BY_DEVICE_IDS.map(([ids, values]) => fc.record({ deviceId: fc.constantFrom(...ids), values })),
);

/** Applies `events` one task apart, so that each renders. With `isSilent`, the app gets no notification of them. */
export function emitHomeEvents(page, events, { isSilent = false } = {}) {
    return page.evaluate(
        async (batch) => {
            for (const { deviceId, values } of batch.events) {
                for (const [name, value] of Object.entries(values)) {
                    window.standIns.home.setValue(deviceId, name, value, { isSilent: batch.isSilent });
                }
                await window.scheduler.postTask(() => {});
            }
        },
        { events, isSilent },
    );
}
