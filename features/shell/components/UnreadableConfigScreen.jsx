import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import { confirmAction } from '../../../components/overlay/confirmAction';
import Background from '../../../components/screen/Background';
import { useConfigStore } from '../../../stores/configStore';
import { loadStore, resetStore } from '../../../stores/createPersistedStore';
import { showToast } from '../../../stores/toastStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';

async function confirmReset() {
    const isConfirmed = await confirmAction({
        title: getText('storage.resetTitle'),
        message: getText('storage.resetMessage'),
        confirmLabel: getText('storage.reset'),
        isDestructive: true,
    });
    if (isConfirmed) {
        await resetStore(useConfigStore).catch((error) => {
            reportError(error);
            showToast(getText('storage.saveFailed'));
        });
    }
}

/** Shown when no stored copy of the configuration can be read. `problem` is 'unreadable' or 'newerVersion'. */
export default function UnreadableConfigScreen({ problem }) {
    return (
        <>
            <Background />
            <EmptyState
                icon="file-alert-outline"
                title={getText('storage.unreadableTitle')}
                message={getText(`storage.${problem}`)}
            >
                <Button variant="primary" label={getText('common.retry')} onPress={() => loadStore(useConfigStore)} />
                <Button label={getText('storage.reset')} onPress={confirmReset} />
            </EmptyState>
        </>
    );
}
