import { showToast } from '../../stores/toastStore';

export function createSystemSettingsStandIn() {
    let openCount = 0;
    return {
        async openAppSettings() {
            openCount += 1;
            showToast('On a device, this opens the Settings app.');
        },
        controls: { getOpenCount: () => openCount },
    };
}
