import { createId } from '../../utils/createId';
import { reportError } from '../../utils/errorReporting';
import { exportTimelapse } from './exportTimelapse';
import { recordFrames } from './recordFrames';
import { addJob, isCameraRecording, isJobRunning, removeJob, updateJob, useTimelapseStore } from './timelapseStore';
import { getJobDirectory } from './utils/timelapseRules';

/** Records and saves a time-lapse. Resolves when the job is saved or has failed. */
export async function runTimelapse(services, { cameraId, durationMin, intervalSec }) {
    if (isCameraRecording(useTimelapseStore.getState(), cameraId)) {
        return;
    }
    const job = {
        id: createId(),
        cameraId,
        durationMin,
        intervalSec,
        state: 'recording',
        frames: 0,
        startedAt: new Date().toISOString(),
        isEncoded: false,
        failure: null,
    };
    addJob(job);
    // The system asks now, while someone is at the panel, rather than hours later.
    services.photoLibrary.requestAccess().catch(reportError);
    // A recording that fails, for example on a full disk, still exports the frames that it has.
    await recordFrames(services, job).catch(reportError);
    await exportTimelapse(services, job.id);
}

export function stopTimelapse(job) {
    updateJob(job.id, { state: 'encoding' });
}

export async function deleteTimelapse({ files }, job) {
    await files.deletePath(getJobDirectory(job));
    removeJob(job.id);
}

/** Exports the jobs that were in progress when the app was last closed. */
export function startTimelapseRecovery(services) {
    const { jobs } = useTimelapseStore.getState();
    const interruptedJobs = jobs.filter(isJobRunning);
    interruptedJobs.forEach((job) => exportTimelapse(services, job.id));
}
