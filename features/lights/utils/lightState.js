import mean from 'lodash/mean';
import { listGroupMemberIds } from '../../../utils/deviceGroups';

import { isResponding } from '../../../utils/deviceStatus';
import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

export const LIGHT_TYPES = ['lightbulb', 'switch', 'outlet'];
/** Lamps that were set to one brightness can each round it differently. */
const BRIGHTNESS_TOLERANCE = 2;

/** Returns the ids of the lamps, switches and outlets in a group, or an empty array for any other `device`. */
export function listMemberIds(device) {
    return listGroupMemberIds(device, LIGHT_TYPES);
}

export function canWrite({ device }, characteristicName) {
    return device?.characteristics[characteristicName]?.isWritable === true;
}

/** Returns whether a light has more to set than on and off. */
export function hasAdjustments(snapshots) {
    return (
        snapshots.length > 1 || ['brightness', 'hue', 'colorTemperature'].some((name) => canWrite(snapshots[0], name))
    );
}

/** Combines the `snapshots` of one light or of a group's members. `brightness` is the mean of the lamps that are on. */
export function summarizeLights(snapshots) {
    const responding = snapshots.filter(isResponding);
    const switchedOn = responding.filter(({ values }) => values.on);
    const levels = switchedOn.map(({ values }) => values.brightness).filter((level) => level !== undefined);
    const isOff = responding.length > 0 && responding.every(({ values }) => values.on === false);
    return {
        isOn: switchedOn.length > 0,
        isOff,
        brightness: levels.length > 0 ? Math.round(mean(levels)) : undefined,
        hasMixedBrightness: Math.max(...levels) - Math.min(...levels) > BRIGHTNESS_TOLERANCE,
        onCount: switchedOn.length,
        respondingCount: responding.length,
        totalCount: snapshots.length,
    };
}

/** Returns the position of a light's slider, from 0 to 100. */
export function getLightLevel({ isOn, brightness }) {
    return isOn ? (brightness ?? 100) : 0;
}

export function formatLightValue({ isOn, isOff, brightness }) {
    if (!isOn) {
        return getText(isOff ? 'common.off' : 'status.unknown');
    }
    return brightness === undefined ? getText('common.on') : formatPercent(brightness);
}

/** Returns how the members of a group differ or fail, or undefined when they agree. */
export function describeMembers({ hasMixedBrightness, onCount, respondingCount, totalCount }) {
    if (totalCount > 1 && respondingCount < totalCount) {
        return getText('lights.notResponding', { count: totalCount - respondingCount });
    }
    if (onCount > 0 && onCount < totalCount) {
        return getText('lights.someOn', { onCount, total: totalCount });
    }
    return hasMixedBrightness ? getText('lights.mixedBrightness') : undefined;
}

export function describeLights(summary) {
    const valueText = formatLightValue(summary);
    const stateText =
        summary.brightness === undefined ? valueText : getText('lights.onAtBrightness', { brightness: valueText });
    return [stateText, describeMembers(summary)].filter(Boolean).join(', ');
}
