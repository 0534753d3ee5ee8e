import { router } from 'expo-router';

import { useConfigStore } from '../../stores/configStore';
import { dimPanel, useDisplayStore, wakePanel } from '../../stores/displayStore';
import { useHomeStore } from '../../stores/homeStore';
import { useOverlayStore, closeTileSheet } from '../../stores/overlayStore';
import { showPage, usePageStore } from '../../stores/pageStore';
import { showCamera } from '../cameras/navigation';
import { activateScene } from '../scenes/activateScene';
import { waitForHome } from './launchConditions';
import { ShortcutRefusal } from './ShortcutRefusal';
import { findTarget, listCameraTargets, listSceneTargets } from './utils/shortcutTargets';

/** An overlay would hide the new screen. Closing any but a tile's sheet could lose a draft, a ring or an alert. */
function uncoverScreen() {
    closeTileSheet();
    if (useOverlayStore.getState().overlays.length > 0) {
        throw new ShortcutRefusal('overlayOpen');
    }
}

function returnToDashboard() {
    wakePanel();
    if (router.canDismiss()) {
        router.dismissTo('/');
    }
}

function showPageByNumber(pageNumber) {
    uncoverScreen();
    if (!showPage(Number(pageNumber) - 1)) {
        throw new ShortcutRefusal('pageNotFound', { page: pageNumber, lastPage: usePageStore.getState().pageCount });
    }
    returnToDashboard();
}

function findCameraTarget(name) {
    return findTarget(listCameraTargets(useConfigStore.getState().cameras, useHomeStore.getState().devices), name);
}

async function showCameraByName(name) {
    // An RTSP camera does not depend on the home.
    if (!findCameraTarget(name)) {
        await waitForHome();
    }
    const camera = findCameraTarget(name);
    if (!camera) {
        throw new ShortcutRefusal('cameraNotFound', { name });
    }
    uncoverScreen();
    returnToDashboard();
    showCamera(camera.id);
}

async function runSceneByName(name) {
    await waitForHome();
    const { status, devices } = useHomeStore.getState();
    if (status !== 'ready') {
        throw new ShortcutRefusal('homeUnavailable');
    }
    const scene = findTarget(listSceneTargets(devices), name);
    if (!scene) {
        throw new ShortcutRefusal('sceneNotFound', { name });
    }
    if (!(await activateScene(scene.id))) {
        throw new ShortcutRefusal('sceneFailed', { name: scene.name });
    }
}

function dimPanelOrRefuse() {
    dimPanel();
    if (!useDisplayStore.getState().isDimmed) {
        throw new ShortcutRefusal('heldAwake');
    }
}

/** The function for each `action` of the App Intents. Each takes the intent's argument as text. */
export const SHORTCUT_ACTIONS = {
    showPage: showPageByNumber,
    showCamera: showCameraByName,
    runScene: runSceneByName,
    wakePanel,
    dimPanel: dimPanelOrRefuse,
};
