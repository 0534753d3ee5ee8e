import { formatNumber } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

export function formatDuration(secondCount) {
    const formatUnit = (unit, value) => getText(`timelapse.units.${unit}`, { value: formatNumber(value, 0, 1) });
    if (secondCount >= 3600) {
        return formatUnit('hours', secondCount / 3600);
    }
    return secondCount > 90 ? formatUnit('minutes', secondCount / 60) : formatUnit('seconds', secondCount);
}

export function formatByteCount(byteCount) {
    return byteCount >= 1e9
        ? getText('timelapse.units.gigabytes', { value: formatNumber(byteCount / 1e9, 0, 1) })
        : getText('timelapse.units.megabytes', { value: formatNumber(Math.ceil(byteCount / 1e6)) });
}
