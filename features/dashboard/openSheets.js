import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';
import { requirePin } from '../pin/requirePin';

const TilePickerSheet = createLazyComponent(() => import('./picker/components/TilePickerSheet'));
const RelinkSheet = createLazyComponent(() => import('./picker/components/RelinkSheet'));
const TileSettingsSheet = createLazyComponent(() => import('./tileSettings/components/TileSettingsSheet'));

/** Resolves to the number of tiles added, or to undefined if the owner did not close the picker. */
export function openTilePicker() {
    return openOverlay(TilePickerSheet);
}

export function openTileSettings(tile) {
    return openOverlay(TileSettingsSheet, { initialTile: tile });
}

export async function openRelink(tile) {
    if (await requirePin('edit')) {
        await openOverlay(RelinkSheet, { tile });
    }
}
