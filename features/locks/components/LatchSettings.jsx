import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { pickDevice } from '../../../components/overlay/pickDevice';
import useDevice from '../../../hooks/useDevice';
import { getText } from '../../../utils/i18n';
import useDeviceName from '../../access/hooks/useDeviceName';
import { canBeLatch } from '../utils/lockState';

export default function LatchSettings({ tile, onChange }) {
    const { latchAccessoryId } = tile.config;
    const { device: lock } = useDevice(tile.accessoryIds[0]);
    const latchSnapshot = useDevice(latchAccessoryId);
    const latchName = useDeviceName(latchSnapshot);
    const linkLatch = (id) => onChange({ config: { ...tile.config, latchAccessoryId: id } });

    if (lock?.type !== 'lock') {
        return null;
    }

    async function chooseLatch() {
        const id = await pickDevice({
            title: getText('locks.chooseLatch'),
            acceptsDevice: (device) => canBeLatch(device, lock.id),
            getDeviceIcon: () => 'lock',
        });
        if (id) {
            linkLatch(id);
        }
    }

    return (
        <ListSection title={getText('locks.openDoor')} footer={getText('locks.latchHint')}>
            <ListRow
                title={getText('locks.latch')}
                subtitle={latchAccessoryId && !latchSnapshot.device ? getText('status.notFound') : undefined}
                value={latchAccessoryId ? latchName : getText('common.none')}
                onPress={chooseLatch}
            />
            {latchAccessoryId ? (
                <ListRow title={getText('locks.unlinkLatch')} isDestructive onPress={() => linkLatch(null)} />
            ) : null}
        </ListSection>
    );
}
