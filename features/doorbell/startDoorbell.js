import { wakePanel } from '../../stores/displayStore';
import { openOverlay, useOverlayStore } from '../../stores/overlayStore';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { createLazyComponent } from '../../utils/lazyComponent';
import { useDoorbellStore } from './doorbellStore';

const DoorbellOverlay = createLazyComponent(() => import('./components/DoorbellOverlay'));

function showRing({ deviceId = null }) {
    const isOpen = useOverlayStore.getState().overlays.some((overlay) => overlay.key === DoorbellOverlay);
    useDoorbellStore.setState((ring) => ({
        deviceId,
        rangAt: Date.now(),
        ringCount: isOpen && ring.deviceId === deviceId ? ring.ringCount + 1 : 1,
    }));
    wakePanel();
    openOverlay(DoorbellOverlay, {}, { layer: 'doorbell' });
}

/** Shows each ring from HomeSystem or Notifier, on every tier. */
export function startDoorbell({ home, notifier }) {
    return combineStopFunctions([home, notifier].filter(Boolean).map((source) => source.onRing(showRing)));
}
