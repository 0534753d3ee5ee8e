import TemperatureUnitRows from '../thermometers/components/TemperatureUnitRows';
import ThermostatTile from './components/ThermostatTile';
import { openThermostatPanel } from './openThermostatPanel';
import { getClimateAppearance } from './utils/climateAppearance';

export default {
    Tile: ThermostatTile,
    SettingsRows: TemperatureUnitRows,
    pressDevice: ({ id, device }) => openThermostatPanel({ id, title: device.name }),
    getPinAppearance(snapshot, theme) {
        const appearance = getClimateAppearance(snapshot, theme);
        return appearance.isActive ? appearance : { ...appearance, icon: 'thermostat' };
    },
};
