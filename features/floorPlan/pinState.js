import { findTileConfig } from '../../stores/findTileConfig';
import { getUnavailableTextKey, isResponding } from '../../utils/deviceStatus';
import { getText } from '../../utils/i18n';
import { formatDegrees } from '../../utils/temperature';
import { getSceneTargets } from '../scenes/utils/sceneState';
import { findPinKind } from './pinViews';

const TEMPERATURE_KINDS = ['thermostat', 'thermometer'];
const UNAVAILABLE_ICONS = { unreachable: 'access-point-off', notFound: 'link-variant-off' };

/** A group or a scene has no values of its own. Returns the ids of the devices that its state comes from. */
export function listStateSourceIds(device) {
    return device?.type === 'scene' ? Object.keys(getSceneTargets(device)) : (device?.memberIds ?? []);
}

/** Returns the wording of the tile that would show the device of `snapshot`. */
export function describePin({ snapshot, memberSnapshots = [], settings }) {
    const { device } = snapshot;
    const definition = findPinKind(device)?.definition;
    const unavailableTextKey = getUnavailableTextKey(snapshot);
    if (unavailableTextKey || !definition) {
        return getText(unavailableTextKey ?? 'status.unknown');
    }
    const snapshots =
        device.type === 'group'
            ? memberSnapshots.filter((member) => member.device && definition.acceptsDevice(member.device))
            : [snapshot, ...memberSnapshots];
    const options = { config: findTileConfig(definition, device), settings };
    return definition.describeState(snapshots.length > 0 ? snapshots : [snapshot], options);
}

function getPinAppearance({ snapshot, memberSnapshots, theme, settings }) {
    const pinKind = findPinKind(snapshot.device);
    if (!isResponding(snapshot) || !pinKind) {
        return { icon: UNAVAILABLE_ICONS[snapshot.status] ?? 'dots-horizontal', isActive: false };
    }
    if (snapshot.error) {
        return { icon: 'exclamation-thick', color: theme.tones.red, isActive: true };
    }
    const { currentTemperature } = snapshot.values;
    const hasReading = TEMPERATURE_KINDS.includes(pinKind.definition.kind) && currentTemperature !== undefined;
    return {
        ...pinKind.views.getPinAppearance(snapshot, theme, memberSnapshots),
        reading: hasReading ? formatDegrees(currentTemperature, settings.tempUnit) : undefined,
    };
}

/**
 * Returns `{stateText, icon, color, isActive, glowColor, reading}` for `{snapshot, memberSnapshots, theme, settings}`.
 * A `reading` is drawn instead of the icon. A kind's getPinAppearance may supply its own `stateText`.
 */
export function getPinState(pin) {
    return { stateText: describePin(pin), ...getPinAppearance(pin) };
}
