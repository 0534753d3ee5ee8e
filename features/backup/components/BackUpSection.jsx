import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../stores/toastStore';
import { getText } from '../../../utils/i18n';
import { backUpToCloud } from '../cloud/backUpToCloud';
import { useCloudStatusStore } from '../cloud/cloudStores';
import useBackupAction from '../hooks/useBackupAction';
import { formatBackupDate } from '../utils/formatBackupDate';
import ActionRow from './ActionRow';
import ActionSection from './ActionSection';

function describeLastBackup(ownSlot) {
    return ownSlot
        ? getText('backup.cloud.lastBackup', { date: formatBackupDate(ownSlot.createdAt) })
        : getText('backup.cloud.noBackup');
}

export default function BackUpSection({ ownSlot, isLoading }) {
    const theme = useTheme();
    const services = useServices();
    const hasFailed = useCloudStatusStore((state) => state.hasFailed);
    const { runAction, pendingAction, errorMessage } = useBackupAction();
    const message = hasFailed ? getText('backup.problems.cloudFailed') : errorMessage;

    async function backUpNow() {
        await backUpToCloud(services);
        showToast(getText('backup.cloud.backedUp'));
    }

    return (
        <ActionSection
            title={getText('backup.cloud.title')}
            footer={getText('backup.cloud.footer')}
            errorMessage={message}
        >
            <ActionRow
                icon="cloud-upload"
                iconColor={theme.accent}
                title={getText('backup.cloud.backUpNow')}
                subtitle={isLoading ? getText('common.loading') : describeLastBackup(ownSlot)}
                isBusy={pendingAction !== null}
                onPress={() => runAction('backUp', backUpNow, 'cloudFailed')}
            />
        </ActionSection>
    );
}
