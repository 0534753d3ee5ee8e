import { useConfigStore } from '../../stores/configStore';
import { waitUntil } from '../../utils/waitUntil';
import { findCamera } from '../cameras/cameraRecords';
import { findJob, updateJob, useTimelapseStore } from './timelapseStore';
import { FRAME_MAX_DIMENSION, getEndTime, getFrameDirectory, getFramePath } from './utils/timelapseRules';

const isRecording = (job) => findJob(job.id)?.state === 'recording';

/** Resolves at the next multiple of the interval since the start, at the job's end, or when it is stopped. */
function waitForNextFrame(job) {
    const intervalMs = job.intervalSec * 1000;
    const elapsedMs = Date.now() - Date.parse(job.startedAt);
    // Rounding keeps a timer that fires slightly early from capturing one interval twice.
    const delayMs = (Math.round(elapsedMs / intervalMs) + 1) * intervalMs - elapsedMs;

    return waitUntil(() => !isRecording(job), {
        subscribe: useTimelapseStore.subscribe,
        timeoutMs: Math.min(delayMs, getEndTime(job) - Date.now() + 1),
    });
}

/**
 * Saves a frame at each interval until the job ends, is stopped or loses its camera record.
 * An interval in which the camera has no live picture is skipped.
 */
export async function recordFrames({ cameraStream, files }, job) {
    let camera = null;
    let stream = null;
    let frameCount = 0;

    try {
        await files.createDirectory(getFrameDirectory(job));
        while (isRecording(job) && Date.now() < getEndTime(job)) {
            const currentCamera = findCamera(useConfigStore.getState(), job.cameraId);
            if (!currentCamera) {
                return;
            }
            if (currentCamera !== camera) {
                stream?.close();
                camera = currentCamera;
                stream = cameraStream.openStream(camera, { demand: 'play' });
            }
            if (await stream.saveFrame(getFramePath(job, frameCount), FRAME_MAX_DIMENSION)) {
                frameCount += 1;
                updateJob(job.id, { frames: frameCount });
            }
            await waitForNextFrame(job);
        }
    } finally {
        stream?.close();
    }
}
