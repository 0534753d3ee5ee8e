import { z } from 'zod';

import { createPersistedStore } from '../../stores/createPersistedStore';
import { DURATION_CHOICES_MIN, MAX_INTERVAL_SEC } from './utils/timelapseRules';

const jobSchema = z.object({
    id: z.string().regex(/^\w+$/),
    cameraId: z.string(),
    durationMin: z.int().min(DURATION_CHOICES_MIN[0]).max(DURATION_CHOICES_MIN.at(-1)),
    intervalSec: z.int().min(1).max(MAX_INTERVAL_SEC),
    state: z.enum(['recording', 'encoding', 'saved', 'failed']),
    frames: z.int().min(0),
    startedAt: z.iso.datetime(),
    // True once the video file is complete, after which the frames are deleted.
    isEncoded: z.boolean(),
    failure: z.enum(['tooFewFrames', 'encodingFailed', 'photosDenied', 'savingFailed']).nullable(),
});

export const useTimelapseStore = createPersistedStore({
    key: 'sconce.timelapse',
    schema: z.object({ jobs: z.array(jobSchema) }),
    initialState: { jobs: [] },
});

export function findJob(id) {
    return useTimelapseStore.getState().jobs.find((job) => job.id === id);
}

/** Adds `job` and drops the records of saved jobs, so the list does not grow. */
export function addJob(job) {
    useTimelapseStore.setState(({ jobs }) => ({ jobs: [job, ...jobs.filter(({ state }) => state !== 'saved')] }));
}

export function updateJob(id, patch) {
    useTimelapseStore.setState(({ jobs }) => ({
        jobs: jobs.map((job) => (job.id === id ? { ...job, ...patch } : job)),
    }));
}

export function removeJob(id) {
    useTimelapseStore.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
}

export function isCameraRecording({ jobs }, cameraId) {
    return jobs.some((job) => job.cameraId === cameraId && job.state === 'recording');
}

export function isJobRunning({ state }) {
    return state === 'recording' || state === 'encoding';
}

export function hasRunningJob({ jobs }) {
    return jobs.some(isJobRunning);
}

export function useIsRecording(cameraId) {
    return useTimelapseStore((state) => isCameraRecording(state, cameraId));
}
