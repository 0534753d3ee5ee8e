import TemperatureUnitRows from './components/TemperatureUnitRows';
import ThermometerTile from './components/ThermometerTile';
import definition from './definition';
import { readThermometer } from './utils/thermometerReading';

export default {
    Tile: ThermometerTile,
    SettingsRows: TemperatureUnitRows,
    getPinAppearance(snapshot, theme) {
        const { toneName, isActive } = readThermometer(snapshot, 'C');
        return { icon: definition.icon, color: theme.tones[toneName], isActive };
    },
};
