import { RETRY_DELAY_MS } from '../../../services/camera/retryPolicy';
import { callStandIn } from '../../support/app';
import { enterEditMode, getCurrentPageDot, getTile } from '../../support/dashboard';
import { getButton, setAppState, setDeviceValue } from '../../support/panel';
import { emitHomeEvents } from './homeEvents';
import { expect } from './soakTest';

export const expectLiveCamera = (page, name) => expect(getButton(page, `${name}, Live`)).toBeVisible();

export async function showPage(page, pageNumber) {
    const name = `Page ${pageNumber} of 3`;
    await page.getByRole('tab', { name }).tap();
    await expect(getCurrentPageDot(page)).toHaveAccessibleName(name);
}

async function browsePages(page, events) {
    await showPage(page, 2);
    await emitHomeEvents(page, events);
    await showPage(page, 3);
    await getButton(page, 'Drive, Live').tap();
    await getButton(page, 'Back').tap();
    await showPage(page, 1);
}

async function ringDoorbell(page, events) {
    const doorbell = page.getByRole('dialog', { name: 'Doorbell' });
    await callStandIn(page, 'home', 'ring');
    await expect(doorbell.getByText('Live')).toBeVisible();
    await emitHomeEvents(page, events);
    await callStandIn(page, 'home', 'dropStream', 'front-door-camera');
    await page.clock.runFor(61_000);
    await expect(doorbell).toBeHidden();
}

async function interruptNetwork(page, events) {
    await page.context().setOffline(true);
    await callStandIn(page, 'networkCamera', 'closeSockets');
    await callStandIn(page, 'home', 'setUnreachable', 'hall-light', true);
    await expect(getTile(page, '0-6')).toContainText('No response');
    await emitHomeEvents(page, events, { isSilent: true });
    await page.clock.runFor('45:00');
    await callStandIn(page, 'home', 'setUnreachable', 'hall-light', false);
    await page.context().setOffline(false);
}

async function dropCameraConnection(page, events) {
    await callStandIn(page, 'networkCamera', 'closeSockets');
    await emitHomeEvents(page, events);
    await page.clock.fastForward(RETRY_DELAY_MS);
    await expect.poll(() => callStandIn(page, 'networkCamera', 'getOpenSocketCount')).toBe(1);
    await expectLiveCamera(page, 'Porch');
}

async function raiseAlertAfterHubRestart(page, events) {
    await callStandIn(page, 'home', 'restartHub');
    await emitHomeEvents(page, events);
    await setDeviceValue(page, 'utility-leak', 'leakDetected', 1);
    await getButton(page.getByRole('alertdialog'), 'Dismiss').tap();
    await setDeviceValue(page, 'utility-leak', 'leakDetected', 0);
}

async function operatePanel(page, events) {
    await getTile(page, '0-6').tap();
    await getTile(page, '0-9').tap();
    await getButton(page.getByRole('dialog'), 'Close').tap();
    await enterEditMode(page);
    await getButton(page, 'Done').tap();
    await getButton(page, 'Settings').tap();
    await getButton(page, 'Back').tap();
    await setAppState(page, 'background');
    await emitHomeEvents(page, events, { isSilent: true });
    await setAppState(page, 'active');
}

/** What happens to the demo panel each day. `runEpisode(page, homeEvents)` starts awake and ends on the first page. */
export const EPISODES = [
    browsePages,
    ringDoorbell,
    interruptNetwork,
    dropCameraConnection,
    raiseAlertAfterHubRestart,
    operatePanel,
];
