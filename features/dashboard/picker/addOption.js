import { usePageStore } from '../../../stores/pageStore';
import { showToast } from '../../../stores/toastStore';
import { reportError } from '../../../utils/errorReporting';
import { playLightHaptic } from '../../../utils/haptics';
import { getText } from '../../../utils/i18n';
import { requirePremiumForKind } from '../../premium/requirePremium';
import { canAddTile } from '../../premium/utils/gate';
import { createTile } from '../../tileDefinitions';
import { showPageLimit } from '../editing/editActions';
import { applyEdit, getDraft, showDraftTile } from '../editing/editStore';
import { addTile } from '../layout/layoutEdits';
import { tileViews } from '../tileViews';

export function isOptionAllowed(usage, { kind, fields }) {
    return canAddTile(usage, createTile(kind, fields ?? {}));
}

async function prepareFields(kind, services) {
    const { prepareTile } = tileViews[kind];
    try {
        return prepareTile ? await prepareTile(services) : {};
    } catch (error) {
        reportError(error);
        showToast(getText('picker.addFailed'));
        return null;
    }
}

/** Adds a tile for `option` to the draft, after the Paywall if the tier needs it. Resolves to whether it was added. */
export async function addOption(option, usage, services) {
    if (!isOptionAllowed(usage, option) && !(await requirePremiumForKind(option.kind))) {
        return false;
    }
    const fields = option.fields ?? (await prepareFields(option.kind, services));
    if (!fields || !getDraft()) {
        return false;
    }
    const tile = createTile(option.kind, fields);
    const nextDraft = addTile(getDraft(), tile, usePageStore.getState().pageIndex);
    if (!nextDraft) {
        showPageLimit();
        return false;
    }
    applyEdit(nextDraft);
    showDraftTile(tile.id);
    playLightHaptic();
    return true;
}
