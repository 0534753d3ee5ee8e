import { useConfigStore } from '../stores/configStore';

/** Returns 'C' or 'F': the unit of a tile's `config`, where given and set, and otherwise that of Settings. */
export default function useTemperatureUnit(config) {
    const defaultUnit = useConfigStore((state) => state.settings.tempUnit);
    return config?.unit ?? defaultUnit;
}
