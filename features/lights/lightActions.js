import { snapValue } from '../../services/home/characteristicValues';
import { getSnapshot, writeValues } from '../../stores/deviceStore';
import { isResponding } from '../../utils/deviceStatus';
import { recordColorSelection, recordWhiteSelection } from './utils/lampColor';
import { canWrite, listMemberIds, summarizeLights } from './utils/lightState';

/** Returns the current snapshots of the light `id`, or of its members if it is a group, that can be written to. */
export function listRespondingLights(id) {
    const snapshot = getSnapshot(id);
    const memberIds = listMemberIds(snapshot.device);
    return (memberIds.length > 0 ? memberIds.map(getSnapshot) : [snapshot]).filter(isResponding);
}

function listLightsWith(id, characteristicName) {
    return listRespondingLights(id).filter((snapshot) => canWrite(snapshot, characteristicName));
}

/** A lamp that is switched on at a brightness of 0 would stay dark, so it also gets full brightness. */
function switchOnWith({ id, values: { on, brightness } }, values = {}) {
    const powerValues = { ...(!on && { on: true }), ...(brightness === 0 && { brightness: 100 }) };
    writeValues(id, { ...powerValues, ...values });
}

/** Switches the light off if it, or any member, is on, and otherwise switches it on. */
export function toggleLight(id) {
    const snapshots = listRespondingLights(id);
    const { isOn } = summarizeLights(snapshots);
    snapshots.forEach((snapshot) => (isOn ? writeValues(snapshot.id, { on: false }) : switchOnWith(snapshot)));
}

/** Sets each dimmable lamp of `id` to `percent`. A brightness of 0 switches it off. */
export function setBrightness(id, percent) {
    for (const snapshot of listLightsWith(id, 'brightness')) {
        const brightness = snapValue(percent, snapshot.device.characteristics.brightness);
        if (percent > 0 && brightness > 0) {
            switchOnWith(snapshot, { brightness });
        } else {
            // Writing a minimum above 0 would switch the lamp on again.
            writeValues(snapshot.id, { ...(brightness === 0 && { brightness }), on: false });
        }
    }
}

export function setColor(id, hue, saturation) {
    for (const snapshot of listLightsWith(id, 'hue')) {
        recordColorSelection(snapshot);
        switchOnWith(snapshot, { hue, saturation });
    }
}

export function setWhiteTemperature(id, mireds) {
    for (const snapshot of listLightsWith(id, 'colorTemperature')) {
        recordWhiteSelection(snapshot);
        switchOnWith(snapshot, { colorTemperature: mireds });
    }
}
