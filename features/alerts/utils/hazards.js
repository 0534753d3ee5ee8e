import { ALARM_STATES } from '../../access/utils/accessStates';

/** What raises an alert, most urgent first. */
const HAZARDS = [
    { kind: 'smoke', characteristic: 'smokeDetected', trippedValue: true, icon: 'fire', toneName: 'red' },
    {
        kind: 'carbonMonoxide',
        characteristic: 'carbonMonoxideDetected',
        trippedValue: true,
        icon: 'molecule-co',
        toneName: 'red',
    },
    {
        kind: 'alarm',
        characteristic: 'currentAlarmState',
        trippedValue: ALARM_STATES.triggered,
        icon: 'alarm-light',
        toneName: 'red',
    },
    { kind: 'leak', characteristic: 'leakDetected', trippedValue: true, icon: 'water-alert', toneName: 'blue' },
];

export function listDeviceHazards(device) {
    return HAZARDS.filter((hazard) => hazard.characteristic in device.characteristics);
}

export function listMonitoredDevices(devices) {
    return devices.filter((device) => device.type !== 'group' && listDeviceHazards(device).length > 0);
}

/**
 * Returns the alerts of `snapshots`, each `{ id, hazard, deviceId, raisedAt, isDismissed }`, most urgent first.
 * An alert of `previousAlerts` is kept until its device reports a clear value: an unknown value does not end it.
 */
export function listAlerts(snapshots, previousAlerts, now) {
    const alertsById = new Map(previousAlerts.map((alert) => [alert.id, alert]));
    return HAZARDS.flatMap((hazard) =>
        snapshots.flatMap((snapshot) => {
            const id = `${hazard.kind}:${snapshot.id}`;
            const value = snapshot.values[hazard.characteristic];
            const isTripped = value === undefined ? alertsById.has(id) : value === hazard.trippedValue;
            if (!isTripped) {
                return [];
            }
            return alertsById.get(id) ?? { id, hazard, deviceId: snapshot.id, raisedAt: now, isDismissed: false };
        }),
    );
}
