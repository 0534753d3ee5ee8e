import clamp from 'lodash/clamp';

import { snapValue } from '../../../services/home/characteristicValues';
import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

/** The characteristics of each axis of a blind, and the key of the tile config that inverts it. */
export const AXES = {
    position: { currentName: 'currentPosition', targetName: 'targetPosition', invertKey: 'isPositionInverted' },
    tilt: { currentName: 'currentTilt', targetName: 'targetTilt', invertKey: 'isTiltInverted' },
};
const DIRECTIONS_BY_POSITION_STATE = { 0: -1, 1: 1 };
const CONDITIONS_BY_SLAT_STATE = { 1: 'jammed', 2: 'swinging' };

function convertToPercent(value, { range, isInverted }) {
    if (value === undefined) {
        return undefined;
    }
    const percent = clamp(Math.round(((value - range.min) / (range.max - range.min)) * 100), 0, 100);
    return isInverted ? 100 - percent : percent;
}

/** Returns the value of the device that is nearest to `percent` on `axis`. */
export function convertFromPercent(percent, { range, isInverted }) {
    const fraction = (isInverted ? 100 - percent : percent) / 100;
    return snapValue(range.min + fraction * (range.max - range.min), range);
}

/** Returns the nearest percentage in `direction` (1 or -1) that the device can hold, or null at the end of `axis`. */
export function findAdjacentPercent(axis, direction) {
    for (let percent = axis.percent + direction; percent >= 0 && percent <= 100; percent += direction) {
        const heldPercent = convertToPercent(convertFromPercent(percent, axis), axis);
        if ((heldPercent - axis.percent) * direction > 0) {
            return heldPercent;
        }
    }
    return null;
}

function readAxis({ device, values }, { currentName, targetName, invertKey }, config) {
    const target = device?.characteristics[targetName];
    const range = target ?? device?.characteristics[currentName];
    if (!range || range.min === range.max) {
        return null;
    }
    const axis = { range, isInverted: config[invertKey], isWritable: target?.isWritable === true };
    const currentPercent = convertToPercent(values[currentName], axis);
    const targetPercent = convertToPercent(values[targetName], axis);
    const reportsCurrentValue = currentName in device.characteristics;
    return { ...axis, currentPercent: reportsCurrentValue ? currentPercent : targetPercent, targetPercent };
}

/** Some devices never reset positionState and others keep a stale target, so neither alone means movement. */
function getMovement(position, positionState, isRequested) {
    const reportedDirection = DIRECTIONS_BY_POSITION_STATE[positionState];
    if (!position || (!reportedDirection && !isRequested)) {
        return undefined;
    }
    const { currentPercent, targetPercent, isInverted } = position;
    const isDistanceKnown = currentPercent !== undefined && targetPercent !== undefined;
    const direction = isDistanceKnown
        ? targetPercent - currentPercent
        : (reportedDirection ?? 0) * (isInverted ? -1 : 1);
    if (direction === 0) {
        return undefined;
    }
    return direction > 0 ? 'opening' : 'closing';
}

function selectPercent(axis, showsTarget) {
    return (
        axis && { ...axis, percent: showsTarget ? (axis.targetPercent ?? axis.currentPercent) : axis.currentPercent }
    );
}

/**
 * Returns `{position, tilt, condition, isBlocked}`. An axis is null where the device lacks it. Its `percent` is the
 * target while the blind moves or `requestedAxes` marks it as just set in the app, and otherwise the current value.
 */
export function readBlind(snapshot, config, requestedAxes = {}) {
    const { obstructionDetected, positionState, slatState } = snapshot.values;
    const slatCondition = CONDITIONS_BY_SLAT_STATE[slatState];
    const isJammed = slatCondition === 'jammed';
    const position = readAxis(snapshot, AXES.position, config);
    const movement = getMovement(position, positionState, requestedAxes.position);
    return {
        position: selectPercent(position, !obstructionDetected && (movement || requestedAxes.position)),
        tilt: selectPercent(readAxis(snapshot, AXES.tilt, config), !isJammed && requestedAxes.tilt),
        condition: obstructionDetected ? 'obstructed' : (slatCondition ?? movement),
        isBlocked: obstructionDetected === true || isJammed,
    };
}

export function formatAxis({ percent, spread = [percent] }) {
    return spread.map((value) => formatPercent(value)).join('–');
}

/** Returns the main value of a blind: "Open", "Closed" or a percentage, which is the tilt for slats alone. */
export function formatBlindValue({ position, tilt }) {
    const { percent, spread } = position ?? tilt ?? {};
    if (percent === undefined) {
        return getText('status.unknown');
    }
    if (position && !spread && (percent === 0 || percent === 100)) {
        return getText(percent === 0 ? 'blinds.states.closed' : 'blinds.states.open');
    }
    return formatAxis(position ?? tilt);
}

export function describeCondition({ condition, unresponsiveCount }) {
    if (condition) {
        return getText(`blinds.states.${condition}`);
    }
    return unresponsiveCount > 0 ? getText('lights.notResponding', { count: unresponsiveCount }) : undefined;
}

export function describeTilt({ tilt }) {
    return tilt?.percent === undefined ? undefined : getText('blinds.states.tilt', { percent: formatAxis(tilt) });
}

function describePosition(blind) {
    const { percent } = blind.position;
    const valueText = formatBlindValue(blind);
    return percent > 0 && percent < 100 ? getText('blinds.states.partlyOpen', { percent: valueText }) : valueText;
}

export function describeBlind(blind) {
    const parts = [describeCondition(blind), blind.position && describePosition(blind), describeTilt(blind)];
    return parts.filter(Boolean).join(', ') || getText('status.unknown');
}
