import { updateSettings } from '../../stores/configStore';
import { useHomeStore } from '../../stores/homeStore';
import { useInstallStore } from '../../stores/installStore';
import { getRegion } from '../../utils/format';

export function finishFirstRun() {
    // Storing `homeId` keeps the panel on this home when the account later joins another one.
    updateSettings({ tempUnit: getRegion().temperatureUnit, homeId: useHomeStore.getState().homeId });
    useInstallStore.setState({ isFirstRunDone: true });
}
