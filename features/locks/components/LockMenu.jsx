import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import TapGuard from '../../../components/overlay/TapGuard';
import useDevice from '../../../hooks/useDevice';
import { findTileConfig } from '../../../stores/findTileConfig';
import { getText } from '../../../utils/i18n';
import CommandErrorNotice from '../../access/components/CommandErrorNotice';
import StateBanner from '../../access/components/StateBanner';
import useDeviceName from '../../access/hooks/useDeviceName';
import definition from '../definition';
import useLockState from '../hooks/useLockState';
import LockActions from './LockActions';

const FAULT_STATE_NAMES = ['jammed', 'obstructed'];

export default function LockMenu({ deviceId, tile, onClose }) {
    const snapshot = useDevice(deviceId);
    const { latchAccessoryId } = tile?.config ?? findTileConfig(definition, snapshot.device);
    const name = useDeviceName(snapshot);
    const state = useLockState(snapshot);

    return (
        <TapGuard>
            <Sheet title={tile?.title || name} subtitle={snapshot.device?.roomName} maxWidth={460} onClose={onClose}>
                <StateBanner state={state} tile={tile} />
                {FAULT_STATE_NAMES.includes(state.name) && (
                    <Notice severity="warning" message={getText(`locks.advice.${state.name}`)} />
                )}
                {snapshot.values.lowBattery && <Notice severity="warning" message={getText('status.lowBattery')} />}
                <CommandErrorNotice snapshot={snapshot} />
                <LockActions snapshot={snapshot} latchId={latchAccessoryId} />
            </Sheet>
        </TapGuard>
    );
}
