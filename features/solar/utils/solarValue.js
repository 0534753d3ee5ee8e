import clamp from 'lodash/clamp';

import { formatNumber, formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

export const SOLAR_UNITS = ['W', 'kW', '%'];
export const SOLAR_ROLES = {
    production: { icon: 'solar-power-variant', toneName: 'amber' },
    consumption: { icon: 'home-lightning-bolt', toneName: 'blue' },
    grid: { icon: 'transmission-tower-export', toneName: 'orange' },
    feedin: { icon: 'transmission-tower-import', toneName: 'teal' },
    battery: { icon: 'home-battery', toneName: 'green' },
};

/** HAP cannot report less than 0.0001 lux, so that value, with the error of a 32-bit float, means zero. */
const MAX_ZERO_LUX = 0.00011;

/** Converts a sensor's `lux` to the `unit` of a solar tile. */
function convertLux(lux, { unit, scale }) {
    const value = lux <= MAX_ZERO_LUX ? 0 : lux * scale;
    if (unit === '%') {
        return clamp(value, 0, 100);
    }
    return unit === 'kW' ? value / 1000 : value;
}

function formatSolarValue(value, unit) {
    if (unit === '%') {
        return formatPercent(value);
    }
    return unit === 'kW'
        ? getText('solar.kilowatts', { value: formatNumber(value, 0, value < 10 ? 2 : 1) })
        : getText('solar.watts', { value: formatNumber(value) });
}

export function describeSolar({ lightLevel }, config) {
    return lightLevel === undefined
        ? getText('status.unknown')
        : formatSolarValue(convertLux(lightLevel, config), config.unit);
}

/** Returns the description of a solar tile's value that HistoryChart and HistoryPanel take. */
export function getSolarQuantity(config) {
    return {
        characteristicName: 'lightLevel',
        label: getText(`solar.roles.${config.role}`),
        toneName: SOLAR_ROLES[config.role].toneName,
        axisMax: config.unit === '%' ? 100 : undefined,
        convertValue: (lux) => convertLux(lux, config),
        formatValue: (value) => formatSolarValue(value, config.unit),
    };
}

export function getSolarAppearance({ lightLevel = 0 }, config, theme) {
    const { icon, toneName } = SOLAR_ROLES[config.role];
    return { icon, color: theme.tones[toneName], isActive: convertLux(lightLevel, config) > 0 };
}
