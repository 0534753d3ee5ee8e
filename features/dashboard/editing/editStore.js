import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import { useConfigStore } from '../../../stores/configStore';
import { setPageCount, showPage, usePageStore } from '../../../stores/pageStore';
import { findTile } from '../layout/layoutEdits';
import { canRebase, rebaseLayout } from '../layout/rebaseLayout';
import { saveLayout, saveLayouts } from '../saveLayouts';

const MAX_UNDO_COUNT = 200;
const NOT_EDITING = { draft: null, undoStack: [], mergeKey: null, baseLayout: null, suspendedDraft: null };

/** `draft` is the layout being edited, or null outside Edit mode. It is independent of what is mounted. */
export const useEditStore = create(() => NOT_EDITING);

/**
 * The saved layout can change while a draft is suspended, or beneath Settings that a link opened. A relinked or removed
 * tile carries over to the draft. Any other change ends the draft, because saving it would undo that change.
 */
function followSavedLayout({ layouts, settings }, previousConfig) {
    const { baseLayout, draft, suspendedDraft, undoStack } = useEditStore.getState();
    const savedLayout = layouts.find(({ id }) => id === baseLayout?.id);
    if (!baseLayout || isEqual(savedLayout, baseLayout)) {
        return;
    }
    // Only a restore replaces the settings and a layout in one update.
    const isRestore = settings !== previousConfig.settings;
    if (isRestore || !savedLayout || !canRebase(baseLayout, savedLayout)) {
        useEditStore.setState(NOT_EDITING);
        return;
    }
    const rebaseDraft = (layout) => layout && rebaseLayout(layout, baseLayout, savedLayout);
    useEditStore.setState({
        baseLayout: savedLayout,
        draft: rebaseDraft(draft),
        suspendedDraft: rebaseDraft(suspendedDraft),
        undoStack: undoStack.map((entry) => ({ ...entry, draft: rebaseDraft(entry.draft) })),
    });
}

useConfigStore.subscribe(followSavedLayout);

export function getDraft() {
    return useEditStore.getState().draft;
}

/** Starts a draft of the saved `layout`, or resumes the draft that was suspended if `layout` has not changed since. */
export function startDraft(layout) {
    const { baseLayout, suspendedDraft } = useEditStore.getState();
    useEditStore.setState(
        suspendedDraft && isEqual(baseLayout, layout)
            ? { draft: suspendedDraft, suspendedDraft: null }
            : { ...NOT_EDITING, draft: layout, baseLayout: layout },
    );
}

/** Leaves Edit mode, and keeps the draft for the next startDraft. */
export function suspendDraft() {
    useEditStore.setState(({ draft, suspendedDraft }) => ({ draft: null, suspendedDraft: draft ?? suspendedDraft }));
}

/** Makes `nextDraft` the draft. Consecutive edits with the same `mergeKey`, such as keystrokes, are undone as one. */
export function applyEdit(nextDraft, mergeKey = null) {
    const { draft, undoStack, mergeKey: previousMergeKey } = useEditStore.getState();
    if (nextDraft === draft) {
        return;
    }
    const isMerged = mergeKey !== null && mergeKey === previousMergeKey;
    const undoEntry = { draft, pageIndex: usePageStore.getState().pageIndex };
    useEditStore.setState({
        draft: nextDraft,
        undoStack: isMerged ? undoStack : [...undoStack, undoEntry].slice(-MAX_UNDO_COUNT),
        mergeKey,
    });
    setPageCount(nextDraft.pages.length);
}

/** Restores the previous draft and shows the page that the undone edit was made on. */
export function undoEdit() {
    const { undoStack } = useEditStore.getState();
    if (undoStack.length === 0) {
        return;
    }
    const { draft, pageIndex } = undoStack.at(-1);
    useEditStore.setState({ draft, undoStack: undoStack.slice(0, -1), mergeKey: null });
    setPageCount(draft.pages.length);
    if (pageIndex !== usePageStore.getState().pageIndex) {
        showPage(pageIndex);
    }
}

export function showDraftTile(tileId) {
    showPage(findTile(getDraft(), tileId).pageIndex, tileId);
}

/** Leaves Edit mode, and deletes the floor plans that only the draft used. */
export function discardDraft() {
    saveLayouts(useConfigStore.getState().layouts);
    useEditStore.setState(NOT_EDITING);
}

/** Saves the draft and leaves Edit mode. StorageGuard tells the owner if the write fails. */
export function commitDraft() {
    const { draft, undoStack } = useEditStore.getState();
    if (undoStack.length > 0) {
        saveLayout(draft);
    }
    discardDraft();
}
