import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useTheme from '../../../hooks/useTheme';
import { parseRtspUrl } from '../../../services/rtsp/rtspUrl';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import DoorbellSettings from '../../doorbell/components/DoorbellSettings';
import { getSavedUsage } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import { canUse } from '../../premium/utils/gate';
import TimelapseJobList from '../../timelapse/components/TimelapseJobList';
import { openCameraForm } from '../navigation';

async function addCamera() {
    if (canUse(getSavedUsage(), 'camera') || (await requirePremium('limits'))) {
        openCameraForm();
    }
}

export default function CameraSettings() {
    const theme = useTheme();
    const cameras = useConfigStore((config) => config.cameras);

    return (
        <>
            <ListSection title={getText('camera.networkCameras')} footer={getText('camera.networkCamerasFooter')}>
                {cameras.map((camera) => (
                    <ListRow
                        key={camera.id}
                        icon="cctv"
                        title={camera.name}
                        subtitle={parseRtspUrl(camera.url)?.host}
                        onPress={() => openCameraForm({ camera, canDelete: true })}
                    />
                ))}
                <ListRow
                    icon="plus"
                    iconColor={theme.accent}
                    title={getText('cameraForm.addTitle')}
                    onPress={addCamera}
                />
            </ListSection>
            <DoorbellSettings />
            <TimelapseJobList />
        </>
    );
}
