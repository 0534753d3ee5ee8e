import { useEffect, useRef } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { useIsPremium } from '../../premium/entitlementStore';
import { requirePremium } from '../../premium/requirePremium';
import { openBackupFile, saveBackupFile } from '../fileBackup';
import useBackupAction from '../hooks/useBackupAction';
import { openRestoreSheet } from '../restore/openRestoreSheet';
import ActionRow from './ActionRow';
import ActionSection from './ActionSection';

export default function FileSection() {
    const services = useServices();
    const isMountedRef = useRef(false);
    const premiumLabel = useIsPremium() ? undefined : getText('backup.file.premium');
    const { runAction, pendingAction, errorMessage } = useBackupAction();

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    async function saveFile() {
        if (await requirePremium('fileBackup')) {
            await saveBackupFile(services);
        }
    }

    async function openFile() {
        const backup = (await requirePremium('fileBackup')) && (await openBackupFile(services));
        // The system's picker stays open when unattended Settings close, and must not lead past the PIN.
        if (backup && isMountedRef.current) {
            await openRestoreSheet(services, backup);
        }
    }

    return (
        <ActionSection title={getText('backup.file.title')} errorMessage={errorMessage}>
            <ActionRow
                icon="file-export"
                title={getText('backup.file.save')}
                value={premiumLabel}
                isBusy={pendingAction === 'save'}
                onPress={() => runAction('save', saveFile, 'exportFailed')}
            />
            <ActionRow
                icon="file-restore"
                title={getText('backup.file.open')}
                value={premiumLabel}
                isBusy={pendingAction === 'open'}
                onPress={() => runAction('open', openFile, 'unreadableFile')}
            />
        </ActionSection>
    );
}
