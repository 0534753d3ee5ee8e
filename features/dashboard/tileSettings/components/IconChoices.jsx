import ChoiceGrid from '../../../../components/controls/ChoiceGrid';
import IconButton from '../../../../components/controls/IconButton';
import useTheme from '../../../../hooks/useTheme';
import { getText } from '../../../../utils/i18n';

/** Icons by the key of their name. The empty icon selects the default of the tile's kind or device. */
const ICONS = {
    automatic: '',
    bulb: 'lightbulb',
    ceilingLight: 'ceiling-light',
    floorLamp: 'floor-lamp',
    tableLamp: 'lamp',
    lightStrip: 'led-strip-variant',
    outdoorLight: 'outdoor-lamp',
    plug: 'power-plug',
    fan: 'fan',
    radiator: 'radiator',
    thermometer: 'thermometer',
    water: 'water',
    door: 'door',
    window: 'window-closed-variant',
    curtains: 'curtains',
    garage: 'garage-variant',
    gate: 'gate',
    house: 'home',
    sofa: 'sofa',
    bed: 'bed',
    dining: 'silverware-fork-knife',
    coffee: 'coffee',
    shower: 'shower',
    desk: 'desk',
    television: 'television',
    tree: 'tree',
    car: 'car',
    sun: 'white-balance-sunny',
    moon: 'weather-night',
    party: 'party-popper',
};

export default function IconChoices({ value, onChange }) {
    const theme = useTheme();

    return (
        <ChoiceGrid label={getText('tileSettings.icon')}>
            {Object.entries(ICONS).map(([name, icon]) => (
                <IconButton
                    key={name}
                    role="radio"
                    label={getText(`tileSettings.icons.${name}`)}
                    aria-checked={icon === value}
                    icon={icon || 'auto-fix'}
                    color={icon === value ? theme.onAccent : theme.text}
                    backgroundColor={icon === value ? theme.accent : theme.fill}
                    onPress={() => onChange(icon)}
                />
            ))}
        </ChoiceGrid>
    );
}
