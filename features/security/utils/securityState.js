import sortBy from 'lodash/sortBy';

import { getUnavailableTextKey } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { DOOR_STATES } from '../../access/utils/accessStates';
import { findSensorProblem } from '../../sensors/utils/sensorReading';

const DOOR_ICONS = { open: 'door-open', closed: 'door-closed' };
const WINDOW_ICONS = { open: 'window-open-variant', closed: 'window-closed-variant' };
const GATE_ICONS = { open: 'garage-open-variant', closed: 'garage-variant' };

const MEMBER_TYPES = {
    contactSensor: { characteristic: 'contactState', closedValue: 0, icons: DOOR_ICONS },
    door: { characteristic: 'currentPosition', closedValue: 0, icons: DOOR_ICONS },
    window: { characteristic: 'currentPosition', closedValue: 0, icons: WINDOW_ICONS },
    garageDoor: { characteristic: 'currentDoorState', closedValue: DOOR_STATES.closed, icons: GATE_ICONS },
};

/** In order of precedence. */
const STATE_NAMES = ['open', 'unknown', 'closed'];
const APPEARANCES = {
    open: { icon: 'door-open', toneName: 'orange' },
    unknown: { icon: 'shield-alert-outline', toneName: null },
    closed: { icon: 'shield-check', toneName: 'green' },
    empty: { icon: 'shield-outline', toneName: null },
};

export function canBeMember(device) {
    return device.type in MEMBER_TYPES;
}

export function getMemberIcon(device) {
    return MEMBER_TYPES[device.type].icons.closed;
}

/** Returns `{name, text, icon, toneName}` for one member. `name` is 'open', 'closed' or 'unknown'. */
export function getMemberState(snapshot) {
    const { characteristic, closedValue, icons } = MEMBER_TYPES[snapshot.device?.type] ?? {};
    const value = snapshot.values[characteristic];
    const unavailableTextKey = getUnavailableTextKey(snapshot);
    const isOpen = value !== undefined && value !== closedValue;
    // A sensor that reports a fault keeps its last value, which cannot prove that it is closed.
    const problem = isOpen ? null : findSensorProblem(value, snapshot.values);
    if (unavailableTextKey || problem) {
        const text = unavailableTextKey ? getText(unavailableTextKey) : problem.text;
        return { name: 'unknown', text, icon: 'help', toneName: null };
    }
    const name = isOpen ? 'open' : 'closed';
    return { ...APPEARANCES[name], name, text: getText(`security.memberStates.${name}`), icon: icons[name] };
}

/** Returns `{snapshot, state}` for each member: the open ones, then the unknown ones, then the closed ones. */
export function listMembers(snapshots) {
    const members = snapshots.map((snapshot) => ({ snapshot, state: getMemberState(snapshot) }));
    return sortBy(members, ({ state }) => STATE_NAMES.indexOf(state.name));
}

/** Returns `{name, text, detail, icon, toneName}` for the item whose members are `snapshots`. */
export function getSecurityState(snapshots) {
    const members = listMembers(snapshots);
    const name = members[0]?.state.name ?? 'empty';
    const count = members.filter(({ state }) => state.name === name).length;
    const isOneOfSeveralOpen = name === 'open' && count === 1 && members.length > 1;
    const detail = isOneOfSeveralOpen
        ? members[0].snapshot.device.name
        : getText(`security.details.${name}`, { count });
    return { name, text: getText(`security.states.${name}`), detail, ...APPEARANCES[name] };
}
