import { formatDate, formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

export function formatBackupDate(isoDateTime) {
    const date = new Date(isoDateTime);
    return getText('backup.dateAndTime', {
        date: formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
        time: formatTime(date),
    });
}
