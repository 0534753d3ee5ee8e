import { useConfigStore } from '../stores/configStore';
import { getText } from '../utils/i18n';

/** Returns the title of a tile that shows one `device`. While `device` is null it uses the name that was stored. */
export default function useTileTitle(tile, device) {
    const storedName = useConfigStore((config) => config.references[tile.accessoryIds[0]]?.name);
    return tile.title || device?.name || storedName || getText(`kinds.${tile.kind}`);
}
