import { useConfigStore } from '../../stores/configStore';
import { getSnapshot } from '../../stores/deviceStore';
import { showToast } from '../../stores/toastStore';
import { isResponding } from '../../utils/deviceStatus';
import { getText } from '../../utils/i18n';
import { getDeviceName } from '../access/utils/getDeviceName';
import { describePin } from './pinState';
import { findPinKind } from './pinViews';

/** Controls the pin's device. Where it cannot be controlled, shows its name and state instead. */
export function pressPin({ accessoryId }) {
    const snapshot = getSnapshot(accessoryId);
    const pressDevice = findPinKind(snapshot.device)?.views.pressDevice;
    if (pressDevice && isResponding(snapshot)) {
        pressDevice(snapshot);
    } else {
        const { references, settings } = useConfigStore.getState();
        const name = getDeviceName(snapshot, references);
        showToast(getText('floorPlan.pinState', { name, state: describePin({ snapshot, settings }) }));
    }
}
