import { callStandIn, expect, openApp, test } from '../support/app';
import { expectMovingVideo, getStandInCameras, openAppWithCamera } from '../support/cameras';
import { AWAKE_BRIGHTNESS, expectBrightness } from '../support/panel';
import { dragTouch, startTouch } from '../support/touch';

const HOME_CAMERA_IDS = ['front-door-camera', 'garden-camera'];
const HOME_CAMERA_TILES = HOME_CAMERA_IDS.map((id, index) => ({ kind: 'camera', x: index * 3, accessoryIds: [id] }));

async function openDriveFullScreen(page) {
    await openAppWithCamera(page, getStandInCameras().drive);
    await page.getByRole('button', { name: 'Drive, Live' }).tap();
    await expectMovingVideo(page.getByTestId('zoomed-picture'));
}

async function pinchOutTenfold(page) {
    const touch = await startTouch(page, { x: 560, y: 400 }, { x: 620, y: 400 });
    await touch.moveTo({ x: 530, y: 400 }, { x: 650, y: 400 });
    await touch.moveTo({ x: 20, y: 400 }, { x: 1160, y: 400 });
    await touch.release();
}

function readZoom(page) {
    return page.getByTestId('zoomed-picture').evaluate((element) => {
        const matrix = new DOMMatrix(getComputedStyle(element).transform);
        return { scale: matrix.a, x: Math.round(matrix.e) };
    });
}

async function startTalking(page, settings) {
    await openApp(page, { tiles: HOME_CAMERA_TILES, settings });
    await page.getByRole('button', { name: /^Doorbell/ }).tap();
    await page.getByRole('switch', { name: 'Talk' }).tap();
    await expect.poll(() => callStandIn(page, 'home', 'isMicrophoneOpen')).toBe(true);
}

test('acceptance check 2: with two cameras on the free tier, adding a third opens the Paywall', async ({ page }) => {
    await openApp(page, { cameras: [getStandInCameras().drive], tiles: [HOME_CAMERA_TILES[0]] });
    await page.getByRole('button', { name: 'Edit', exact: true }).tap();
    await page.getByRole('button', { name: 'Add tile' }).tap();
    await page.getByRole('tab', { name: 'Camera' }).tap();
    await page.getByRole('button', { name: /Add RTSP camera/ }).tap();
    await expect(page.getByRole('dialog', { name: 'Sconce Premium' })).toBeVisible();
});

test('a camera tile plays without sound', async ({ page }) => {
    await openAppWithCamera(page, getStandInCameras().porch);
    await expectMovingVideo(page.getByRole('button', { name: 'Porch, Live' }));
    expect(await callStandIn(page, 'networkCamera', 'getPlayedAudioFrameCount')).toBe(0);
});

test('the tile and the full-screen view share one connection', async ({ page }) => {
    await openDriveFullScreen(page);
    expect(await callStandIn(page, 'networkCamera', 'getOpenSocketCount')).toBe(1);
});

test('Mute closes the audio output', async ({ page }) => {
    await openDriveFullScreen(page);
    await expect.poll(() => callStandIn(page, 'networkCamera', 'getOpenAudioPlayerCount')).toBe(1);
    await page.getByRole('switch', { name: 'Mute' }).tap();
    await expect.poll(() => callStandIn(page, 'networkCamera', 'getOpenAudioPlayerCount')).toBe(0);
});

test('a pinch stops at 4×', async ({ page }) => {
    await openDriveFullScreen(page);
    await pinchOutTenfold(page);
    await expect.poll(() => readZoom(page)).toMatchObject({ scale: 4 });
});

test("a pan stops at the picture's edge", async ({ page }) => {
    await openDriveFullScreen(page);
    const view = await page.getByTestId('zoomed-picture').boundingBox();
    const pictureWidth = Math.min(view.width, (view.height * 16) / 9);
    await pinchOutTenfold(page);
    for (let dragCount = 0; dragCount < 3; dragCount += 1) {
        await dragTouch(page, { x: 100, y: 400 }, { x: 1100, y: 400 });
    }
    await expect.poll(() => readZoom(page)).toEqual({ scale: 4, x: Math.round((4 * pictureWidth - view.width) / 2) });
});

test('Live switches every home camera from snapshots to video', async ({ page }) => {
    await openApp(page, { tiles: HOME_CAMERA_TILES });
    await expect(page.getByText('Just now')).toHaveCount(2);
    await page.getByRole('switch', { name: 'Live' }).tap();
    for (const id of HOME_CAMERA_IDS) {
        await expect.poll(() => callStandIn(page, 'home', 'getCameraState', id)).toMatchObject({ isStreaming: true });
    }
});

test('leaving the detail view closes the microphone', async ({ page }) => {
    await startTalking(page);
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect.poll(() => callStandIn(page, 'home', 'isMicrophoneOpen')).toBe(false);
});

test('the dim timeout does not end a conversation', async ({ page }) => {
    await page.clock.install();
    await startTalking(page);
    await page.clock.fastForward('04:00');

    await expectBrightness(page, AWAKE_BRIGHTNESS);
    expect(await callStandIn(page, 'home', 'isMicrophoneOpen')).toBe(true);
});

test('a microphone that was left open closes on a panel that never dims', async ({ page }) => {
    await page.clock.install();
    await startTalking(page, { dimAfterSec: 0 });
    await page.clock.fastForward('05:01');

    await expect.poll(() => callStandIn(page, 'home', 'isMicrophoneOpen')).toBe(false);
});

test('a stream that restarts does not reopen the microphone', async ({ page }) => {
    await startTalking(page);
    await callStandIn(page, 'home', 'dropStream', 'front-door-camera');
    await expect
        .poll(() => callStandIn(page, 'home', 'getCameraState', 'front-door-camera'))
        .toMatchObject({ isStreaming: true, audioMode: 'listen' });
});
