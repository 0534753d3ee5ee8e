import sortBy from 'lodash/sortBy';
import { create } from 'zustand';

import { createId } from '../utils/createId';

const LAYER_ORDER = ['sheet', 'doorbell', 'alert'];
const TILE_SHEET_KEY = 'tileSheet';

/** Open overlays, from bottom to top. */
export const useOverlayStore = create(() => ({ overlays: [] }));

/**
 * Shows `Component` over the screens with `props` and an `onClose(result)` prop, and resolves to that result.
 *
 * `layer` is 'sheet', 'doorbell' or 'alert'. Without it the overlay joins the layer of the top overlay, so a menu
 * opened from the doorbell appears above the doorbell. A sheet that opens after a purchase or a system picker passes
 * 'sheet', so that it does not cover a ring or an alert that arrived meanwhile.
 *
 * While an overlay with the same `key` (by default the component) is open in that layer, the call resolves to
 * undefined at once: a double tap continues only once.
 */
export function openOverlay(Component, props = {}, { layer, key = Component } = {}) {
    const { overlays } = useOverlayStore.getState();
    const targetLayer = layer ?? overlays.at(-1)?.layer ?? 'sheet';
    if (overlays.some((overlay) => overlay.key === key && overlay.layer === targetLayer)) {
        return Promise.resolve(undefined);
    }
    return new Promise((resolve) => {
        const overlay = { id: createId(), key, layer: targetLayer, Component, props, resolve };
        useOverlayStore.setState({
            overlays: sortBy([...overlays, overlay], (entry) => LAYER_ORDER.indexOf(entry.layer)),
        });
    });
}

/** Closes the overlay whose id or key is `idOrKey`, and the overlays above it in its layer. */
export function closeOverlay(idOrKey, result) {
    const { overlays } = useOverlayStore.getState();
    const index = overlays.findIndex((overlay) => overlay.id === idOrKey || overlay.key === idOrKey);
    if (index === -1) {
        return;
    }
    const target = overlays[index];
    const closedOverlays = overlays.slice(index).filter((overlay) => overlay.layer === target.layer);
    useOverlayStore.setState({ overlays: overlays.filter((overlay) => !closedOverlays.includes(overlay)) });
    closedOverlays.forEach((overlay) => overlay.resolve(overlay === target ? result : undefined));
}

/** Whether an overlay of a layer above `layer` is open. */
export function isLayerCovered({ overlays }, layer) {
    return overlays.some((overlay) => LAYER_ORDER.indexOf(overlay.layer) > LAYER_ORDER.indexOf(layer));
}

/** Calls `listener` each time an overlay opens above all others. Returns an unsubscribe function. */
export function subscribeToNewTopOverlay(listener) {
    return useOverlayStore.subscribe(({ overlays }, previousState) => {
        if (overlays.length > 0 && !previousState.overlays.includes(overlays.at(-1))) {
            listener();
        }
    });
}

/** Opens the sheet with the controls or details of a tile. It holds no draft, so closeTileSheet may close it. */
export function openTileSheet(Component, props) {
    return openOverlay(Component, props, { layer: 'sheet', key: TILE_SHEET_KEY });
}

export function closeTileSheet() {
    closeOverlay(TILE_SHEET_KEY);
}
