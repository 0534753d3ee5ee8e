import { useEffect } from 'react';

import { confirmAction } from '../../../components/confirmAction';
import ListRow from '../../../components/ListRow';
import { showToast } from '../../../stores/toastStore';
import { getText } from '../../../utils/i18n';
import { formatBackupDate } from '../formatBackupDate';
import { undoRestore } from '../restore/restoreBackup';
import { deleteExpiredSnapshots, useUndoStore } from '../restore/undoStore';
import useBackupAction from '../useBackupAction';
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
