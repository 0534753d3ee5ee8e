import { confirmDeletion, confirmDiscard } from '../../../components/overlay/confirmAction';
import { MAX_PAGE_COUNT } from '../../../constants/grid';
import { showPage } from '../../../stores/pageStore';
import { showToast } from '../../../stores/toastStore';
import { getText } from '../../../utils/i18n';
import { requirePin } from '../../pin/requirePin';
import { insertPage, removePage, removeTile } from '../layout/layoutEdits';
import { requireEditableLayout } from '../separateLayoutActions';
import { applyEdit, discardDraft, getDraft, startDraft, useEditStore } from './editStore';

/** Resolves to true once `layout` is being edited, or to false without the PIN or the Premium that it needs. */
export async function enterEditMode(layout) {
    if (getDraft()?.id === layout.id) {
        return true;
    }
    if (!(await requirePin('edit')) || !(await requireEditableLayout(layout))) {
        return false;
    }
    startDraft(layout);
    if (getDraft() !== layout) {
        showToast(getText('editMode.resumed'));
    }
    return true;
}

export async function cancelEditing() {
    if (useEditStore.getState().undoStack.length === 0 || (await confirmDiscard())) {
        discardDraft();
    }
}

/** Asks, then deletes the tile from the draft. Resolves to whether it was deleted. */
export async function deleteTile(tileId, title) {
    const isConfirmed = await confirmDeletion(
        getText('editMode.deleteTileTitle', { title }),
        getText('editMode.deleteTileMessage'),
    );
    if (isConfirmed) {
        applyEdit(removeTile(getDraft(), tileId));
    }
    return isConfirmed;
}

export function showPageLimit() {
    showToast(getText('editMode.pageLimit', { limit: MAX_PAGE_COUNT }));
}

export function addPage(pageIndex) {
    const nextDraft = insertPage(getDraft(), pageIndex);
    if (!nextDraft) {
        showPageLimit();
        return;
    }
    applyEdit(nextDraft);
    showPage(pageIndex);
}

/** Deletes a page from the draft, asking first if it has tiles. */
export async function deletePage(pageIndex) {
    const count = getDraft().pages[pageIndex].tiles.length;
    const title = getText('editMode.deletePageTitle', { number: pageIndex + 1 });
    if (count === 0 || (await confirmDeletion(title, getText('editMode.deletePageMessage', { count })))) {
        applyEdit(removePage(getDraft(), pageIndex));
    }
}
