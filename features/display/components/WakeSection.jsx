import Notice from '../../../components/feedback/Notice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import usePermission from '../../permissions/hooks/usePermission';
import WakeSensorRow from './WakeSensorRow';

export default function WakeSection() {
    const { wakeTouch, wakeCamera, wakeMotionAccessoryId } = useConfigStore((config) => config.settings);
    const cameraPermission = usePermission('camera');
    // A restored backup can have `wakeCamera` set on a device that has not granted the permission.
    const isCameraOn = wakeCamera && ['granted', 'loading'].includes(cameraPermission.status);
    const isTouchRequired = !isCameraOn && wakeMotionAccessoryId === null;

    async function setCameraWake(isOn) {
        updateSettings({ wakeCamera: isOn && (await cameraPermission.requestAccess()) === 'granted' });
    }

    return (
        <>
            <ListSection title={getText('display.wakeSources')} footer={getText('display.wakeNote')}>
                {isTouchRequired ? (
                    <ListRow
                        icon="gesture-tap"
                        title={getText('display.touch')}
                        subtitle={getText('display.touchRequired')}
                        value={getText('common.on')}
                    />
                ) : (
                    <SwitchRow
                        icon="gesture-tap"
                        title={getText('display.touch')}
                        subtitle={getText('display.touchNote')}
                        isOn={wakeTouch}
                        onChange={(isOn) => updateSettings({ wakeTouch: isOn })}
                    />
                )}
                <SwitchRow
                    icon="camera-front-variant"
                    title={getText('display.frontCamera')}
                    subtitle={getText('display.frontCameraNote')}
                    isOn={isCameraOn}
                    onChange={setCameraWake}
                />
                <WakeSensorRow />
            </ListSection>
            {cameraPermission.status === 'denied' && (
                <Notice
                    message={getText('display.cameraDenied')}
                    actionLabel={getText('common.openSettings')}
                    onAction={cameraPermission.openSystemSettings}
                />
            )}
        </>
    );
}
