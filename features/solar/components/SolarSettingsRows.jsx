import { useState } from 'react';

import SegmentedControl from '../../../components/controls/SegmentedControl';
import TextField from '../../../components/controls/TextField';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { formatScale, MAX_SCALE, MIN_SCALE, parseScale } from '../utils/solarScale';
import { describeSolar, SOLAR_ROLES, SOLAR_UNITS } from '../utils/solarValue';

export default function SolarSettingsRows({ tile, onChange }) {
    const theme = useTheme();
    const { config } = tile;
    const { values } = useDevice(tile.accessoryIds[0]);
    const [initialScale] = useState(config.scale);
    const [scaleText, setScaleText] = useState(formatScale(config.scale));
    const scaleLimits = { min: formatScale(MIN_SCALE), max: formatScale(MAX_SCALE) };

    function changeConfig(patch) {
        onChange({ config: { ...config, ...patch } });
    }

    function changeScaleText(text) {
        setScaleText(text);
        changeConfig({ scale: parseScale(text) ?? initialScale });
    }

    return (
        <>
            <ListSection title={getText('solar.unit')} isPadded>
                <SegmentedControl
                    label={getText('solar.unit')}
                    options={SOLAR_UNITS.map((unit) => ({ value: unit, label: unit }))}
                    value={config.unit}
                    onChange={(unit) => changeConfig({ unit })}
                />
            </ListSection>
            <TextField
                label={getText('solar.scale')}
                value={scaleText}
                inputMode="decimal"
                maxLength={20}
                hint={getText('solar.scaleHint', { value: describeSolar(values, config) })}
                error={parseScale(scaleText) === null ? getText('solar.scaleError', scaleLimits) : undefined}
                onChangeText={changeScaleText}
            />
            <ListSection title={getText('solar.role')}>
                {Object.entries(SOLAR_ROLES).map(([role, { icon, toneName }]) => (
                    <ListRow
                        key={role}
                        title={getText(`solar.roles.${role}`)}
                        icon={icon}
                        iconColor={theme.tones[toneName]}
                        isSelected={role === config.role}
                        onPress={() => changeConfig({ role })}
                    />
                ))}
            </ListSection>
        </>
    );
}
