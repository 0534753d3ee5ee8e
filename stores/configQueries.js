import uniq from 'lodash/uniq';

/** Returns the tiles of every page of every layout. */
export function listTiles({ layouts }) {
    return layouts.flatMap((layout) => layout.pages.flatMap((page) => page.tiles));
}

/** Returns the layout shown on `formFactor` ('tablet' or 'phone'). */
export function findLayout({ layouts }, formFactor) {
    return layouts.find((layout) => layout.formFactor === formFactor || layout.formFactor === 'shared');
}

function listTileAccessoryIds(tile) {
    const linkKeys = Object.keys(tile.config).filter((key) => key.endsWith('AccessoryId'));
    return [...tile.accessoryIds, ...linkKeys.map((key) => tile.config[key])];
}

/** Returns each home device id that `config` refers to, once. */
export function listAccessoryIds(config) {
    const ids = [
        ...listTiles(config).flatMap(listTileAccessoryIds),
        ...config.floorPlans.flatMap((floorPlan) => floorPlan.pins.map((pin) => pin.accessoryId)),
        ...config.cameras.map((camera) => camera.doorbellAccessoryId),
        config.settings.wakeMotionAccessoryId,
    ];
    return uniq(ids.filter(Boolean));
}

/** Returns the path of each image that `config` refers to, once. */
export function listImagePaths({ floorPlans, settings }) {
    return uniq([...floorPlans.map((floorPlan) => floorPlan.imagePath), settings.backgroundPath].filter(Boolean));
}
