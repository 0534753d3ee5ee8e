import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const ThermostatPanel = createLazyComponent(() => import('./components/ThermostatPanel'));

export function openThermostatPanel({ id, title, config }) {
    return openOverlay(ThermostatPanel, { id, title, config });
}
