import { confirmAction } from '../../components/overlay/confirmAction';
import { useConfigStore } from '../../stores/configStore';
import { getText } from '../../utils/i18n';
import { requirePremium } from '../premium/requirePremium';
import { joinLayouts, splitLayout } from './layout/separateLayouts';
import { saveLayouts } from './saveLayouts';

export async function enableSeparateLayouts() {
    if (!(await requirePremium('separateLayouts'))) {
        return;
    }
    const [layout] = useConfigStore.getState().layouts;
    if (layout.formFactor === 'shared') {
        saveLayouts(splitLayout(layout));
    }
}

export async function disableSeparateLayouts() {
    const isConfirmed = await confirmAction({
        title: getText('layoutSettings.joinTitle'),
        message: getText('layoutSettings.joinMessage'),
        confirmLabel: getText('layoutSettings.joinConfirm'),
        isDestructive: true,
    });
    if (isConfirmed) {
        saveLayouts([joinLayouts(useConfigStore.getState().layouts)]);
    }
}

/**
 * Resolves to whether the tier allows changes to `layout`. After a lapse the phone's own layout is still shown, but
 * an owner who declines the Paywall is offered the shared layout instead.
 */
export async function requireEditableLayout(layout) {
    if (layout.formFactor !== 'phone' || (await requirePremium('separateLayouts'))) {
        return true;
    }
    await disableSeparateLayouts();
    return false;
}
