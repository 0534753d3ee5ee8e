import TemperatureUnitRows from '../thermometers/components/TemperatureUnitRows';
import { getClimateAppearance } from './climateAppearance';
import ThermostatTile from './components/ThermostatTile';
import { openThermostatPanel } from './openThermostatPanel';

export default {
    Tile: ThermostatTile,
    SettingsRows: TemperatureUnitRows,
    pressDevice: ({ id, device }) => openThermostatPanel({ id, title: device.name }),
    getPinAppearance(snapshot, theme) {
        const appearance = getClimateAppearance(snapshot, theme);
        return appearance.isActive ? appearance : { ...appearance, icon: 'thermostat' };
    },
};
