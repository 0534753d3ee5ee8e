import ListRow from '../../../components/list/ListRow';
import useDevices from '../../../hooks/useDevices';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { useHomeStore } from '../../../stores/homeStore';
import { openOverlay } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { WAKE_SENSOR_TYPES } from '../wakeSources';
import OptionSheet from './OptionSheet';

function describeSensor(snapshot) {
    if (!snapshot) {
        return getText('common.none');
    }
    return snapshot.device?.name ?? getText(snapshot.status === 'loading' ? 'common.loading' : 'status.notFound');
}

export default function WakeSensorRow() {
    const sensorId = useConfigStore((config) => config.settings.wakeMotionAccessoryId);
    const devices = useHomeStore((state) => state.devices);
    const [snapshot] = useDevices(sensorId ? [sensorId] : []);

    function chooseSensor() {
        const sensors = devices.filter((device) => WAKE_SENSOR_TYPES.includes(device.type));
        openOverlay(OptionSheet, {
            title: getText('display.motionSensor'),
            footer: sensors.length === 0 ? getText('display.noMotionSensors') : undefined,
            options: [
                { value: null, title: getText('common.none') },
                ...sensors.map(({ id, name, roomName }) => ({ value: id, title: name, subtitle: roomName })),
            ],
            value: snapshot?.device?.id ?? sensorId,
            onChange: (wakeMotionAccessoryId) => updateSettings({ wakeMotionAccessoryId }),
        });
    }

    return (
        <ListRow
            icon="motion-sensor"
            title={getText('display.motionSensor')}
            subtitle={snapshot?.status === 'unreachable' ? getText('status.noResponse') : undefined}
            value={describeSensor(snapshot)}
            onPress={chooseSensor}
        />
    );
}
