import { createDemoCameraRecords } from '../../dev/demo/demoCameraRecords';
import { expect, openApp, test } from './app';
import { waitForSheet } from './stableLayout';

/** Returns the RtspCamera records of the stand-in cameras: `porch` needs a login and `drive` does not. */
export function getStandInCameras() {
    const [porch, drive] = createDemoCameraRecords(new URL(test.info().project.use.baseURL).port);
    return { porch, drive };
}

/** Starts the app with one tile, which shows the RTSP camera `camera`. */
export function openAppWithCamera(page, camera, options) {
    return openApp(page, {
        cameras: [camera],
        tiles: [{ kind: 'camera', config: { cameraId: camera.id } }],
        ...options,
    });
}

/** Starts the app with no tiles and opens the form for a new camera. Returns the form's locator. */
export async function openNewCameraForm(page, options) {
    await openApp(page, options);
    await page.getByRole('button', { name: 'Add your first tile' }).tap();
    await page.getByRole('tab', { name: 'Camera' }).tap();
    await page.getByRole('button', { name: /Add RTSP camera/ }).tap();
    return waitForSheet(page, 'Add RTSP camera');
}

/** Waits until the video inside `container` has shown three different pictures. */
export async function expectMovingVideo(container) {
    const pictures = new Set();
    const readPicture = () =>
        container.getByTestId('video-canvas').evaluate((canvas) => canvas.toDataURL('image/jpeg'));
    await expect.poll(async () => pictures.add(await readPicture()).size).toBeGreaterThanOrEqual(3);
}

/** Starts a time-lapse of the Drive camera at a frame a second, and waits until it has three frames or more. */
export async function recordShortTimelapse(page, options) {
    await openAppWithCamera(page, getStandInCameras().drive, { isPremium: true, ...options });
    await page.getByRole('button', { name: 'Drive, Live' }).tap();
    await page.getByRole('button', { name: 'Time-lapse' }).tap();
    await page.getByRole('slider', { name: 'Interval' }).tap({ position: { x: 14, y: 26 } });
    await page.getByRole('button', { name: 'Start time-lapse' }).tap();
    await expect(page.getByText(/^([3-9]|\d\d) frames$/)).toBeVisible();
}
