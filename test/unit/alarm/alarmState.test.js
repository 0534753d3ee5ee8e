import { describeHomeDump } from '../../../dev/commands/describeHomeDump';
import definition from '../../../features/alarm/definition';
import { listAlarmModes } from '../../../features/alarm/utils/alarmState';
import { defineAccessory, defineReadOnly, defineService, defineWritable, loadDump } from '../../support/hapDumps';
import { buildSnapshot } from '../../support/homeFixtures';

const defineAlarm = (targetFields) =>
    defineService('7E', [defineReadOnly('66', 3), defineWritable('67', 3, targetFields)]);

test.each([
    [0, 0, 'Home'],
    [1, 1, 'Away'],
    [2, 2, 'Night'],
    [3, 3, 'Off'],
    [3, 1, 'Arming'],
    [0, 2, 'Arming'],
    [1, 3, 'Disarming'],
    [4, 1, 'Triggered'],
    [4, 3, 'Triggered'],
    [1, undefined, 'Away'],
    [undefined, 1, 'Unknown'],
])('an alarm with current %s and target %s reads %s', (currentAlarmState, targetAlarmState, expected) => {
    const snapshot = buildSnapshot('securitySystem', { currentAlarmState, targetAlarmState });
    expect(definition.describeState([snapshot])).toBe(expected);
});

test.each([
    [{}, ['home', 'away', 'night', 'off']],
    [{ 'valid-values': [1, 3] }, ['away', 'off']],
    [{ 'valid-values-range': [1, 3] }, ['away', 'night', 'off']],
    [{ minValue: 0, maxValue: 4 }, ['home', 'away', 'night', 'off']],
    [{ perms: ['pr'] }, []],
])('an alarm whose target declares %j offers %j', async (targetFields, expected) => {
    const { devices } = await loadDump([defineAccessory('Hub', [defineAlarm(targetFields)])]);
    expect(listAlarmModes(devices[0]).map(({ name }) => name)).toEqual(expected);
});

test('a hub with an alarm and a lamp gives a tile for each', async () => {
    const lamp = defineService('43', [defineWritable('25', false)]);
    const rows = await describeHomeDump([defineAccessory('Hub', [defineAlarm(), lamp])]);
    expect(rows.map(({ kind }) => kind)).toEqual(['alarm', 'light']);
});
