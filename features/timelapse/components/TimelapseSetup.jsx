import { useEffect, useState } from 'react';

import Button from '../../../components/controls/Button';
import Slider from '../../../components/controls/Slider';
import Notice from '../../../components/feedback/Notice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { requirePremium } from '../../premium/requirePremium';
import { runTimelapse } from '../timelapseJobs';
import { DURATION_CHOICES_MIN, estimateTimelapse, MAX_INTERVAL_SEC } from '../utils/timelapseRules';
import { formatByteCount, formatDuration } from '../utils/timelapseText';

export default function TimelapseSetup({ cameraId }) {
    const services = useServices();
    const [durationMin, setDurationMin] = useState(60);
    const [intervalSec, setIntervalSec] = useState(5);
    const [freeByteCount, setFreeByteCount] = useState(Infinity);
    const { videoSeconds, byteCount } = estimateTimelapse({ durationMin, intervalSec });
    const hasSpace = byteCount <= freeByteCount;

    useEffect(() => {
        services.files.getFreeBytes().then(setFreeByteCount, reportError);
    }, [services]);

    async function startRecording() {
        if (await requirePremium('timelapse')) {
            runTimelapse(services, { cameraId, durationMin, intervalSec });
        }
    }

    return (
        <>
            <Slider
                label={getText('timelapse.duration')}
                value={DURATION_CHOICES_MIN.indexOf(durationMin)}
                valueText={formatDuration(durationMin * 60)}
                max={DURATION_CHOICES_MIN.length - 1}
                onChange={(index) => setDurationMin(DURATION_CHOICES_MIN[index])}
            />
            <Slider
                label={getText('timelapse.interval')}
                value={intervalSec}
                valueText={formatDuration(intervalSec)}
                min={1}
                max={MAX_INTERVAL_SEC}
                onChange={setIntervalSec}
            />
            <ListSection footer={getText('timelapse.keepOpen')}>
                <ListRow
                    icon="movie-open-outline"
                    title={getText('timelapse.videoLength')}
                    value={formatDuration(videoSeconds)}
                />
                <ListRow
                    icon="database-outline"
                    title={getText('timelapse.spaceNeeded')}
                    value={formatByteCount(byteCount)}
                />
            </ListSection>
            {!hasSpace && (
                <Notice
                    severity="error"
                    message={getText('timelapse.noSpace', { size: formatByteCount(freeByteCount) })}
                />
            )}
            <Button
                variant="primary"
                label={getText('timelapse.start')}
                isDisabled={!hasSpace}
                onPress={startRecording}
            />
        </>
    );
}
