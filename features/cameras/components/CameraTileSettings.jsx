import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { findCamera } from '../cameraRecords';
import { openCameraForm } from '../navigation';

export default function CameraTileSettings({ tile }) {
    const camera = useConfigStore((config) => findCamera(config, tile.config.cameraId));

    if (!camera) {
        return null;
    }
    return (
        <ListSection>
            <ListRow icon="cctv" title={getText('cameraForm.editTitle')} onPress={() => openCameraForm({ camera })} />
        </ListSection>
    );
}
