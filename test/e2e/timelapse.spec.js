import { callStandIn, expect, test } from '../support/app';
import { getStandInCameras, openAppWithCamera, recordShortTimelapse } from '../support/cameras';

async function playVideoToEnd(base64) {
    const video = Object.assign(document.createElement('video'), {
        muted: true,
        src: `data:video/mp4;base64,${base64}`,
    });
    await Promise.all([new Promise((resolve) => (video.onended = resolve)), video.play()]);
    return video.videoWidth;
}

test('a time-lapse needs Premium', async ({ page }) => {
    await openAppWithCamera(page, getStandInCameras().drive, { path: '/camera/drive' });
    await page.getByRole('button', { name: 'Time-lapse' }).tap();
    await expect(page.getByRole('dialog', { name: 'Sconce Premium' })).toBeVisible();
});

test('Stop saves a video that plays', async ({ page }) => {
    await recordShortTimelapse(page);
    await page.getByRole('button', { name: 'Stop' }).tap();
    await expect(page.getByText('Time-lapse saved to Photos')).toBeVisible();

    const base64 = await callStandIn(page, 'photoLibrary', 'readLastVideoAsBase64');
    expect(await page.evaluate(playVideoToEnd, base64)).toBeGreaterThan(0);
});

test('a denied photo permission fails the job, and Retry saves the kept video', async ({ page }) => {
    await recordShortTimelapse(page, { query: { photos: 'denied' } });
    await page.getByRole('button', { name: 'Stop' }).tap();
    await expect(page.getByRole('dialog').getByText(/isn't allowed to add to Photos/)).toBeVisible();

    await callStandIn(page, 'photoLibrary', 'setAllowed', true);
    await page.getByRole('button', { name: 'Retry' }).tap();
    await expect.poll(() => callStandIn(page, 'photoLibrary', 'getVideoCount')).toBe(1);
});
