import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import TapGuard from '../../../components/overlay/TapGuard';
import useDevice from '../../../hooks/useDevice';
import { getText } from '../../../utils/i18n';
import CommandErrorNotice from '../../access/components/CommandErrorNotice';
import StateBanner from '../../access/components/StateBanner';
import useDeviceName from '../../access/hooks/useDeviceName';
import { getAlarmState } from '../utils/alarmState';
import AlarmModes from './AlarmModes';

/** The width is that of the narrowest phone. The buttons stretch in a wider sheet. */
const MODES_BOX = { width: 320, height: 196 };

export default function AlarmPanel({ deviceId, tile, onClose }) {
    const snapshot = useDevice(deviceId);
    const name = useDeviceName(snapshot);
    const { statusFault, statusTampered } = snapshot.values;

    return (
        <TapGuard>
            <Sheet title={tile?.title || name} subtitle={snapshot.device?.roomName} maxWidth={460} onClose={onClose}>
                <StateBanner state={getAlarmState(snapshot)} tile={tile} />
                {statusFault && <Notice severity="warning" message={getText('alarm.fault')} />}
                {statusTampered && <Notice severity="warning" message={getText('alarm.tampered')} />}
                <CommandErrorNotice snapshot={snapshot} />
                <AlarmModes snapshot={snapshot} tile={tile} box={MODES_BOX} />
            </Sheet>
        </TapGuard>
    );
}
