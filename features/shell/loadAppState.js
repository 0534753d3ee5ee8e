import { loadConfig } from '../../stores/configStore';
import { waitForStores } from '../../stores/createPersistedStore';
import { tileDefinitions } from '../tileDefinitions';
import { applyDeviceRegion, loadDeviceLanguage } from './deviceLocale';

/** Loads what the first screen needs: the language, the region and every stored value. */
export function loadAppState({ locale }) {
    applyDeviceRegion(locale);
    return Promise.all([loadDeviceLanguage(locale), loadConfig(tileDefinitions), waitForStores()]);
}
