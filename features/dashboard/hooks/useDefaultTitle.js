import { useConfigStore } from '../../../stores/configStore';
import { findDevice, useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import { getTileDefinition } from '../../tileDefinitions';

/** Returns the name of what `tile` shows, without subscribing to the values of its device. */
export default function useDefaultTitle(tile) {
    const storedId = getTileDefinition(tile.kind).combinesDevices ? undefined : tile.accessoryIds[0];
    const deviceName = useHomeStore(() => findDevice(storedId)?.name);
    const record = useConfigStore(
        ({ cameras, floorPlans, references }) =>
            cameras.find(({ id }) => id === tile.config.cameraId) ??
            floorPlans.find(({ id }) => id === tile.config.floorPlanId) ??
            references[storedId],
    );
    return deviceName || record?.name || getText(`kinds.${tile.kind}`);
}
