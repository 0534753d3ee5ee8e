import { requestHomeAccess, useHomeStore } from '../../../stores/homeStore';
import { showToast } from '../../../stores/toastStore';
import { playSuccessHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { requirePin } from '../../pin/requirePin';
import { getSavedUsage } from '../../premium/entitlementStore';
import { saveLayout } from '../saveLayouts';
import { buildLayout } from './buildLayout';

/** Fills the empty `layout` from the home, asking for access first if that has not happened yet, and saves it. */
export async function buildFromHome(layout) {
    if (!(await requirePin('edit'))) {
        return;
    }
    if (useHomeStore.getState().status === 'notRequested') {
        await requestHomeAccess();
    }
    const { status, devices } = useHomeStore.getState();
    saveLayout(buildLayout(layout, devices, getSavedUsage()));
    playSuccessHaptic();
    showToast(getText(status === 'ready' ? 'dashboard.built' : 'dashboard.builtWithoutHome'));
}
