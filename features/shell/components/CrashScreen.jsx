import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Background from '../../../components/screen/Background';
import { getText } from '../../../utils/i18n';

export default function CrashScreen({ onRetry }) {
    return (
        <>
            <Background />
            <EmptyState
                icon="alert-outline"
                title={getText('shell.crashTitle')}
                message={getText('shell.crashMessage')}
            >
                <Button variant="primary" label={getText('common.retry')} onPress={onRetry} />
            </EmptyState>
        </>
    );
}
