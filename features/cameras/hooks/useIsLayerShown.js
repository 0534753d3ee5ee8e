import { useDisplayStore } from '../../../stores/displayStore';
import { isLayerCovered, useOverlayStore } from '../../../stores/overlayStore';

/** Whether the panel is awake and no full-screen overlay covers `layer`. Screens count as the 'sheet' layer. */
export default function useIsLayerShown(layer) {
    const isDimmed = useDisplayStore((state) => state.isDimmed);
    const isCovered = useOverlayStore((state) => isLayerCovered(state, layer));
    return !isDimmed && !isCovered;
}
