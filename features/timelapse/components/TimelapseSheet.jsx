import Sheet from '../../../components/overlay/Sheet';
import { getText } from '../../../utils/i18n';
import { useIsRecording } from '../timelapseStore';
import TimelapseJobList from './TimelapseJobList';
import TimelapseSetup from './TimelapseSetup';

export default function TimelapseSheet({ camera, onClose }) {
    const isRecording = useIsRecording(camera.id);

    return (
        <Sheet title={getText('timelapse.title')} subtitle={camera.name} onClose={onClose}>
            <TimelapseJobList cameraId={camera.id} />
            {!isRecording && <TimelapseSetup cameraId={camera.id} />}
        </Sheet>
    );
}
