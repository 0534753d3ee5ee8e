import { MINUTE_MS } from '../../../constants/time';

export const DURATION_CHOICES_MIN = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480, 600, 720];
export const MAX_INTERVAL_SEC = 60;
export const FRAMES_PER_SECOND = 30;
export const FRAME_MAX_DIMENSION = 1920;
export const MIN_FRAME_COUNT = 2;

/** A 1080p JPEG, and its share of the video and of the video's copy in the photo library. */
const BYTES_PER_FRAME = 400_000;

export function estimateTimelapse({ durationMin, intervalSec }) {
    const frameCount = Math.ceil((durationMin * 60) / intervalSec);
    return { frameCount, videoSeconds: frameCount / FRAMES_PER_SECOND, byteCount: frameCount * BYTES_PER_FRAME };
}

export const getJobDirectory = (job) => `timelapse/${job.id}`;
export const getFrameDirectory = (job) => `${getJobDirectory(job)}/frames`;
export const getVideoPath = (job) => `${getJobDirectory(job)}/timelapse.mp4`;

/** The index is padded so that sorting the paths puts the frames in order. */
export function getFramePath(job, frameIndex) {
    return `${getFrameDirectory(job)}/${String(frameIndex).padStart(5, '0')}.jpg`;
}

export function getEndTime(job) {
    return Date.parse(job.startedAt) + job.durationMin * MINUTE_MS;
}
