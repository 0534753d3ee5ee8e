import Notice from '../../../components/feedback/Notice';
import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { useCloudStatusStore, useOwnSlotStore } from '../cloud/cloudStores';
import { downloadMissingImages } from '../cloud/downloadMissingImages';
import useCloudSlots from '../hooks/useCloudSlots';
import BackUpSection from './BackUpSection';
import SlotListSection from './SlotListSection';

export default function CloudSections() {
    const services = useServices();
    const { status, slots, reloadSlots } = useCloudSlots();
    const ownSlotId = useOwnSlotStore((state) => state.slotId);
    const missingImageCount = useCloudStatusStore((state) => state.missingImageCount);

    if (status === 'unavailable') {
        return (
            <Notice
                severity="warning"
                message={getText('backup.problems.cloudUnavailable')}
                actionLabel={getText('common.openSettings')}
                onAction={() => services.systemSettings.openAppSettings()}
            />
        );
    }
    if (status === 'error') {
        return (
            <Notice
                severity="error"
                message={getText('backup.problems.cloudReadFailed')}
                actionLabel={getText('common.retry')}
                onAction={reloadSlots}
            />
        );
    }
    return (
        <>
            {missingImageCount > 0 && (
                <Notice
                    message={getText('backup.restore.pendingImages', { count: missingImageCount })}
                    actionLabel={getText('common.retry')}
                    onAction={() => downloadMissingImages(services).catch(reportError)}
                />
            )}
            <BackUpSection isLoading={status === 'pending'} ownSlot={slots.find(({ id }) => id === ownSlotId)} />
            <SlotListSection
                isLoading={status === 'pending'}
                slots={slots}
                ownSlotId={ownSlotId}
                onChange={reloadSlots}
            />
        </>
    );
}
