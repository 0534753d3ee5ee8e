import { createTile } from '../../features/tileDefinitions';
import { createEmptyConfig } from '../../stores/configSchema';

/**
 * Builds a valid configuration. `tiles` (one page) or `pages` (an array of tiles for each page) hold partial tiles,
 * of which only `kind` is required. A tile listed earlier has an earlier `createdAt`.
 */
export function buildConfig({ tiles = [], pages = [tiles], settings, ...records } = {}) {
    const config = createEmptyConfig();
    let tileCount = 0;
    function buildTile({ kind, ...fields }) {
        tileCount += 1;
        return createTile(kind, { id: `tile-${tileCount}`, createdAt: new Date(tileCount).toISOString(), ...fields });
    }
    config.layouts[0].pages = pages.map((pageTiles, index) => ({
        id: `page-${index}`,
        index,
        tiles: pageTiles.map(buildTile),
    }));
    return { ...config, ...records, settings: { ...config.settings, ...settings } };
}
