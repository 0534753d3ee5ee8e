import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const ThermostatPanel = createLazyComponent(() => import('./components/ThermostatPanel'));

export function openThermostatPanel({ id, title, config }) {
    return openTileSheet(ThermostatPanel, { id, title, config });
}
