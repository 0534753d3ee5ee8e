import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import { confirmDeletion } from '../../../components/overlay/confirmAction';
import Sheet from '../../../components/overlay/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../stores/toastStore';
import { reportError } from '../../../utils/errorReporting';
import { playSuccessHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { downloadMissingImages } from '../cloud/downloadMissingImages';
import useBackupAction from '../hooks/useBackupAction';
import { restoreBackup } from '../restore/restoreBackup';
import { formatBackupDate } from '../utils/formatBackupDate';
import BackupContents from './BackupContents';

export default function RestoreSheet({ backup, summary, onDelete, onClose }) {
    const services = useServices();
    const { runAction, pendingAction, errorMessage } = useBackupAction();
    const warnings = Object.entries(summary.warnings).filter(([, count]) => count > 0);

    async function applyBackup() {
        await restoreBackup(services, backup);
        await downloadMissingImages(services).catch(reportError);
        playSuccessHaptic();
        showToast(getText('backup.restore.done'));
        onClose();
    }

    async function deleteBackup() {
        const isConfirmed = await confirmDeletion(
            getText('backup.cloud.deleteTitle'),
            getText('backup.cloud.deleteMessage'),
        );
        if (isConfirmed) {
            await onDelete();
            onClose();
        }
    }

    return (
        <Sheet
            title={getText('backup.restore.title')}
            subtitle={`${backup.deviceName}\n${formatBackupDate(backup.createdAt)}`}
            maxWidth={520}
            onClose={onClose}
        >
            <View style={styles.group}>
                <BackupContents counts={summary.counts} />
                {warnings.map(([name, count]) => (
                    <Notice key={name} message={getText(`backup.restore.${name}`, { count })} />
                ))}
            </View>
            <AppText variant="label" isSecondary style={styles.explanation}>
                {getText('backup.restore.explanation')}
            </AppText>
            {errorMessage && <Notice severity="error" message={errorMessage} />}
            <View style={styles.group}>
                <Button
                    variant="primary"
                    label={getText('backup.restore.confirm')}
                    isBusy={pendingAction === 'restore'}
                    onPress={() => runAction('restore', applyBackup, 'restoreFailed')}
                />
                {onDelete && (
                    <Button
                        variant="destructive"
                        label={getText('backup.cloud.delete')}
                        isDisabled={pendingAction !== null}
                        onPress={() => runAction('delete', deleteBackup, 'deleteFailed')}
                    />
                )}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    group: { gap: 10 },
    explanation: { paddingHorizontal: 12, textAlign: 'center' },
});
