import ListRow from '../../../components/list/ListRow';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { deleteSlot, readSlot } from '../cloud/cloudSlots';
import useBackupAction from '../hooks/useBackupAction';
import { openRestoreSheet } from '../restore/openRestoreSheet';
import { formatBackupDate } from '../utils/formatBackupDate';
import ActionRow from './ActionRow';
import ActionSection from './ActionSection';

export default function SlotListSection({ slots, ownSlotId, isLoading, onChange }) {
    const services = useServices();
    const { runAction, pendingAction, errorMessage } = useBackupAction();

    async function openSlot(slot) {
        const backup = await readSlot(services.cloud, slot);
        // The next automatic backup would write this installation's own slot again.
        const onDelete =
            slot.id === ownSlotId ? undefined : () => deleteSlot(services.cloud, slot.id).finally(onChange);
        await openRestoreSheet(services, backup, { isFromCloud: true, onDelete });
    }

    return (
        <ActionSection title={getText('backup.cloud.listTitle')} errorMessage={errorMessage}>
            {isLoading && <ActionRow isBusy icon="cloud-outline" title={getText('common.loading')} />}
            {!isLoading && slots.length === 0 && (
                <ListRow
                    icon="cloud-outline"
                    title={getText('backup.cloud.listEmpty')}
                    subtitle={getText('backup.cloud.listEmptyHint')}
                />
            )}
            {slots.map((slot) => (
                <ActionRow
                    key={slot.id}
                    icon={slot.deviceName.startsWith('iPhone') ? 'cellphone' : 'tablet'}
                    title={slot.id === ownSlotId ? getText('backup.cloud.thisDevice') : slot.deviceName}
                    subtitle={formatBackupDate(slot.createdAt)}
                    value={getText('backup.cloud.tileCount', { count: slot.tileCount })}
                    isBusy={pendingAction === slot.id}
                    onPress={() => runAction(slot.id, () => openSlot(slot), 'cloudReadFailed')}
                />
            ))}
        </ActionSection>
    );
}
