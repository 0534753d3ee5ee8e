import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { useConfigStore } from '../../../stores/configStore';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import { pairDoorbell } from '../../cameras/cameraRecords';
import { findPairedCamera } from '../doorbellRules';

/** Pairs each doorbell that has no camera of its own with an RTSP camera. */
export default function DoorbellSettings() {
    const cameras = useConfigStore((config) => config.cameras);
    const devices = useHomeStore((state) => state.devices);
    const doorbells = devices.filter((device) => device.type === 'doorbell' && !device.cameraId);

    if (cameras.length === 0) {
        return null;
    }
    return doorbells.map((doorbell) => {
        const pairedId = findPairedCamera(cameras, doorbell.id)?.id ?? null;
        return (
            <ListSection
                key={doorbell.id}
                title={getText('doorbell.pairTitle', { name: doorbell.name })}
                footer={getText('doorbell.pairFooter')}
            >
                {[{ id: null, name: getText('common.none') }, ...cameras].map((camera) => (
                    <ListRow
                        key={String(camera.id)}
                        title={camera.name}
                        isSelected={camera.id === pairedId}
                        onPress={() => pairDoorbell(doorbell.id, camera.id, pairedId)}
                    />
                ))}
            </ListSection>
        );
    });
}
