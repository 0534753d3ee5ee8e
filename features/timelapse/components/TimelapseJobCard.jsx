import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import ProgressBar from '../../../components/feedback/ProgressBar';
import ListSection from '../../../components/list/ListSection';
import { confirmDeletion } from '../../../components/overlay/confirmAction';
import useMinuteClock from '../../../hooks/useMinuteClock';
import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { formatDate, formatNumber, formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { exportTimelapse } from '../exportTimelapse';
import { deleteTimelapse, stopTimelapse } from '../timelapseJobs';
import { getEndTime } from '../utils/timelapseRules';

export default function TimelapseJobCard({ job }) {
    const services = useServices();
    const startTime = Date.parse(job.startedAt);
    // The frame count advances between the clock's ticks, and the clock advances while the camera is away.
    const elapsedSeconds = Math.max(job.frames * job.intervalSec, (useMinuteClock() - startTime) / 1000);
    const canRetry = job.state === 'failed' && job.failure !== 'tooFewFrames';
    const date = formatDate(startTime, { day: 'numeric', month: 'short' });

    async function deleteJob() {
        if (!canRetry || (await confirmDeletion(getText('timelapse.deleteTitle')))) {
            deleteTimelapse(services, job).catch(reportError);
        }
    }

    return (
        <ListSection isPadded title={getText('timelapse.startedAt', { date, time: formatTime(startTime) })}>
            <AppText variant="title" isNumeric>
                {getText('timelapse.frameCount', { count: job.frames, number: formatNumber(job.frames) })}
            </AppText>
            {job.state === 'recording' && (
                <>
                    <ProgressBar
                        label={getText('timelapse.recording')}
                        fraction={elapsedSeconds / (job.durationMin * 60)}
                    />
                    <AppText isSecondary>{getText('timelapse.endsAt', { time: formatTime(getEndTime(job)) })}</AppText>
                    <Button icon="stop" label={getText('timelapse.stop')} onPress={() => stopTimelapse(job)} />
                </>
            )}
            {job.state === 'encoding' && <Notice message={getText('timelapse.encoding')} />}
            {job.state === 'failed' && (
                <>
                    <Notice
                        severity="error"
                        message={getText(`timelapse.failures.${job.failure}`)}
                        actionLabel={getText('common.openSettings')}
                        onAction={job.failure === 'photosDenied' ? services.systemSettings.openAppSettings : undefined}
                    />
                    <View style={styles.actions}>
                        {canRetry && (
                            <Button
                                variant="primary"
                                label={getText('common.retry')}
                                onPress={() => exportTimelapse(services, job.id)}
                                style={styles.action}
                            />
                        )}
                        <Button
                            variant="destructive"
                            label={getText('common.delete')}
                            onPress={deleteJob}
                            style={styles.action}
                        />
                    </View>
                </>
            )}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    action: { flexGrow: 1 },
});
