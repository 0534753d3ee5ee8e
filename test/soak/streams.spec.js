import { setTimeout as sleep } from 'node:timers/promises';

import { callStandIn, openApp } from '../support/app';
import { getStandInCameras } from '../support/cameras';
import { expectLiveCamera } from './support/episodes';
import { createResourceMonitor, expectStableHeap } from './support/resources';
import { expect, printFigures, selectSize, softExpect, test } from './support/soakTest';
import { installVideoDelayProbe, measureVideoDelays, startStampingCamera } from './support/videoDelay';

const STREAM_NAMES = ['North', 'East', 'South', 'West'];
const SAMPLED_FRAME_COUNT = 60;

let camera;

test.beforeEach(async () => {
    camera = await startStampingCamera(STREAM_NAMES);
});

test.afterEach(() => camera.close());

const expectLiveStreams = (page) => Promise.all(STREAM_NAMES.map((name) => expectLiveCamera(page, name)));
const countPlayRequests = () => camera.listRequests().filter(({ method }) => method === 'PLAY').length;
const countDisplayedFrames = (page) => callStandIn(page, 'networkCamera', 'getDisplayedFrameCount');

async function openFourStreams(page) {
    const { drive } = getStandInCameras();
    await openApp(page, {
        isPremium: true,
        settings: { dimAfterSec: 0 },
        cameras: STREAM_NAMES.map((name) => ({
            ...drive,
            id: name,
            name,
            url: `rtsp://127.0.0.1:${camera.port}/${name}`,
        })),
        tiles: STREAM_NAMES.map((cameraId, index) => ({
            kind: 'camera',
            x: 4 * (index % 2),
            y: 3 * Math.floor(index / 2),
            w: 4,
            h: 3,
            config: { cameraId },
        })),
    });
    await expectLiveStreams(page);
}

test('four streams play in real time without a leak or a growing delay', { tag: '@short' }, async ({ page }) => {
    const { warmUpSec, durationSec, maxDelayGrowthMs, maxHeapGrowthPercent } = selectSize({
        full: { warmUpSec: 60, durationSec: 20 * 60, maxDelayGrowthMs: 100 },
        // The warm-up is incomplete, and an overloaded machine can fill the decoder's queue, which holds 2 s of video.
        short: { warmUpSec: 3, durationSec: 10, maxDelayGrowthMs: 3000, maxHeapGrowthPercent: 15 },
    });
    await page.addInitScript(installVideoDelayProbe);
    const monitor = await createResourceMonitor(page);
    await openFourStreams(page);
    await sleep(warmUpSec * 1000);

    const startDelays = await measureVideoDelays(page, STREAM_NAMES, SAMPLED_FRAME_COUNT);
    const startCounts = await monitor.countResources();
    const startBytes = await monitor.measureHeapBytes();
    await expectLiveStreams(page);
    const [startPlayCount, startFrameCount] = [countPlayRequests(), await countDisplayedFrames(page)];
    await sleep(durationSec * 1000);

    const frameCount = (await countDisplayedFrames(page)) - startFrameCount;
    let endDelays;
    // Minimum delays are compared: a busy machine delays some frames, whereas a backlog delays all of them.
    async function measureDelayGrowth() {
        endDelays = await measureVideoDelays(page, STREAM_NAMES, SAMPLED_FRAME_COUNT);
        return Math.max(...STREAM_NAMES.map((name) => endDelays[name].minMs - startDelays[name].minMs));
    }
    await softExpect.poll(measureDelayGrowth, 'Delay growth in ms').toBeLessThan(maxDelayGrowthMs);
    const reconnectCount = countPlayRequests() - startPlayCount;
    await expect.poll(camera.getConnectionCount).toBe(STREAM_NAMES.length);
    await monitor.expectCountsToReturn(startCounts);
    const endCounts = await monitor.countResources();
    const heap = expectStableHeap(startBytes, await monitor.measureHeapBytes(), maxHeapGrowthPercent);
    printFigures({ durationSec, frameCount, reconnectCount, startDelays, endDelays, heap, startCounts, endCounts });
});
