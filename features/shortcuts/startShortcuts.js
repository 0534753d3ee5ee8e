import { useConfigStore } from '../../stores/configStore';
import { useHomeStore } from '../../stores/homeStore';
import { startStoreEffect } from '../../stores/startStoreEffect';
import { showToast } from '../../stores/toastStore';
import { reportError } from '../../utils/errorReporting';
import { getText } from '../../utils/i18n';
import { hasPremium } from '../premium/entitlementStore';
import { refreshEntitlement } from '../premium/startEntitlementSync';
import { waitForDashboard } from './launchConditions';
import { SHORTCUT_ACTIONS } from './shortcutActions';
import { ShortcutRefusal } from './ShortcutRefusal';
import { listCameraTargets, listSceneTargets } from './utils/shortcutTargets';

async function runShortcut({ action, argument }, billing) {
    await waitForDashboard();
    // Just after launch, the stored entitlement can be older than a renewal.
    if (billing && !hasPremium()) {
        await refreshEntitlement(billing);
    }
    if (!hasPremium()) {
        throw new ShortcutRefusal('premiumRequired');
    }
    await SHORTCUT_ACTIONS[action](argument);
}

/** Shows why a shortcut failed, and returns the text so that the Shortcuts app can show it too. */
function announceRefusal(error) {
    const isRefusal = error instanceof ShortcutRefusal;
    if (!isRefusal) {
        reportError(error);
    }
    const text = getText(`shortcuts.refusals.${isRefusal ? error.reason : 'failed'}`, error.params);
    showToast(text);
    return text;
}

function startOptionSync(shortcuts) {
    const listNames = (targets) => [...new Set(targets.map(({ name }) => name))];
    return startStoreEffect(
        [useConfigStore, useHomeStore],
        ({ cameras }, { status, devices }) => ({ cameras, status, devices }),
        ({ cameras, status, devices }) => {
            if (status !== 'loading') {
                const options = {
                    cameras: listNames(listCameraTargets(cameras, devices)),
                    scenes: listNames(listSceneTargets(devices)),
                };
                shortcuts.setOptions(options).catch(reportError);
            }
        },
    );
}

/** Runs the requests of the Shortcuts app, and keeps its lists of cameras and scenes current. */
export function startShortcuts({ shortcuts, billing }) {
    const stopOptionSync = startOptionSync(shortcuts);
    const stopServing = shortcuts.serveRequests((request) =>
        runShortcut(request, billing).then(() => null, announceRefusal),
    );
    return () => {
        stopOptionSync();
        stopServing();
    };
}
