import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';
import { openProtectedSheet } from '../pin/protectedSheets';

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

export function openRelink(tile) {
    return openProtectedSheet('edit', () => openOverlay(RelinkSheet, { tile }));
}
