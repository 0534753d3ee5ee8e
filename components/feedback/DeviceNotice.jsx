import { isResponding } from '../../utils/deviceStatus';
import { getText } from '../../utils/i18n';
import Notice from './Notice';

/** Says in a device's panel what TileFrame says on its tile: not found, no response, a failed write or a wait. */
export default function DeviceNotice({ snapshots }) {
    const statuses = snapshots.map((snapshot) => snapshot.status);
    const error = snapshots.find((snapshot) => snapshot.error)?.error;

    if (!snapshots.some(isResponding)) {
        const messageKey = statuses.includes('unreachable') ? 'status.noResponse' : 'status.notFound';
        return <Notice severity="error" message={getText(messageKey)} />;
    }
    if (error) {
        return <Notice severity="error" message={getText(`status.${error}`)} />;
    }
    return statuses.includes('slow') ? <Notice message={getText('status.waiting')} /> : null;
}
