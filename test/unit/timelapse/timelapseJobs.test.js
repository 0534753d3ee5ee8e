import { exportTimelapse } from '../../../features/timelapse/exportTimelapse';
import { runTimelapse, startTimelapseRecovery, stopTimelapse } from '../../../features/timelapse/timelapseJobs';
import { useTimelapseStore } from '../../../features/timelapse/timelapseStore';
import { estimateTimelapse } from '../../../features/timelapse/utils/timelapseRules';
import { useConfigStore } from '../../../stores/configStore';

jest.mock('../../../stores/toastStore', () => ({ showToast: jest.fn() }));
jest.mock('../../../utils/errorReporting');

const OPTIONS = { cameraId: 'drive', durationMin: 5, intervalSec: 10 };
const getJob = () => useTimelapseStore.getState().jobs[0];
const advanceSeconds = (secondCount) => jest.advanceTimersByTimeAsync(secondCount * 1000);

let paths;
let stream;
let services;

beforeEach(() => {
    jest.useFakeTimers();
    useTimelapseStore.setState({ jobs: [] });
    useConfigStore.setState({ cameras: [{ id: 'drive' }] });
    paths = [];
    stream = { saveFrame: jest.fn(async (path) => paths.push(path) > 0), close: jest.fn() };
    services = {
        cameraStream: { openStream: () => stream },
        videoEncoder: { encodeVideo: jest.fn(async ({ outputPath }) => paths.push(outputPath)) },
        photoLibrary: { requestAccess: jest.fn(async () => true), saveVideo: jest.fn(async () => {}) },
        files: {
            createDirectory: async () => {},
            getUri: async (path) => path,
            listFiles: async (directory) => paths.filter((path) => path.startsWith(directory)),
            deletePath: async (directory) => (paths = paths.filter((path) => !path.startsWith(directory))),
        },
    };
    runTimelapse(services, OPTIONS);
});

test('a complete job has the estimated number of frames', async () => {
    await advanceSeconds(301);
    expect(getJob()).toMatchObject({ state: 'saved', frames: estimateTimelapse(OPTIONS).frameCount });
});

test('a saved job leaves no file and no open stream', async () => {
    await advanceSeconds(301);
    expect(paths).toEqual([]);
    expect(stream.close).toHaveBeenCalledTimes(1);
});

test('recording continues after a camera drop-out', async () => {
    await advanceSeconds(15);
    stream.saveFrame.mockResolvedValueOnce(false).mockResolvedValueOnce(false);
    await advanceSeconds(286);
    expect(getJob()).toMatchObject({ state: 'saved', frames: 28 });
});

test('a job that is stopped with one frame fails', async () => {
    await advanceSeconds(5);
    stopTimelapse(getJob());
    await advanceSeconds(0);
    expect(getJob()).toMatchObject({ state: 'failed', failure: 'tooFewFrames' });
});

test('a frame that cannot be written ends the recording with the frames before it', async () => {
    await advanceSeconds(25);
    stream.saveFrame.mockRejectedValueOnce(new Error('No space left'));
    await advanceSeconds(10);
    expect(getJob()).toMatchObject({ state: 'saved', frames: 3 });
});

test('the next launch saves a job that was killed', async () => {
    await advanceSeconds(15);
    jest.clearAllTimers();
    startTimelapseRecovery(services);
    await advanceSeconds(0);
    expect(getJob()).toMatchObject({ state: 'saved', frames: 2 });
});

test('a denied photo permission keeps only the video', async () => {
    services.photoLibrary.requestAccess.mockResolvedValue(false);
    await advanceSeconds(301);
    expect(getJob()).toMatchObject({ state: 'failed', failure: 'photosDenied' });
    expect(paths).toEqual([expect.stringMatching(/\.mp4$/)]);
});

test('a failed encoding keeps the frames for another attempt', async () => {
    services.videoEncoder.encodeVideo.mockRejectedValueOnce(new Error('Interrupted'));
    await advanceSeconds(301);
    await exportTimelapse(services, getJob().id);
    expect(getJob()).toMatchObject({ state: 'saved', frames: 30 });
});
