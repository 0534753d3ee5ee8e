import { saveStore } from '../../stores/createPersistedStore';
import { showToast } from '../../stores/toastStore';
import { reportError } from '../../utils/errorReporting';
import { getText } from '../../utils/i18n';
import { findJob, updateJob, useTimelapseStore } from './timelapseStore';
import {
    FRAMES_PER_SECOND,
    getFrameDirectory,
    getJobDirectory,
    getVideoPath,
    MIN_FRAME_COUNT,
} from './utils/timelapseRules';

/** Resolves to the reason that the job cannot be finished, or to null once its video is in the photo library. */
async function encodeAndSave({ files, videoEncoder, photoLibrary }, job) {
    if (!job.isEncoded) {
        const framePaths = await files.listFiles(getFrameDirectory(job));
        updateJob(job.id, { frames: framePaths.length });
        if (framePaths.length < MIN_FRAME_COUNT) {
            return 'tooFewFrames';
        }
        await videoEncoder.encodeVideo({
            framePaths,
            outputPath: getVideoPath(job),
            framesPerSecond: FRAMES_PER_SECOND,
        });
        updateJob(job.id, { isEncoded: true });
        if (await saveStore(useTimelapseStore)) {
            await files.deletePath(getFrameDirectory(job));
        }
    }
    if (!(await photoLibrary.requestAccess())) {
        return 'photosDenied';
    }
    await photoLibrary.saveVideo(await files.getUri(getVideoPath(job)));
    return null;
}

/** Encodes the frames of job `id` and saves the video. A job that fails keeps its files for another attempt. */
export async function exportTimelapse(services, id) {
    updateJob(id, { state: 'encoding', failure: null });
    const job = findJob(id);
    const failure = await encodeAndSave(services, job).catch((error) => {
        reportError(error);
        return findJob(id).isEncoded ? 'savingFailed' : 'encodingFailed';
    });
    updateJob(id, { state: failure ? 'failed' : 'saved', failure });
    showToast(getText(failure ? `timelapse.failures.${failure}` : 'timelapse.saved'));
    if (!failure) {
        await services.files.deletePath(getJobDirectory(job)).catch(reportError);
    }
}
