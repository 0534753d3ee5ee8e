import { mkdirSync, writeFileSync } from 'node:fs';

import { runCommand } from '../../dev/mediaServer/childProcesses';
import { encodeSource } from '../../dev/mediaServer/encodeSource';
import { startMediamtx } from '../../dev/mediaServer/startMediamtx';
import { callStandIn, expect, test } from '../support/app';
import { expectMovingVideo, openNewCameraForm, recordShortTimelapse } from '../support/cameras';

const LOGIN = { username: 'viewer', password: 'interop-secret', method: 'digest' };

async function countSavedVideoFrames(page) {
    await expect.poll(() => callStandIn(page, 'photoLibrary', 'getVideoCount'), { timeout: 60_000 }).toBe(1);
    const videoPath = test.info().outputPath('timelapse.mp4');
    writeFileSync(videoPath, await callStandIn(page, 'photoLibrary', 'readLastVideoAsBase64'), 'base64');
    const options = '-v error -count_frames -show_entries stream=nb_read_frames -of json'.split(' ');
    const { stdout } = await runCommand('ffprobe', [...options, videoPath]);
    return Number(JSON.parse(stdout).streams[0].nb_read_frames);
}

function readJobFrameCount(page) {
    return page.evaluate(() => JSON.parse(localStorage.getItem('sconce.timelapse')).state.jobs[0].frames);
}

test('a tile shows moving video from mediamtx behind a Digest login', async ({ page }, { outputDir }) => {
    mkdirSync(outputDir, { recursive: true });
    const sourcePath = await encodeSource(`${outputDir}/source.mov`, {
        size: '640x360',
        framesPerSecond: 15,
        seconds: 10,
        videoOptions: '-c:v libx264 -preset ultrafast',
    });
    const server = await startMediamtx({ directory: outputDir, sourcePath, login: LOGIN });
    try {
        const form = await openNewCameraForm(page);
        await form.getByLabel('Name', { exact: true }).fill('Yard');
        await form.getByLabel('URL').fill(server.url);
        await form.getByLabel('User name').fill(LOGIN.username);
        await form.getByLabel('Password').fill(LOGIN.password);
        await form.getByRole('button', { name: 'Save' }).tap();
        await page.getByRole('dialog', { name: 'Add Tile' }).getByRole('button', { name: 'Close' }).tap();
        await page.getByRole('button', { name: 'Done' }).tap();

        await expectMovingVideo(page.getByRole('button', { name: 'Yard, Live' }));
    } finally {
        await server.kill();
    }
});

test('ffprobe counts the frames that a time-lapse recorded', async ({ page }) => {
    await recordShortTimelapse(page);
    await page.getByRole('button', { name: 'Stop' }).tap();
    expect(await countSavedVideoFrames(page)).toBe(await readJobFrameCount(page));
});

test('ffprobe counts the frames of a time-lapse that a reload cut short', async ({ page }) => {
    await recordShortTimelapse(page);
    const frameCountBeforeReload = await readJobFrameCount(page);
    await page.reload();

    const videoFrameCount = await countSavedVideoFrames(page);
    expect(videoFrameCount).toBeGreaterThanOrEqual(frameCountBeforeReload);
    expect(videoFrameCount).toBe(await readJobFrameCount(page));
});
