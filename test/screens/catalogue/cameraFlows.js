import { getText } from '../../../utils/i18n';
import { callStandIn } from '../../support/app';
import { getStandInCameras } from '../../support/cameras';
import {
    closeSheet,
    createDeviceTile,
    revealText,
    tapButton,
    tapRow,
    tapTile,
    waitForRole,
    waitForText,
} from './steps';

const CLOSED_PORT_URL = 'rtsp://127.0.0.1:9/stream';
const LOCK_TILES = [
    createDeviceTile('lock', 'front-door-lock', [0, 0, 1, 1], { latchAccessoryId: 'front-door-latch' }),
];

function fillField(page, key, text) {
    return page.getByRole('dialog').last().getByLabel(getText(key), { exact: true }).fill(text);
}

/** Returns the options of openApp for a small and a large tile of each camera that cannot play. */
function getFailingCameraOptions() {
    const { porch, drive } = getStandInCameras();
    const cameras = [
        { ...drive, id: 'shed', name: 'Shed', url: CLOSED_PORT_URL },
        { ...drive, id: 'yard', name: 'Yard', url: `${drive.url}-removed` },
        { ...porch, username: 'guest' },
    ];
    const tiles = cameras.flatMap(({ id }, index) => [
        { id, kind: 'camera', x: index * 2, y: 0, w: 2, h: 2, config: { cameraId: id } },
        { kind: 'camera', x: index * 2, y: 2, w: 1, h: 1, config: { cameraId: id } },
    ]);
    return { isPremium: true, cameras, tiles };
}

async function ringDoorbell(page, doorbellId) {
    await waitForText(page, 'locks.states.locked');
    await callStandIn(page, 'home', 'ring', doorbellId);
    await waitForRole(page, 'dialog');
}

export const cameraFlows = {
    'camera-form': {
        getOptions: () => ({ path: '/settings/cameras' }),
        screens: {
            async empty(page) {
                await tapButton(page, 'cameraForm.addTitle');
                await waitForText(page, 'cameraForm.urlHint');
            },
            async 'invalid-url'(page) {
                await fillField(page, 'cameraForm.url', 'http://127.0.0.1:9/stream');
                await tapButton(page, 'cameraForm.test');
                await waitForText(page, 'cameraForm.errors.invalidScheme');
            },
            async unreachable(page) {
                await fillField(page, 'cameraForm.url', CLOSED_PORT_URL);
                await tapButton(page, 'cameraForm.test');
                await waitForText(page, 'camera.problems.unreachable.title');
            },
            async searching(page) {
                await tapButton(page, 'cameraForm.discover');
                await page.getByRole('button', { name: /^Porch/ }).waitFor();
            },
            found: (page) => waitForText(page, 'discovery.searchAgain'),
            async 'login-refused'(page) {
                await tapRow(page, 'Porch');
                await tapButton(page, 'discovery.connect');
                await waitForRole(page, 'alert');
            },
            async preview(page) {
                await fillField(page, 'cameraForm.username', 'admin');
                await fillField(page, 'cameraForm.password', 'porch-demo');
                await tapButton(page, 'discovery.connect');
                await waitForText(page, 'camera.live');
            },
            async 'network-denied'(page) {
                await callStandIn(page, 'networkCamera', 'setLocalNetworkDenied', true);
                await tapButton(page, 'cameraForm.discover');
                await page.getByRole('dialog', { name: getText('discovery.title') }).waitFor();
            },
            async discard(page) {
                await closeSheet(page);
                await tapButton(page, 'common.close');
                await waitForRole(page, 'alertdialog');
            },
        },
    },
    'camera-errors': {
        getOptions: getFailingCameraOptions,
        screens: {
            tiles: (page) => waitForText(page, 'camera.problems.notFound.title'),
            async 'login-refused'(page) {
                await page.goto('/camera/porch');
                await waitForText(page, 'camera.problems.loginRefused.advice');
            },
            async edit(page) {
                await tapButton(page, 'cameraForm.editTitle');
                await waitForText(page, 'cameraForm.urlHint');
            },
            async missing(page) {
                await page.goto('/camera/removed');
                await waitForText(page, 'camera.missing');
            },
        },
    },
    'home-camera': {
        getOptions: () => ({ tiles: [createDeviceTile('camera', 'front-door-camera', [0, 0, 3, 2])] }),
        screens: {
            async view(page) {
                await waitForText(page, 'camera.justNow');
                await tapTile(page, 'front-door-camera');
                await waitForText(page, 'camera.talk');
            },
            async 'microphone-denied'(page) {
                await callStandIn(page, 'home', 'setMicrophoneAllowed', false);
                await tapRow(page, getText('camera.talk'), 'switch');
                await waitForText(page, 'camera.microphoneDenied');
            },
        },
    },
    timelapse: {
        getOptions: () => ({
            isPremium: true,
            path: '/camera/drive',
            query: { photos: 'denied' },
            cameras: [getStandInCameras().drive],
        }),
        screens: {
            camera: (page) => waitForText(page, 'camera.live'),
            async setup(page) {
                await tapButton(page, 'timelapse.title');
                await waitForText(page, 'timelapse.start');
            },
            async recording(page) {
                const intervalSlider = page.getByRole('slider', { name: getText('timelapse.interval') });
                await intervalSlider.tap({ position: { x: 14, y: 26 } });
                await tapButton(page, 'timelapse.start');
                await page.waitForFunction(
                    () => JSON.parse(localStorage.getItem('sconce.timelapse'))?.state.jobs[0]?.frames >= 2,
                );
            },
            async failed(page) {
                await tapButton(page, 'timelapse.stop');
                await revealText(page, 'timelapse.failures.photosDenied');
            },
        },
    },
    doorbell: {
        getOptions: () => ({ tiles: LOCK_TILES }),
        screens: {
            async call(page) {
                await ringDoorbell(page, 'front-doorbell');
                await waitForText(page, 'camera.live');
            },
            async 'without-camera'(page) {
                await page.reload();
                await ringDoorbell(page, 'gate-doorbell');
            },
        },
    },
};
