import { MINUTE_MS } from '../../../constants/time';
import useMinuteClock from '../../../hooks/useMinuteClock';
import { getText } from '../../../utils/i18n';
import MediaBadge from './MediaBadge';

function describeAge(minuteCount) {
    if (minuteCount < 1) {
        return getText('camera.justNow');
    }
    return minuteCount < 60
        ? getText('camera.minutesAgo', { count: minuteCount })
        : getText('camera.hoursAgo', { count: Math.floor(minuteCount / 60) });
}

export default function SnapshotAgeBadge({ snapshotTime, size }) {
    const minuteCount = Math.round((useMinuteClock() - snapshotTime) / MINUTE_MS);
    return <MediaBadge icon="camera-outline" text={describeAge(minuteCount)} size={size} />;
}
