import { useEffect } from 'react';

import ListRow from '../../../components/list/ListRow';
import { confirmAction } from '../../../components/overlay/confirmAction';
import { showToast } from '../../../stores/toastStore';
import { getText } from '../../../utils/i18n';
import useBackupAction from '../hooks/useBackupAction';
import { undoRestore } from '../restore/restoreBackup';
import { deleteExpiredSnapshots, useUndoStore } from '../restore/undoStore';
import { formatBackupDate } from '../utils/formatBackupDate';
import ActionSection from './ActionSection';

async function confirmUndo() {
    const isConfirmed = await confirmAction({
        title: getText('backup.undo.title'),
        message: getText('backup.undo.message'),
        confirmLabel: getText('common.undo'),
        isDestructive: true,
    });
    if (isConfirmed) {
        await undoRestore();
        showToast(getText('backup.undo.done'));
    }
}

export default function UndoSection() {
    const replacedAt = useUndoStore(({ snapshots }) => snapshots.at(-1)?.replacedAt);
    const { runAction, errorMessage } = useBackupAction();

    useEffect(() => deleteExpiredSnapshots(), []);

    if (!replacedAt) {
        return null;
    }
    return (
        <ActionSection errorMessage={errorMessage}>
            <ListRow
                icon="undo-variant"
                title={getText('backup.undo.action')}
                subtitle={getText('backup.undo.description', { date: formatBackupDate(replacedAt) })}
                onPress={() => runAction('undo', confirmUndo, 'restoreFailed')}
            />
        </ActionSection>
    );
}
