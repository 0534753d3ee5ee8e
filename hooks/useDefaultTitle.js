import { useConfigStore } from '../stores/configStore';
import { findDevice, useHomeStore } from '../stores/homeStore';
import { getText } from '../utils/i18n';

/** Returns the name of what `tile` shows, without subscribing to the values of its device. */
export default function useDefaultTitle(tile) {
    const storedId = tile.accessoryIds.length === 1 ? tile.accessoryIds[0] : undefined;
    const deviceName = useHomeStore(() => findDevice(storedId)?.name);
    const record = useConfigStore(
        ({ cameras, floorPlans, references }) =>
            cameras.find(({ id }) => id === tile.config.cameraId) ??
            floorPlans.find(({ id }) => id === tile.config.floorPlanId) ??
            references[storedId],
    );
    return deviceName || record?.name || getText(`kinds.${tile.kind}`);
}
