import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useDevices from '../../../hooks/useDevices';
import useTheme from '../../../hooks/useTheme';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import { useAlertStore } from '../alertStore';
import { listDeviceHazards, listMonitoredDevices } from '../utils/hazards';

function describeMonitoring(device, { status, values }, alert) {
    if (alert) {
        return getText(`alerts.${alert.hazard.kind}.title`);
    }
    if (status === 'unreachable') {
        return getText('status.noResponse');
    }
    const isKnown = listDeviceHazards(device).every((hazard) => values[hazard.characteristic] !== undefined);
    return getText(isKnown ? 'alerts.watching' : 'status.unknown');
}

/** Lists the sensors that can raise an alert, so the owner can see one that is missing or not responding. */
export default function AlertSettings() {
    const theme = useTheme();
    const alerts = useAlertStore((state) => state.alerts);
    const devices = listMonitoredDevices(useHomeStore((state) => state.devices));
    const snapshots = useDevices(devices.map((device) => device.id));

    return (
        <ListSection title={getText('alerts.settingsTitle')} footer={getText('alerts.settingsNote')}>
            {devices.length === 0 && <ListRow title={getText('alerts.noSensors')} />}
            {devices.map((device, index) => {
                const alert = alerts.find(({ deviceId }) => deviceId === device.id);
                return (
                    <ListRow
                        key={device.id}
                        icon={listDeviceHazards(device)[0].icon}
                        iconColor={alert && theme.tones[alert.hazard.toneName]}
                        title={device.name}
                        subtitle={device.roomName}
                        value={describeMonitoring(device, snapshots[index], alert)}
                    />
                );
            })}
        </ListSection>
    );
}
